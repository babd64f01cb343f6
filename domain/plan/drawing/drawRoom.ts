import type { Room } from '@/domain/document/schema';
import type { Bounds, Size } from '@/domain/plan/geometry/bounds';
import { formatLength, formatWallLetter } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import { EMPTY_PLAN } from '@/domain/plan/shapes';
import { layOutDimensions } from './dimensionLayout';
import { appendNotes, appendScaleBar, FOOTER_HEIGHT_PX } from './drawFooter';
import { drawMarkers, type MoistureData } from './drawMarkers';
import { drawScene } from './drawScene';
import type { LabelSpace } from './labelSpace';
import { getWallWidthPx } from './layers';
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

  const texts = scene.walls.map(
    (wall, index) => `${formatWallLetter(index)}: ${formatLength(getWallLength(wall))}`,
  );
  const labels = layOutDimensions(scene, base.viewport, {
    labelSize: {
      width: Math.max(...texts.map((text) => estimateTextWidth(text, DIMENSION_STYLE.fontSize))),
      height: DIMENSION_HEIGHT_PX,
    },
    gapPx: getWallWidthPx(base.viewport.scale) / 2 + 3,
    obstacles: [...space.occupiedBounds, ...listOutsideBounds(base)],
  });
  const dimensions = labels.flatMap((label, index) =>
    label
      ? [
          {
            ...createText(texts[index], label.center, DIMENSION_STYLE),
            isVertical: label.isVertical,
          },
        ]
      : [],
  );
  const notes = texts.filter((_text, index) => labels[index] === null);
  return appendScaleBar(
    appendNotes({ ...base, primitives: [...base.primitives, ...dimensions, ...markers] }, notes),
  );
}
