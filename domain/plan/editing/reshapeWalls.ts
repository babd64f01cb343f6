'worklet';

import { findOutlines, listInwardNormals } from '@/domain/plan/geometry/outlines';
import { isPointInside } from '@/domain/plan/geometry/polygons';
import {
  createSegment,
  getDistanceToSegment,
  getEnd,
  getLength,
  getNearestPoint,
  getOffsetOfPoint,
  getPointAtOffset,
  getRightNormal,
  getSignedDistance,
  getStart,
  isPointOnSegment,
  isSameJoint,
  listEndpoints,
} from '@/domain/plan/geometry/segments';
import { packSpans } from '@/domain/plan/geometry/spans';
import {
  clampNumber,
  findNearestIndex,
  roundMetres,
  roundPoint,
  translatePoint,
} from '@/domain/plan/geometry/vectors';
import { formatLength, formatWallName } from '@/domain/plan/labels';
import type { Marker, Plan, Wall } from '@/domain/plan/schema';
import { MAX_WALL_LENGTH_M, MIN_WALL_LENGTH_M } from '@/domain/plan/shapes';
import type { Point } from '@/domain/primitives';
import type { Refusal } from './planEdit';
import { getOpeningSpan, type WallSpan } from './wallSpans';

/** A marker this close to a wall records something on that wall, so it moves with it. */
const MARKER_ATTACHMENT_DISTANCE_M = 0.6;
const MARKER_INSET_M = 0.25;

function isSameWall(first: Wall, second: Wall): boolean {
  return (
    first.x1 === second.x1 &&
    first.y1 === second.y1 &&
    first.x2 === second.x2 &&
    first.y2 === second.y2
  );
}

export function checkWallLength(lengthM: number, wallIndex: number): Refusal | null {
  const name = formatWallName(wallIndex);
  if (roundMetres(lengthM) < MIN_WALL_LENGTH_M) {
    return { refusal: `${name} would be shorter than ${formatLength(MIN_WALL_LENGTH_M)}` };
  }
  return roundMetres(lengthM) > MAX_WALL_LENGTH_M
    ? { refusal: `${name} would be longer than ${MAX_WALL_LENGTH_M} m` }
    : null;
}

/** Moves each endpoint that met the side of a wall back onto that wall. */
function reattachTJoints(previousWalls: Wall[], walls: Wall[]): Wall[] {
  const reattachEndpoint = (previousPoint: Point, point: Point): Point => {
    if (!isSameJoint(previousPoint, point)) return point;
    const hostIndex = previousWalls.findIndex(
      (host, index) =>
        !isSameWall(host, walls[index]) &&
        isPointOnSegment(host, previousPoint) &&
        !listEndpoints([host]).some((endpoint) => isSameJoint(endpoint, previousPoint)),
    );
    return hostIndex < 0 ? point : roundPoint(getNearestPoint(walls[hostIndex], point));
  };
  return walls.map((wall, index) =>
    createSegment(
      reattachEndpoint(getStart(previousWalls[index]), getStart(wall)),
      reattachEndpoint(getEnd(previousWalls[index]), getEnd(wall)),
    ),
  );
}

/** Keeps each span at its distance from the end of its wall that did not move, and inside the wall. */
function refitSpans(spans: WallSpan[], previousWalls: Wall[], walls: Wall[]): WallSpan[] {
  return spans.map((span) => {
    const { wallIndex } = span;
    const previousWall = previousWalls[wallIndex];
    const wall = walls[wallIndex];
    if (isSameWall(previousWall, wall)) return span;
    const isEndFixed = previousWall.x2 === wall.x2 && previousWall.y2 === wall.y2;
    const shift = isEndFixed ? getLength(wall) - getLength(previousWall) : 0;
    const wallSpans = spans.filter((other) => other.wallIndex === wallIndex);
    const shiftedSpans = wallSpans.map(({ offset, length }) => ({
      offset: offset + shift,
      length,
    }));
    return { wallIndex, ...packSpans(shiftedSpans, getLength(wall))[wallSpans.indexOf(span)] };
  });
}

function followWalls(marker: Point, previousWalls: Wall[], walls: Wall[]): Point {
  return previousWalls.reduce((position, previousWall, index) => {
    const wall = walls[index];
    if (isSameWall(previousWall, wall)) return position;
    if (getDistanceToSegment(previousWall, marker) > MARKER_ATTACHMENT_DISTANCE_M) return position;
    const drift = getSignedDistance(previousWall, marker) - getSignedDistance(wall, position);
    return translatePoint(position, getRightNormal(wall), drift);
  }, marker);
}

/** Markers follow the walls beside them, and one that was inside the room stays inside it. */
function refitMarkers({ markers, walls: previousWalls }: Plan, walls: Wall[]): Marker[] {
  if (markers.length === 0) return markers;
  const previousOutlines = findOutlines(previousWalls);
  const outlines = findOutlines(walls);
  const moveInside = (point: Point): Point => {
    const index = findNearestIndex(
      walls.map((wall) => getDistanceToSegment(wall, point)),
      Infinity,
    );
    const length = getLength(walls[index]);
    const margin = Math.min(MARKER_INSET_M, length / 2);
    const offset = clampNumber(getOffsetOfPoint(walls[index], point), margin, length - margin);
    return translatePoint(
      getPointAtOffset(walls[index], offset),
      listInwardNormals(walls, outlines)[index],
      MARKER_INSET_M,
    );
  };
  return markers.map((marker) => {
    const position = followWalls(marker, previousWalls, walls);
    const hasLeftRoom =
      outlines.length > 0 &&
      isPointInside(previousOutlines, marker) &&
      !isPointInside(outlines, position);
    return { ...marker, ...roundPoint(hasLeftRoom ? moveInside(position) : position) };
  });
}

/** Replaces the walls of `plan` with `movedWalls`, index for index, and appends `addedWalls`. */
export function reshapeWalls(
  plan: Plan,
  movedWalls: Wall[],
  addedWalls: Wall[] = [],
): Plan | Refusal {
  const walls = [...reattachTJoints(plan.walls, movedWalls), ...addedWalls];
  for (let index = 0; index < walls.length; index++) {
    // A scanned wall may be shorter than the minimum, which must not block edits elsewhere.
    if (index < plan.walls.length && isSameWall(plan.walls[index], walls[index])) continue;
    const refusal = checkWallLength(getLength(walls[index]), index);
    if (refusal) return refusal;
  }
  const openingSpans = refitSpans(plan.openings.map(getOpeningSpan), plan.walls, walls);
  return {
    walls,
    openings: openingSpans.map(({ offset, length }, index) => ({
      ...plan.openings[index],
      offset,
      width: length,
    })),
    dampSegments: refitSpans(plan.dampSegments, plan.walls, walls),
    markers: refitMarkers(plan, walls),
  };
}
