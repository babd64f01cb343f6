'worklet';

import type { RoomScene } from '@/domain/plan/drawing/scene';
import { TOUCH_RADIUS_PX } from '@/domain/plan/editing/hitTesting';
import { snapPointToGrid } from '@/domain/plan/editing/snapping';
import { getSegmentBounds, listCorners } from '@/domain/plan/geometry/bounds';
import { isPointInside } from '@/domain/plan/geometry/polygons';
import {
  areParallel,
  getDirection,
  getDistanceToSegment,
  getMidpoint,
  getRightNormal,
  getSignedDistance,
  mapEndpoints,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { findCoincidentSpan } from '@/domain/plan/geometry/spans';
import {
  findNearestIndex,
  getDotProduct,
  roundPoint,
  translatePoint,
} from '@/domain/plan/geometry/vectors';
import type { Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';

const ROOM_SNAP_DISTANCE_PX = 16;

/** A second snap must be at least 45° from the first, or it would slide the room too far. */
const MAX_SECOND_WALL_ALIGNMENT = Math.SQRT1_2;

/** Returns the index of the room that contains `point`, else of one within half the touch radius, else -1. */
export function findRoomAt(rooms: RoomScene[], point: Point, scale: number): number {
  const distances = rooms.map(({ walls, outlines }) =>
    isPointInside(outlines.length > 0 ? outlines : [listCorners(getSegmentBounds(walls))], point)
      ? 0
      : Math.min(...walls.map((wall) => getDistanceToSegment(wall, point))),
  );
  return findNearestIndex(distances, TOUCH_RADIUS_PX / 2 / scale);
}

/** Returns the best of `targets` to align with, and the signed distance of the translated wall from it. */
function findAlignment(
  walls: Wall[],
  translation: Point,
  targets: Wall[],
  maxDistance: number,
): { target: Wall; distance: number } | null {
  let bestAlignment = null;
  let bestCost = Infinity;
  for (const sourceWall of walls) {
    const wall = mapEndpoints(sourceWall, (point) => translatePoint(point, translation));
    for (const target of targets) {
      const distance = getSignedDistance(target, getMidpoint(wall));
      if (Math.abs(distance) > maxDistance || !areParallel(wall, target)) continue;
      // A wall that the room would touch beats one that it would only line up with.
      const cost =
        Math.abs(distance) + (findCoincidentSpan(target, wall, maxDistance) ? 0 : maxDistance);
      if (cost >= bestCost) continue;
      bestAlignment = { target, distance };
      bestCost = cost;
    }
  }
  return bestAlignment;
}

/** Adjusts the `dragTranslation` of a room's `walls` so that they lie on nearby `otherWalls`. */
export function snapRoom(
  walls: Wall[],
  otherWalls: Wall[],
  dragTranslation: Point,
  scale: number,
): { translation: Point; guides: Segment[] } {
  const maxDistance = ROOM_SNAP_DISTANCE_PX / scale;
  const gridTranslation = snapPointToGrid(dragTranslation);
  const first = findAlignment(walls, gridTranslation, otherWalls, maxDistance);
  if (!first) return { translation: gridTranslation, guides: [] };

  const translation = translatePoint(
    gridTranslation,
    getRightNormal(first.target),
    -first.distance,
  );
  const slideDirection = getDirection(first.target);
  const crossWalls = otherWalls.filter(
    (wall) =>
      Math.abs(getDotProduct(getDirection(wall), slideDirection)) <= MAX_SECOND_WALL_ALIGNMENT,
  );
  const second = findAlignment(walls, translation, crossWalls, maxDistance);
  if (!second) return { translation: roundPoint(translation), guides: [first.target] };

  const slideDistance =
    -second.distance / getDotProduct(slideDirection, getRightNormal(second.target));
  return {
    translation: roundPoint(translatePoint(translation, slideDirection, slideDistance)),
    guides: [first.target, second.target],
  };
}
