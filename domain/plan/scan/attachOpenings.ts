import {
  getDirection,
  getDistanceToSegment,
  getLength,
  getMidpoint,
  getOffsetOfPoint,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { getSpanEnd, packSpans, type Span } from '@/domain/plan/geometry/spans';
import { findNearestIndex, getDotProduct } from '@/domain/plan/geometry/vectors';
import type { Opening } from '@/domain/plan/schema';
import type { ScannedWall } from './orderWalls';

const MAX_WALL_DISTANCE_M = 0.5;
/** The cosine of about 25°. */
const MIN_PARALLEL_COSINE = 0.9;

export interface ScannedOpening extends Segment {
  type: Opening['type'];
  parentIdentifier?: string | null;
}

/** Returns the index of the parent wall, or else of the nearest parallel wall, or -1. */
function findWallIndex(opening: ScannedOpening, walls: ScannedWall[]): number {
  const parentIndex = walls.findIndex(({ identifier }) => identifier === opening.parentIdentifier);
  if (parentIndex !== -1) return parentIndex;
  const distances = walls.map((wall) => {
    const cosine = Math.abs(getDotProduct(getDirection(wall), getDirection(opening)));
    return cosine < MIN_PARALLEL_COSINE
      ? Infinity
      : getDistanceToSegment(wall, getMidpoint(opening));
  });
  return findNearestIndex(distances, MAX_WALL_DISTANCE_M);
}

function containsCenter(outerSpan: Span, { offset, length }: Span): boolean {
  const centerOffset = offset + length / 2;
  return outerSpan.offset < centerOffset && centerOffset < getSpanEnd(outerSpan);
}

function fitOpenings(openings: ScannedOpening[], wall: ScannedWall, wallIndex: number): Opening[] {
  const spans = openings.map((opening) => {
    const length = getLength(opening);
    return {
      type: opening.type,
      offset: getOffsetOfPoint(wall, getMidpoint(opening)) - length / 2,
      length,
    };
  });
  // A fanlight lies over its door, so a plan has no room for it.
  const visibleSpans = spans.filter(
    (span, index) =>
      !spans.slice(0, index).some((earlierSpan) => containsCenter(earlierSpan, span)),
  );
  return packSpans(visibleSpans, getLength(wall)).map(({ offset, length }, index) => ({
    wallIndex,
    type: visibleSpans[index].type,
    offset,
    width: length,
  }));
}

/** Puts each of `openings` inside its wall. Of two that are stacked, the earlier one is kept. */
export function attachOpenings(openings: ScannedOpening[], walls: ScannedWall[]): Opening[] {
  const wallIndices = openings.map((opening) => findWallIndex(opening, walls));
  return walls.flatMap((wall, wallIndex) => {
    const wallOpenings = openings.filter((_opening, index) => wallIndices[index] === wallIndex);
    return fitOpenings(wallOpenings, wall, wallIndex);
  });
}
