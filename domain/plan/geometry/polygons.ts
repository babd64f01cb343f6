'worklet';

import type { Point } from '@/domain/primitives';
import { createSegment, type Segment } from './segments';

export type Polygon = Point[];

/** Rooms that overlap by less than this are touching. */
export const OVERLAP_TOLERANCE_M = 0.005;

export function listEdges(polygon: Polygon): Segment[] {
  return polygon.map((point, index) => createSegment(point, polygon[(index + 1) % polygon.length]));
}

/** The area is positive when `polygon` runs clockwise. */
export function getSignedArea(polygon: Polygon): number {
  return listEdges(polygon).reduce((sum, { x1, y1, x2, y2 }) => sum + x1 * y2 - x2 * y1, 0) / 2;
}

/** Returns the x of each point where the horizontal line at `y` crosses an edge of `polygon`. */
function listCrossings(polygon: Polygon, y: number): number[] {
  const crossings: number[] = [];
  for (let index = 0; index < polygon.length; index += 1) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    if (start.y > y !== end.y > y) {
      crossings.push(start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y));
    }
  }
  return crossings;
}

/** Returns the ranges of x in which the horizontal line at `y` is inside `polygon`. */
function listInteriorRanges(polygon: Polygon, y: number): { min: number; max: number }[] {
  const crossings = listCrossings(polygon, y).sort((first, second) => first - second);
  return crossings.flatMap((min, index) =>
    index % 2 === 0 ? [{ min, max: crossings[index + 1] }] : [],
  );
}

export function isPointInside(polygons: Polygon[], { x, y }: Point): boolean {
  return polygons.some((polygon) =>
    listInteriorRanges(polygon, y).some(({ min, max }) => min < x && x < max),
  );
}

/** Polygons that share only an edge do not overlap. */
export function doPolygonsOverlap(first: Polygon, second: Polygon): boolean {
  const isOverlapAt = (y: number): boolean => {
    const secondRanges = listInteriorRanges(second, y);
    return listInteriorRanges(first, y).some((range) =>
      secondRanges.some(
        ({ min, max }) => Math.min(max, range.max) - Math.max(min, range.min) > OVERLAP_TOLERANCE_M,
      ),
    );
  };
  // Every edge is straight between two consecutive vertex heights, so three scan lines cover that strip.
  const heights = [...first, ...second].map(({ y }) => y).sort((upper, lower) => upper - lower);
  return heights.slice(1).some((nextHeight, index) => {
    const top = heights[index] + OVERLAP_TOLERANCE_M / 2;
    const bottom = nextHeight - OVERLAP_TOLERANCE_M / 2;
    return top < bottom && [(top + bottom) / 2, top, bottom].some(isOverlapAt);
  });
}
