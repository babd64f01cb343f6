import type { Size } from '@/domain/plan/geometry/bounds';
import type { Point } from '@/domain/primitives';

/** One stroke of the signature canvas. The canvas's other properties pass through unchanged. */
export interface PointGroup {
  points: Point[];
}

const PEN_MARGIN_PX = 4;

/** Shrinks the strokes towards the origin until they fit `size`. They are never enlarged. */
export function fitPointGroups(pointGroups: PointGroup[], size: Size): PointGroup[] {
  const allPoints = pointGroups.flatMap(({ points }) => points);
  const overflowRatio = allPoints.reduce(
    (ratio, { x, y }) =>
      Math.max(ratio, x / (size.width - PEN_MARGIN_PX), y / (size.height - PEN_MARGIN_PX)),
    1,
  );
  return pointGroups.map((group) => ({
    ...group,
    points: group.points.map((point) => ({
      ...point,
      x: point.x / overflowRatio,
      y: point.y / overflowRatio,
    })),
  }));
}
