'worklet';

import type { Point } from '@/domain/primitives';

export const ORIGIN: Point = { x: 0, y: 0 };

/** The equivalent in es-toolkit is not a worklet, so the UI thread cannot call it. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Rounds `valueM` to a micrometre, which removes floating-point residue and negative zero. */
export function roundMetres(valueM: number): number {
  return Math.round(valueM * 1e6) / 1e6 + 0;
}

export function roundPoint({ x, y }: Point): Point {
  return { x: roundMetres(x), y: roundMetres(y) };
}

/** Returns `point` + `vector` × `factor`. */
export function translatePoint(point: Point, vector: Point, factor = 1): Point {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

export function getVector(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** Rotates `point` clockwise about the origin. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the index of the smallest of `distances` that is at most `maxDistance`, or -1. */
export function findNearestIndex(distances: number[], maxDistance: number): number {
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : -1;
}

/** Returns `points` in ascending order of cost. `getCost` is called once for each point. */
export function sortByCost(points: Point[], getCost: (point: Point) => number): Point[] {
  return points
    .map((point) => ({ point, cost: roundMetres(getCost(point)) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ point }) => point);
}
