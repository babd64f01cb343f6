'worklet';

import type { Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import {
  clampNumber,
  getCrossProduct,
  getDistance,
  getDotProduct,
  getVector,
  translatePoint,
} from './vectors';

/** A directed line segment, in metres or in pixels. */
export type Segment = Wall;

/** Points that are closer than this are one joint. */
export const JOINT_TOLERANCE_M = 0.01;

const MAX_PARALLEL_SINE = 0.02;

export function createSegment(start: Point, end: Point): Segment {
  return { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
}

export function getStart(segment: Segment): Point {
  return { x: segment.x1, y: segment.y1 };
}

export function getEnd(segment: Segment): Point {
  return { x: segment.x2, y: segment.y2 };
}

export function mapEndpoints(segment: Segment, mapPoint: (point: Point) => Point): Segment {
  return createSegment(mapPoint(getStart(segment)), mapPoint(getEnd(segment)));
}

export function getMidpoint({ x1, y1, x2, y2 }: Segment): Point {
  return { x: (x1 + x2) / 2, y: (y1 + y2) / 2 };
}

/** Segment `n` has its start at index `2n` and its end at index `2n + 1`. */
export function listEndpoints(segments: Segment[]): Point[] {
  return segments.flatMap((segment) => [getStart(segment), getEnd(segment)]);
}

export function getLength({ x1, y1, x2, y2 }: Segment): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

/** Returns the unit vector from start to end, or the zero vector when they coincide. */
export function getDirection(segment: Segment): Point {
  const length = getLength(segment) || 1;
  return { x: (segment.x2 - segment.x1) / length, y: (segment.y2 - segment.y1) / length };
}

/** Returns the unit vector to the right of `segment`, seen from its start. */
export function getRightNormal(segment: Segment): Point {
  const { x, y } = getDirection(segment);
  return { x: -y, y: x };
}

export function getPointAtOffset(segment: Segment, offset: number): Point {
  return translatePoint(getStart(segment), getDirection(segment), offset);
}

export function getSubsegment(segment: Segment, offset: number, length: number): Segment {
  return createSegment(
    getPointAtOffset(segment, offset),
    getPointAtOffset(segment, offset + length),
  );
}

/** Returns the signed distance from the start of `segment` to the projection of `point` on its line. */
export function getOffsetOfPoint(segment: Segment, point: Point): number {
  return getDotProduct(getVector(getStart(segment), point), getDirection(segment));
}

/** Returns the distance of `point` from the line of `segment`. It is positive on the right. */
export function getSignedDistance(segment: Segment, point: Point): number {
  return getDotProduct(getVector(getStart(segment), point), getRightNormal(segment));
}

/** Uses scalars, because label layout calls it thousands of times for one drawing. */
export function getNearestPoint({ x1, y1, x2, y2 }: Segment, { x, y }: Point): Point {
  const deltaX = x2 - x1;
  const deltaY = y2 - y1;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const fraction = clampNumber(((x - x1) * deltaX + (y - y1) * deltaY) / squaredLength, 0, 1);
  return { x: x1 + deltaX * fraction, y: y1 + deltaY * fraction };
}

export function getDistanceToSegment(segment: Segment, point: Point): number {
  return getDistance(getNearestPoint(segment, point), point);
}

export function isSameJoint(first: Point, second: Point): boolean {
  return getDistance(first, second) < JOINT_TOLERANCE_M;
}

export function isPointOnSegment(segment: Segment, point: Point): boolean {
  return getDistanceToSegment(segment, point) < JOINT_TOLERANCE_M;
}

export function areParallel(first: Segment, second: Segment): boolean {
  return Math.abs(getCrossProduct(getDirection(first), getDirection(second))) < MAX_PARALLEL_SINE;
}

/** Returns the point where the lines through two segments meet, or null when they are parallel. */
export function intersectLines(first: Segment, second: Segment): Point | null {
  if (areParallel(first, second)) return null;
  const direction = getDirection(second);
  const offset =
    getCrossProduct(getVector(getStart(first), getStart(second)), direction) /
    getCrossProduct(getDirection(first), direction);
  return getPointAtOffset(first, offset);
}
