'worklet';

import { LIMITS } from '@/constants/limits';
import {
  areParallel,
  createSegment,
  getEnd,
  getLength,
  getPointAtOffset,
  getRightNormal,
  getStart,
  isSameJoint,
  JOINT_TOLERANCE_M,
  listEndpoints,
  mapEndpoints,
} from '@/domain/plan/geometry/segments';
import {
  createSpan,
  findCoincidentSpan,
  getSpanEnd,
  SPAN_TOLERANCE_M,
} from '@/domain/plan/geometry/spans';
import { roundMetres, roundPoint, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Plan } from '@/domain/plan/schema';
import { MIN_WALL_LENGTH_M } from '@/domain/plan/shapes';
import type { Point } from '@/domain/primitives';
import type { Refusal } from './planEdit';
import { reshapeWalls } from './reshapeWalls';

export function checkWallCount({ walls }: Plan): Refusal | null {
  return walls.length > LIMITS.wallCount
    ? { refusal: `A plan can hold up to ${LIMITS.wallCount} walls` }
    : null;
}

export function addWall(plan: Plan, start: Point, end: Point): Plan | Refusal {
  const newWall = createSegment(roundPoint(start), roundPoint(end));
  if (plan.walls.some((wall) => findCoincidentSpan(wall, newWall, JOINT_TOLERANCE_M))) {
    return { refusal: 'There is already a wall there' };
  }
  return reshapeWalls(plan, plan.walls, [newWall]);
}

/** Moves the endpoint at `endpointIndex`, and every endpoint that is joined to it. */
export function moveCorner(plan: Plan, endpointIndex: number, position: Point): Plan | Refusal {
  const corner = listEndpoints(plan.walls)[endpointIndex];
  const movePoint = (point: Point): Point =>
    isSameJoint(point, corner) ? roundPoint(position) : point;
  return reshapeWalls(
    plan,
    plan.walls.map((wall) => mapEndpoints(wall, movePoint)),
  );
}

/** Moves a wall sideways. Where it continues another wall in a straight line, a return wall is added. */
export function moveWall(plan: Plan, wallIndex: number, distanceM: number): Plan | Refusal {
  if (Math.abs(distanceM) < JOINT_TOLERANCE_M) return plan;
  const wall = plan.walls[wallIndex];
  const movePoint = (point: Point): Point =>
    roundPoint(translatePoint(point, getRightNormal(wall), distanceM));
  const parallelEndpoints = listEndpoints(
    plan.walls.filter((other, index) => index !== wallIndex && areParallel(other, wall)),
  );
  const needsReturn = (corner: Point): boolean =>
    parallelEndpoints.some((point) => isSameJoint(point, corner));
  const corners = listEndpoints([wall]);
  const moveIfJoined = (point: Point): Point =>
    corners.some((corner) => isSameJoint(corner, point) && !needsReturn(corner))
      ? movePoint(point)
      : point;
  return reshapeWalls(
    plan,
    plan.walls.map((other, index) =>
      mapEndpoints(other, index === wallIndex ? movePoint : moveIfJoined),
    ),
    corners.filter(needsReturn).map((corner) => createSegment(corner, movePoint(corner))),
  );
}

/** Returns the middle of the wall, or the nearer edge of an opening that covers the middle. */
function findSplitOffset({ walls, openings }: Plan, wallIndex: number): number {
  const middle = getLength(walls[wallIndex]) / 2;
  const opening = openings.find(
    (candidate) =>
      candidate.wallIndex === wallIndex &&
      candidate.offset < middle &&
      middle < candidate.offset + candidate.width,
  );
  if (!opening) return middle;
  return middle <= opening.offset + opening.width / 2
    ? opening.offset
    : opening.offset + opening.width;
}

/** The second part is appended, so that every other wall keeps its letter. */
export function splitWallAt(plan: Plan, wallIndex: number, splitOffset: number): Plan {
  const wall = plan.walls[wallIndex];
  const joint = roundPoint(getPointAtOffset(wall, splitOffset));
  const newWallIndex = plan.walls.length;
  return {
    ...plan,
    walls: [
      ...plan.walls.map((other, index) =>
        index === wallIndex ? createSegment(getStart(wall), joint) : other,
      ),
      createSegment(joint, getEnd(wall)),
    ],
    openings: plan.openings.map((opening) =>
      opening.wallIndex === wallIndex && opening.offset + opening.width / 2 > splitOffset
        ? {
            ...opening,
            wallIndex: newWallIndex,
            offset: roundMetres(Math.max(0, opening.offset - splitOffset)),
          }
        : opening,
    ),
    dampSegments: plan.dampSegments.flatMap((segment) => {
      if (segment.wallIndex !== wallIndex) return [segment];
      const start = segment.offset;
      const end = getSpanEnd(segment);
      return [
        { wallIndex, ...createSpan(Math.min(start, splitOffset), Math.min(end, splitOffset)) },
        {
          wallIndex: newWallIndex,
          ...createSpan(Math.max(0, start - splitOffset), Math.max(0, end - splitOffset)),
        },
      ].filter(({ length }) => length > SPAN_TOLERANCE_M);
    }),
  };
}

export function splitWall(plan: Plan, wallIndex: number): Plan | Refusal {
  const splitOffset = findSplitOffset(plan, wallIndex);
  if (Math.min(splitOffset, getLength(plan.walls[wallIndex]) - splitOffset) < MIN_WALL_LENGTH_M) {
    return { refusal: 'There is too little solid wall to split' };
  }
  return splitWallAt(plan, wallIndex, splitOffset);
}

function removeWallItems<Item extends { wallIndex: number }>(
  items: Item[],
  wallIndex: number,
): Item[] {
  return items
    .filter((item) => item.wallIndex !== wallIndex)
    .map((item) =>
      item.wallIndex > wallIndex ? { ...item, wallIndex: item.wallIndex - 1 } : item,
    );
}

/** Also removes the openings and damp segments of the wall. */
export function removeWall(plan: Plan, wallIndex: number): Plan {
  return {
    ...plan,
    walls: plan.walls.filter((_wall, index) => index !== wallIndex),
    openings: removeWallItems(plan.openings, wallIndex),
    dampSegments: removeWallItems(plan.dampSegments, wallIndex),
  };
}
