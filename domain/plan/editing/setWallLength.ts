'worklet';

import {
  createSegment,
  getDirection,
  getEnd,
  getLength,
  getStart,
  isPointOnSegment,
  isSameJoint,
  listEndpoints,
  mapEndpoints,
  type Segment,
} from '@/domain/plan/geometry/segments';
import {
  getDotProduct,
  getVector,
  roundPoint,
  translatePoint,
} from '@/domain/plan/geometry/vectors';
import type { Plan, Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import type { Refusal } from './planEdit';
import { checkWallLength, reshapeWalls } from './reshapeWalls';

/** The cosine of 14°. A wall within that angle of an axis can stretch along it. */
const MIN_PARALLEL_COSINE = 0.97;

const AXES: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

/**
 * Returns the points that move when `corner` does. The movement passes through each joined wall
 * except one that `canStretch`, which receives the wall's direction away from its moving end.
 */
function listFollowingPoints(
  walls: Wall[],
  corner: Point,
  canStretch: (direction: Point) => boolean,
): Point[] {
  const endpoints = listEndpoints(walls);
  const points = [corner];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    for (const wall of walls.filter((candidate) => isPointOnSegment(candidate, point))) {
      const farEnds = listEndpoints([wall]).filter((end) => !isSameJoint(end, point));
      if (farEnds.some((end) => canStretch(getDirection(createSegment(point, end))))) continue;
      for (const endpoint of endpoints.filter((candidate) => isPointOnSegment(wall, candidate))) {
        if (!points.some((known) => isSameJoint(known, endpoint))) points.push(endpoint);
      }
    }
  }
  return points;
}

function includesJoint(points: Point[], joint: Point): boolean {
  return points.some((point) => isSameJoint(point, joint));
}

/** Directs `wall` towards the end that should move: a free end if it has just one, else its end. */
function orientWall(wall: Wall, otherWalls: Wall[]): Segment {
  const isJoined = (point: Point): boolean =>
    otherWalls.some((other) => isPointOnSegment(other, point));
  return isJoined(getEnd(wall)) && !isJoined(getStart(wall))
    ? createSegment(getEnd(wall), getStart(wall))
    : wall;
}

/** Returns the groups of points that move, and the axis of each, when `segment` is lengthened. */
function listMovements(segment: Segment, otherWalls: Wall[]): { axis: Point; points: Point[] }[] {
  const wallAxis = getDirection(segment);
  const points = listFollowingPoints(
    otherWalls,
    getEnd(segment),
    (direction) => getDotProduct(direction, wallAxis) < -MIN_PARALLEL_COSINE,
  );
  if (!includesJoint(points, getStart(segment))) return [{ axis: wallAxis, points }];
  // No wall is opposite, as for the side of a bay. A horizontal and a vertical wall share the change.
  return AXES.map((axis) => ({
    axis,
    points: listFollowingPoints(
      otherWalls,
      getEnd(segment),
      (direction) => Math.abs(getDotProduct(direction, axis)) > MIN_PARALLEL_COSINE,
    ),
  }));
}

/** Changes the length of a wall and of the wall opposite it, so that every angle is preserved. */
export function setWallLength(plan: Plan, wallIndex: number, lengthM: number): Plan | Refusal {
  const refusal = checkWallLength(lengthM, wallIndex);
  if (refusal) return refusal;
  const otherWalls = plan.walls.filter((_wall, index) => index !== wallIndex);
  const segment = orientWall(plan.walls[wallIndex], otherWalls);
  const movements = listMovements(segment, otherWalls);
  const movePoint = (point: Point): Point => {
    if (isSameJoint(point, getStart(segment))) return point;
    return movements
      .filter(({ points }) => includesJoint(points, point))
      .reduce((position, { axis }) => {
        const distance =
          (lengthM - getLength(segment)) * getDotProduct(getDirection(segment), axis);
        return roundPoint(translatePoint(position, axis, distance));
      }, point);
  };
  const walls = plan.walls.map((wall) => mapEndpoints(wall, movePoint));
  const reversedIndex = walls.findIndex(
    (wall, index) =>
      getDotProduct(getVector(getStart(wall), getEnd(wall)), getDirection(plan.walls[index])) < 0,
  );
  return (reversedIndex >= 0 && checkWallLength(0, reversedIndex)) || reshapeWalls(plan, walls);
}
