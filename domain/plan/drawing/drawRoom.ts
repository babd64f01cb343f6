import type { Room } from '@/domain/document/schema';
import { type Bounds, getBounds, type Size } from '@/domain/plan/geometry/bounds';
import { formatLength, formatWallLetter } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import { EMPTY_PLAN } from '@/domain/plan/shapes';
import { layOutDimensions } from './dimensionLayout';
import { appendNotes, appendScaleBar, FOOTER_HEIGHT_PX } from './drawFooter';
import { drawMarkers, type MoistureData } from './drawMarkers';
import { drawScene } from './drawScene';
import type { LabelSpace } from './labelSpace';
import { getWallWidthPx, listDampPolygons } from './layers';
import { createText, type Drawing, type TextStyle } from './primitives';
import { buildRoomScene, buildScene } from './scene';
import { estimateTextWidth } from './textMetrics';

const MARGIN_PX = 22;
const DIMENSION_STYLE: TextStyle = { fontSize: 10, color: 'text' };
const DIMENSION_HEIGHT_PX = 12;

/** Returns the four regions beyond the edges of a drawing of `size`. */
function listOutsideBounds({ width, height }: Size): Bounds[] {
  const plane = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };
  return [
    { ...plane, right: 0 },
    { ...plane, bottom: 0 },
    { ...plane, left: width },
    { ...plane, top: height },
  ];
}

/**
 * Draws the plan of `room` with each wall's letter and length, and a scale bar. `height` is a
 * maximum, which only the notes for walls too short to label can exceed.
 */
export function drawRoom(
  moistureData: MoistureData,
  room: Pick<Room, 'plan'>,
  { width, height }: Size,
): Drawing {
  const scene = buildScene([buildRoomScene(room.plan ?? EMPTY_PLAN)]);
  const base = drawScene(scene, { width, height: height - FOOTER_HEIGHT_PX }, MARGIN_PX);
  const space: LabelSpace = { size: base, occupiedBounds: [] };
  const markers = drawMarkers(scene.markers, moistureData, base.viewport, space);

  const letters = scene.walls.map((_wall, index) => formatWallLetter(index));
  const texts = scene.walls.map(
    (wall, index) => `${letters[index]}: ${formatLength(getWallLength(wall))}`,
  );
  const measureTexts = (labelTexts: string[]): Size => ({
    width: Math.max(...labelTexts.map((text) => estimateTextWidth(text, DIMENSION_STYLE.fontSize))),
    height: DIMENSION_HEIGHT_PX,
  });
  const layouts = layOutDimensions(scene, base.viewport, {
    labelSize: measureTexts(texts),
    compactLabelSize: measureTexts(letters),
    gapPx: getWallWidthPx(base.viewport.scale) / 2 + 3,
    obstacles: [
      ...space.occupiedBounds,
      ...listDampPolygons(scene, base.viewport).map(getBounds),
      ...listOutsideBounds(base),
    ],
  });
  const dimensions = layouts.flatMap((layout, index) => {
    if (!layout) return [];
    const text = layout.isCompact ? letters[index] : texts[index];
    return [{ ...createText(text, layout.center, DIMENSION_STYLE), isVertical: layout.isVertical }];
  });
  const notes = texts.filter((_text, index) => layouts[index]?.isCompact ?? true);
  return appendScaleBar(
    appendNotes({ ...base, primitives: [...base.primitives, ...dimensions, ...markers] }, notes),
  );
}
