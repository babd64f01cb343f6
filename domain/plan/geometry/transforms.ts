'worklet';

import type { Placement } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import { mapEndpoints, type Segment } from './segments';
import { rotatePoint, roundPoint, translatePoint } from './vectors';

/** Converts `point` from a room's coordinates to its storey's. */
export function placePoint(point: Point, placement: Placement): Point {
  return roundPoint(translatePoint(rotatePoint(point, placement.rotationDeg), placement));
}

export function placeSegment(segment: Segment, placement: Placement): Segment {
  return mapEndpoints(segment, (point) => placePoint(point, placement));
}

export function translatePlacement(placement: Placement, translation: Point): Placement {
  return { ...placement, ...roundPoint(translatePoint(placement, translation)) };
}
