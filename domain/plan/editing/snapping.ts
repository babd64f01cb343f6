'worklet';

import {
  areParallel,
  createSegment,
  getDirection,
  getRightNormal,
  getSignedDistance,
  getStart,
  intersectLines,
  listEndpoints,
  type Segment,
} from '@/domain/plan/geometry/segments';
import {
  findNearestIndex,
  getDistance,
  roundMetres,
  roundPoint,
  translatePoint,
} from '@/domain/plan/geometry/vectors';
import type { Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';

const GRID_STEP_M = 0.05;

export const SNAP_DISTANCE_PX = 10;
const CORNER_SNAP_DISTANCE_PX = 18;

export interface SnappedPoint {
  point: Point;
  /** A line to `point` from each corner that it aligned with. Empty when only the grid applied. */
  guides: Segment[];
}

export function snapToGrid(valueM: number): number {
  return roundMetres(Math.round(valueM / GRID_STEP_M) * GRID_STEP_M);
}

export function snapPointToGrid({ x, y }: Point): Point {
  return { x: snapToGrid(x), y: snapToGrid(y) };
}

/** Returns the axes through each corner, and the lines along and square to each end of each wall. */
function listAlignmentLines(corners: Point[], walls: Wall[]): Segment[] {
  const createLines = (origin: Point, directions: Point[]): Segment[] =>
    directions.map((direction) => createSegment(origin, translatePoint(origin, direction)));
  return [
    ...corners.flatMap((corner) =>
      createLines(corner, [
        { x: 1, y: 0 },
        { x: 0, y: 1 },
      ]),
    ),
    ...walls.flatMap((wall) =>
      listEndpoints([wall]).flatMap((end) =>
        createLines(end, [getDirection(wall), getRightNormal(wall)]),
      ),
    ),
  ];
}

function findNearestLine(lines: Segment[], point: Point, maxDistance: number): Segment | undefined {
  return lines[
    findNearestIndex(
      lines.map((line) => Math.abs(getSignedDistance(line, point))),
      maxDistance,
    )
  ];
}

/** Snaps `point` to one of `corners`, else to a right angle, else to the grid. `scale` is in pixels per metre. */
export function snapPoint(
  point: Point,
  corners: Point[],
  walls: Wall[],
  scale: number,
): SnappedPoint {
  const cornerIndex = findNearestIndex(
    corners.map((corner) => getDistance(corner, point)),
    CORNER_SNAP_DISTANCE_PX / scale,
  );
  if (cornerIndex >= 0) {
    const corner = corners[cornerIndex];
    return { point: corner, guides: [createSegment(corner, corner)] };
  }

  const gridPoint = snapPointToGrid(point);
  const lines = listAlignmentLines(corners, walls);
  const firstLine = findNearestLine(lines, point, SNAP_DISTANCE_PX / scale);
  if (!firstLine) return { point: gridPoint, guides: [] };

  const secondLine = findNearestLine(
    lines.filter((line) => !areParallel(line, firstLine)),
    point,
    SNAP_DISTANCE_PX / scale,
  );
  const crossing = secondLine && intersectLines(firstLine, secondLine);
  if (secondLine && crossing && getDistance(crossing, point) <= CORNER_SNAP_DISTANCE_PX / scale) {
    return {
      point: roundPoint(crossing),
      guides: [firstLine, secondLine].map((line) => createSegment(getStart(line), crossing)),
    };
  }
  const linePoint = translatePoint(
    gridPoint,
    getRightNormal(firstLine),
    -getSignedDistance(firstLine, gridPoint),
  );
  return { point: roundPoint(linePoint), guides: [createSegment(getStart(firstLine), linePoint)] };
}

/** Snaps an end of a new wall. `start` is its other end, if that has been placed. */
export function snapNewWallPoint(
  point: Point,
  start: Point | null,
  walls: Wall[],
  scale: number,
): SnappedPoint {
  return snapPoint(point, [...(start ? [start] : []), ...listEndpoints(walls)], walls, scale);
}
