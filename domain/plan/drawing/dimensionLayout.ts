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
}

interface DimensionOptions {
  labelSize: Size;
  /** The distance from a wall's centre line to its label. */
  gapPx: number;
  obstacles: Bounds[];
  /** The wall whose label is positioned first. */
  priorityWallIndex?: number;
}

const LABEL_SPACING_PX = 2;

/** Returns the positions for the label of `wall`, best first: outside the room, then inside it. */
function listCandidates(
  wall: Segment,
  inwardNormal: Point,
  { labelSize, gapPx }: DimensionOptions,
): DimensionLayout[] {
  const isVertical = Math.abs(inwardNormal.x) > 0.9;
  const size = isVertical ? { width: labelSize.height, height: labelSize.width } : labelSize;
  const distance =
    gapPx + (Math.abs(inwardNormal.x) * size.width + Math.abs(inwardNormal.y) * size.height) / 2;
  const shifts = [0, 0.25, -0.25, 0.5, -0.5].map((fraction) => fraction * labelSize.width);
  return [-distance, distance].flatMap((normalDistance) =>
    shifts.map((shift) => {
      const anchor = translatePoint(getMidpoint(wall), getDirection(wall), shift);
      const center = translatePoint(anchor, inwardNormal, normalDistance);
      return { center, isVertical, bounds: createBounds(center, size) };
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
  const getPriority = (index: number): number =>
    index === options.priorityWallIndex ? Number.MAX_VALUE : getLength(scene.walls[index]);
  const wallIndices = walls
    .map((_wall, index) => index)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const labels: (DimensionLayout | null)[] = walls.map(() => null);
  const obstacles = [...options.obstacles];
  for (const index of wallIndices) {
    const label = listCandidates(walls[index], scene.inwardNormals[index], options).find(
      ({ bounds }) =>
        !obstacles.some((obstacle) => doBoundsOverlap(obstacle, bounds, LABEL_SPACING_PX)) &&
        !walls.some((wall) => doesSegmentCrossBounds(wall, bounds)),
    );
    if (!label) continue;
    labels[index] = label;
    obstacles.push(label.bounds);
  }
  return labels;
}
