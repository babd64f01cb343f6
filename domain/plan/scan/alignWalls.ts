import { maxBy, sumBy } from 'es-toolkit';
import { sumLengths } from '@/domain/plan/geometry/outlines';
import {
  createSegment,
  getDirection,
  getLength,
  getMidpoint,
  getStart,
} from '@/domain/plan/geometry/segments';
import { getDistance, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Wall } from '@/domain/plan/schema';

// A wall beyond either tolerance is really out of square, and stays as scanned.
const MAX_SKEW_DEG = 3;
const MAX_STRAIGHTENING_SHIFT_M = 0.04;

function getAngleDeg({ x1, y1, x2, y2 }: Wall): number {
  return (Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI;
}

/** Returns the angle of `wall` from the nearer axis of a grid that is rotated by `gridAngleDeg`. */
function getSkewDeg(wall: Wall, gridAngleDeg: number): number {
  const angleDeg = getAngleDeg(wall) - gridAngleDeg;
  return angleDeg - 90 * Math.round(angleDeg / 90);
}

function listAlignedWalls(walls: Wall[], gridAngleDeg: number): Wall[] {
  return walls.filter((wall) => Math.abs(getSkewDeg(wall, gridAngleDeg)) <= MAX_SKEW_DEG);
}

/**
 * Returns the rotation of the grid that the greatest length of `walls` follows. Its x axis runs
 * along the longest of those walls.
 */
export function findGridAngleDeg(walls: Wall[]): number {
  const wallGroups = walls.map((wall) => listAlignedWalls(walls, getAngleDeg(wall)));
  const alignedWalls = maxBy(wallGroups, sumLengths) ?? [];
  const longestWall = maxBy(alignedWalls, getLength);
  if (!longestWall) return 0;
  const angleDeg = getAngleDeg(longestWall);
  const weightedSkew = sumBy(alignedWalls, (wall) => getSkewDeg(wall, angleDeg) * getLength(wall));
  return angleDeg + weightedSkew / sumLengths(alignedWalls);
}

/** Rotates a nearly horizontal or vertical `wall` onto that axis, about its midpoint. */
export function straightenWall(wall: Wall): Wall {
  if (Math.abs(getSkewDeg(wall, 0)) > MAX_SKEW_DEG) return wall;
  const { x, y } = getDirection(wall);
  const axis = { x: Math.round(x), y: Math.round(y) };
  const start = translatePoint(getMidpoint(wall), axis, -getLength(wall) / 2);
  if (getDistance(start, getStart(wall)) > MAX_STRAIGHTENING_SHIFT_M) return wall;
  return createSegment(start, translatePoint(start, axis, getLength(wall)));
}
