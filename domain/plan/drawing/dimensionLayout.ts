'worklet';

import {
  type Bounds,
  createBounds,
  doBoundsOverlap,
  doesSegmentCrossBounds,
  type Size,
} from '@/domain/plan/geometry/bounds';
import {
  getDirection,
  getLength,
  getMidpoint,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { translatePoint } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import type { RoomScene } from './scene';
import { projectSegment, type Viewport } from './viewport';

export interface DimensionLayout {
  center: Point;
  bounds: Bounds;
  isVertical: boolean;
  isCompact: boolean;
}

interface DimensionOptions {
  labelSize: Size;
  /** The size of the shorter label that a wall gets when the full one does not fit. */
  compactLabelSize: Size;
  /** The distance from a wall's centre line to its label. */
  gapPx: number;
  obstacles: Bounds[];
  /** The wall whose label is positioned first. */
  priorityWallIndex?: number;
}

const LABEL_SPACING_PX = 2;

/** Positions along a wall, as fractions of its length from its middle. */
const SHIFT_FRACTIONS = [0, 0.15, -0.15, 0.3, -0.3, 0.5, -0.5];

/** Returns the positions for the label of `wall`, best first: outside the room, then inside it. */
function listCandidates(
  wall: Segment,
  inwardNormal: Point,
  isCompact: boolean,
  options: DimensionOptions,
): DimensionLayout[] {
  const { width, height } = isCompact ? options.compactLabelSize : options.labelSize;
  // A label longer than its wall would seem to belong to the next one.
  if (!isCompact && width > getLength(wall)) return [];
  const isVertical = Math.abs(inwardNormal.x) > 0.9 && width > height;
  const size = isVertical ? { width: height, height: width } : { width, height };
  const distance =
    options.gapPx + Math.hypot(inwardNormal.x * size.width, inwardNormal.y * size.height) / 2;
  return [-distance, distance].flatMap((normalDistance) =>
    SHIFT_FRACTIONS.map((fraction) => {
      const anchor = translatePoint(
        getMidpoint(wall),
        getDirection(wall),
        fraction * getLength(wall),
      );
      const center = translatePoint(anchor, inwardNormal, normalDistance);
      return { center, isVertical, isCompact, bounds: createBounds(center, size) };
    }),
  );
}

/** Returns a label for each wall, or null where none fits. Longer walls are positioned first. */
export function layOutDimensions(
  scene: RoomScene,
  viewport: Viewport,
  options: DimensionOptions,
): (DimensionLayout | null)[] {
  const walls = scene.walls.map((wall) => projectSegment(wall, viewport));
  const obstacles = [...options.obstacles];
  const isFree = ({ bounds }: DimensionLayout): boolean =>
    !obstacles.some((obstacle) => doBoundsOverlap(obstacle, bounds, LABEL_SPACING_PX)) &&
    !walls.some((wall) => doesSegmentCrossBounds(wall, bounds));
  const findLayout = (index: number, isCompact: boolean): DimensionLayout | undefined =>
    listCandidates(walls[index], scene.inwardNormals[index], isCompact, options).find(isFree);
  const getPriority = (index: number): number =>
    index === options.priorityWallIndex ? Number.MAX_VALUE : getLength(scene.walls[index]);

  const wallIndices = walls
    .map((_wall, index) => index)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const layouts: (DimensionLayout | null)[] = walls.map(() => null);
  for (const index of wallIndices) {
    const layout = findLayout(index, false) ?? findLayout(index, true);
    if (!layout) continue;
    layouts[index] = layout;
    obstacles.push(layout.bounds);
  }
  return layouts;
}
