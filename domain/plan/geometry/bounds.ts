'worklet';

import type { Point } from '@/domain/primitives';
import { getSignedDistance, listEndpoints, type Segment } from './segments';

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns an empty rectangle at the origin when there are no `points`. */
export function getBounds(points: Point[]): Bounds {
  const { x, y } = points[0] ?? { x: 0, y: 0 };
  const bounds = { left: x, top: y, right: x, bottom: y };
  for (const point of points) {
    bounds.left = Math.min(bounds.left, point.x);
    bounds.top = Math.min(bounds.top, point.y);
    bounds.right = Math.max(bounds.right, point.x);
    bounds.bottom = Math.max(bounds.bottom, point.y);
  }
  return bounds;
}

export function getSegmentBounds(segments: Segment[]): Bounds {
  return getBounds(listEndpoints(segments));
}

export function createBounds({ x, y }: Point, { width, height }: Size): Bounds {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function translateBounds({ left, top, right, bottom }: Bounds, { x, y }: Point): Bounds {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function getSize({ left, top, right, bottom }: Bounds): Size {
  return { width: right - left, height: bottom - top };
}

/** Returns the corners clockwise from the top left. */
export function listCorners({ left, top, right, bottom }: Bounds): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Rectangles closer than `margin` count as overlapping. A negative `margin` tolerates an overlap. */
export function doBoundsOverlap(first: Bounds, second: Bounds, margin = 0): boolean {
  return (
    first.left < second.right + margin &&
    second.left < first.right + margin &&
    first.top < second.bottom + margin &&
    second.top < first.bottom + margin
  );
}

export function doesSegmentCrossBounds(segment: Segment, bounds: Bounds): boolean {
  const { x1, y1, x2, y2 } = segment;
  if (Math.max(x1, x2) <= bounds.left || Math.min(x1, x2) >= bounds.right) return false;
  if (Math.max(y1, y2) <= bounds.top || Math.min(y1, y2) >= bounds.bottom) return false;
  const distances = listCorners(bounds).map((corner) => getSignedDistance(segment, corner));
  return Math.min(...distances) < 0 && Math.max(...distances) > 0;
}
