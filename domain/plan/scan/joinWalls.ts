import { compact } from 'es-toolkit';
import {
  createSegment,
  getDistanceToSegment,
  getEnd,
  getLength,
  getSignedDistance,
  getStart,
  intersectLines,
  isPointOnSegment,
  listEndpoints,
} from '@/domain/plan/geometry/segments';
import { findNearestIndex, getDistance } from '@/domain/plan/geometry/vectors';
import type { Wall } from '@/domain/plan/schema';
import { MIN_WALL_LENGTH_M } from '@/domain/plan/shapes';
import type { Point } from '@/domain/primitives';

/** A larger gap is a part of the room that was not scanned, and stays open. */
const MAX_GAP_M = 0.15;
const MAX_LATERAL_GAP_M = 0.05;

function findNearestTarget(endpoint: Point, wall: Wall, targets: Point[]): Point {
  const distances = targets.map((target) => getDistance(endpoint, target));
  // The ends of a short wall move less, so that it cannot collapse.
  const maxShiftM = Math.min(MAX_GAP_M, (getLength(wall) - MIN_WALL_LENGTH_M) / 3);
  return targets[findNearestIndex(distances, maxShiftM)] ?? endpoint;
}

/** Slides each end of `wall` along its own line to a nearby corner or T-junction. */
function extendToIntersections(wall: Wall, otherWalls: Wall[]): Wall {
  const intersections = compact(
    otherWalls.map((otherWall) => {
      const point = intersectLines(wall, otherWall);
      return point && getDistanceToSegment(otherWall, point) <= MAX_GAP_M && point;
    }),
  );
  return createSegment(
    findNearestTarget(getStart(wall), wall, intersections),
    findNearestTarget(getEnd(wall), wall, intersections),
  );
}

/** Moves each free end of `wall` to the end of a wall that continues its line. */
function extendToEndpoints(wall: Wall, otherWalls: Wall[]): Wall {
  const targets = listEndpoints(otherWalls).filter(
    (point) => Math.abs(getSignedDistance(wall, point)) <= MAX_LATERAL_GAP_M,
  );
  const joinEndpoint = (endpoint: Point): Point =>
    otherWalls.some((otherWall) => isPointOnSegment(otherWall, endpoint))
      ? endpoint
      : findNearestTarget(endpoint, wall, targets);
  return createSegment(joinEndpoint(getStart(wall)), joinEndpoint(getEnd(wall)));
}

/** Closes small gaps and trims small overshoots. Walls that already meet do not change. */
export function joinWalls(walls: Wall[]): Wall[] {
  const joinedWalls = [...walls];
  for (const extendWall of [extendToIntersections, extendToEndpoints]) {
    // Each wall sees the moves before it. Otherwise two free ends would swap positions.
    for (const [index, wall] of joinedWalls.entries()) {
      const otherWalls = joinedWalls.filter((_wall, otherIndex) => otherIndex !== index);
      joinedWalls[index] = extendWall(wall, otherWalls);
    }
  }
  return joinedWalls;
}
