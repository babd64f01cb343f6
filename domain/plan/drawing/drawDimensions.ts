import type { Bounds, Size } from '@/domain/plan/geometry/bounds';
import { formatLength, formatWallLetter } from '@/domain/plan/labels';
import { getWallLength, sumPrintedLengths } from '@/domain/plan/measurements';
import { type DimensionLayout, layOutDimensions } from './dimensionLayout';
import type { LabelSpace } from './labelSpace';
import { getWallWidthPx } from './layers';
import { createText, type Primitive, type TextStyle } from './primitives';
import type { Scene } from './scene';
import { estimateTextWidth } from './textMetrics';
import type { Viewport } from './viewport';

const WALL_STYLE: TextStyle = { fontSize: 10, color: 'text' };
const DAMP_STYLE: TextStyle = { ...WALL_STYLE, color: 'error' };
const LABEL_HEIGHT_PX = 12;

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

function measureWidestLabel(texts: string[]): Size {
  return {
    width: Math.max(0, ...texts.map((text) => estimateTextWidth(text, WALL_STYLE.fontSize))),
    height: LABEL_HEIGHT_PX,
  };
}

function drawLabel(text: string, layout: DimensionLayout | null, style: TextStyle): Primitive[] {
  return layout
    ? [{ ...createText(text, layout.center, style), isVertical: layout.isVertical }]
    : [];
}

/** Draws the length of each wall and damp segment. `notes` states those that did not fit. */
export function drawDimensions(
  scene: Scene,
  viewport: Viewport,
  space: LabelSpace,
): { primitives: Primitive[]; notes: string[] } {
  const letters = scene.walls.map((_wall, index) => formatWallLetter(index));
  const wallTexts = scene.walls.map(
    (wall, index) => `${letters[index]}: ${formatLength(getWallLength(wall))}`,
  );
  const dampLengthsM = scene.dampSegments.map(({ segment }) => getWallLength(segment));
  const dampTexts = dampLengthsM.map(formatLength);
  const { walls, dampSegments } = layOutDimensions(scene, viewport, {
    wallLabelSize: measureWidestLabel(wallTexts),
    compactLabelSize: measureWidestLabel(letters),
    dampLabelSize: measureWidestLabel(dampTexts),
    wallGapPx: getWallWidthPx(viewport.scale) / 2 + 3,
    obstacles: [...space.occupiedBounds, ...listOutsideBounds(space.size)],
  });
  const dampLabels = dampSegments.flatMap((layout, index) =>
    drawLabel(dampTexts[index], layout, DAMP_STYLE),
  );
  // Labelling only some segments would understate the damp, so the total replaces them all.
  const isDampLabelled = dampLabels.length === dampTexts.length;
  return {
    primitives: [
      ...walls.flatMap((layout, index) =>
        drawLabel(layout?.isCompact ? letters[index] : wallTexts[index], layout, WALL_STYLE),
      ),
      ...(isDampLabelled ? dampLabels : []),
    ],
    notes: [
      ...wallTexts.filter((_text, index) => walls[index] === null || walls[index].isCompact),
      ...(isDampLabelled
        ? []
        : [`Damp along ${formatLength(sumPrintedLengths(dampLengthsM))} of wall`]),
    ],
  };
}
