import { getSegmentBounds } from '@/domain/plan/geometry/bounds';
import { findOutlines, listInwardNormals } from '@/domain/plan/geometry/outlines';
import { createSegment, getEnd, getRightNormal, getStart } from '@/domain/plan/geometry/segments';
import { findNearestIndex, getDistance, getDotProduct } from '@/domain/plan/geometry/vectors';
import type { Wall } from '@/domain/plan/schema';

export interface ScannedWall extends Wall {
  identifier: string;
}

function orientClockwise(walls: ScannedWall[]): ScannedWall[] {
  const inwardNormals = listInwardNormals(walls, findOutlines(walls));
  return walls.map((wall, index) =>
    getDotProduct(getRightNormal(wall), inwardNormals[index]) > 0
      ? wall
      : { ...wall, ...createSegment(getEnd(wall), getStart(wall)) },
  );
}

/** Returns `walls` running clockwise from the top left, so that their letters go round the room. */
export function orderWalls(walls: ScannedWall[]): ScannedWall[] {
  const { left, top } = getSegmentBounds(walls);
  const remainingWalls = orientClockwise(walls);
  const orderedWalls: ScannedWall[] = [];
  while (remainingWalls.length > 0) {
    const previousWall = orderedWalls.at(-1);
    const position = previousWall ? getEnd(previousWall) : { x: left, y: top };
    const distances = remainingWalls.map((wall) => getDistance(position, getStart(wall)));
    orderedWalls.push(...remainingWalls.splice(findNearestIndex(distances, Infinity), 1));
  }
  return orderedWalls;
}
