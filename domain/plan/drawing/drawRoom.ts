import type { Room } from '@/domain/document/schema';
import type { Size } from '@/domain/plan/geometry/bounds';
import { EMPTY_PLAN } from '@/domain/plan/shapes';
import { drawDimensions } from './drawDimensions';
import { appendNotes, appendScaleBar, FOOTER_HEIGHT_PX } from './drawFooter';
import { drawMarkers, type MoistureData } from './drawMarkers';
import { drawScene } from './drawScene';
import type { Drawing } from './primitives';
import { buildRoomScene, buildScene } from './scene';

const MARGIN_PX = 22;

/**
 * Draws the plan of `room` with its dimensions and a scale bar. `height` is a maximum, which only
 * the notes for walls too short to label can exceed.
 */
export function drawRoom(
  moistureData: MoistureData,
  room: Pick<Room, 'plan'>,
  { width, height }: Size,
): Drawing {
  const scene = buildScene([buildRoomScene(room.plan ?? EMPTY_PLAN)]);
  const base = drawScene(scene, { width, height: height - FOOTER_HEIGHT_PX }, MARGIN_PX);
  const space = { size: base, occupiedBounds: [] };
  const markers = drawMarkers(scene.markers, moistureData, base.viewport, space);
  const dimensions = drawDimensions(scene, base.viewport, space);
  const primitives = [...base.primitives, ...dimensions.primitives, ...markers];
  return appendScaleBar(appendNotes({ ...base, primitives }, dimensions.notes));
}
