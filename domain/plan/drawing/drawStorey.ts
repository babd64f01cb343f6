import type { Document } from '@/domain/document/schema';
import type { Size } from '@/domain/plan/geometry/bounds';
import { formatArea } from '@/domain/plan/labels';
import { calculateArea } from '@/domain/plan/measurements';
import { type PlacedRoom, placeRooms } from '@/domain/plan/placement';
import { appendNotes, appendScaleBar, drawLegend, FOOTER_HEIGHT_PX } from './drawFooter';
import { drawMarkers, type MoistureData } from './drawMarkers';
import { drawRoomNames, type NamedRoom } from './drawRoomNames';
import { drawScene } from './drawScene';
import type { Drawing } from './primitives';
import { buildRoomScene, buildScene, placeRoomScene } from './scene';

const MARGIN_PX = 10;

function buildNamedRoom({ room, plan, placement }: PlacedRoom): NamedRoom {
  const areaM2 = calculateArea(plan);
  return {
    name: room.name.trim(),
    areaText: areaM2 === null ? '' : formatArea(areaM2),
    scene: placeRoomScene(buildRoomScene(plan), placement),
  };
}

/**
 * Draws every room of `storey`, and the legend and scale bar unless `hasFooter` is false. `height` is
 * a maximum, which only the notes for rooms too small to label can exceed.
 */
export function drawStorey(
  document: MoistureData & Pick<Document, 'rooms'>,
  storey: number,
  { width, height, hasFooter = true }: Size & { hasFooter?: boolean },
): Drawing {
  const rooms = placeRooms(document.rooms, storey).map(buildNamedRoom);
  const scene = buildScene(rooms.map((room) => room.scene));
  const base = drawScene(
    scene,
    { width, height: hasFooter ? height - FOOTER_HEIGHT_PX : height },
    MARGIN_PX,
  );
  const space = { size: base, occupiedBounds: [] };
  const markers = drawMarkers(scene.markers, document, base.viewport, space);
  const names = drawRoomNames(rooms, scene, base.viewport, space);
  const drawing = appendNotes(
    { ...base, primitives: [...base.primitives, ...names.primitives, ...markers] },
    names.notes,
  );
  if (!hasFooter) return drawing;
  const legend = drawLegend(scene, drawing.height + FOOTER_HEIGHT_PX / 2);
  return appendScaleBar({ ...drawing, primitives: [...drawing.primitives, ...legend] });
}
