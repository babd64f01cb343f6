'worklet';

import {
  areParallel,
  getEnd,
  getLength,
  getMidpoint,
  getOffsetOfPoint,
  getSignedDistance,
  getStart,
  type Segment,
} from './segments';
import { clampNumber, findNearestIndex, roundMetres } from './vectors';

/** A stretch of a wall, measured from the wall's start. */
export interface Span {
  offset: number;
  length: number;
}

export const SPAN_TOLERANCE_M = 0.001;

/** Returns the span between two offsets, in either order. */
export function createSpan(firstOffset: number, secondOffset: number): Span {
  return {
    offset: roundMetres(Math.min(firstOffset, secondOffset)),
    length: roundMetres(Math.abs(secondOffset - firstOffset)),
  };
}

export function getSpanEnd({ offset, length }: Span): number {
  return offset + length;
}

export function doSpansOverlap(first: Span, second: Span): boolean {
  const end = Math.min(getSpanEnd(first), getSpanEnd(second));
  return end - Math.max(first.offset, second.offset) > SPAN_TOLERANCE_M;
}

/** Returns the parts of a wall that `spans` do not cover, in order. */
export function listGaps(spans: Span[], wallLength: number): Span[] {
  const sortedSpans = [...spans].sort((first, second) => first.offset - second.offset);
  const gaps: Span[] = [];
  let gapStart = 0;
  for (const span of [...sortedSpans, { offset: wallLength, length: 0 }]) {
    if (span.offset - gapStart > SPAN_TOLERANCE_M) gaps.push(createSpan(gapStart, span.offset));
    gapStart = Math.max(gapStart, getSpanEnd(span));
  }
  return gaps;
}

export function findNearestSpan(spans: Span[], offset: number): Span | undefined {
  const distances = spans.map((span) =>
    Math.abs(offset - clampNumber(offset, span.offset, getSpanEnd(span))),
  );
  return spans[findNearestIndex(distances, Infinity)];
}

/** Slides `spans` inside the wall and apart. They shrink only when their total exceeds `wallLength`. */
export function packSpans(spans: Span[], wallLength: number): Span[] {
  const totalLength = spans.reduce((sum, { length }) => sum + length, 0);
  const scale = Math.min(1, wallLength / totalLength);
  const packedSpans = spans.map(({ offset, length }) => ({ offset, length: length * scale }));
  let minOffset = 0;
  let remainingLength = totalLength * scale;
  for (const span of [...packedSpans].sort((first, second) => first.offset - second.offset)) {
    span.offset = Math.max(minOffset, Math.min(span.offset, wallLength - remainingLength));
    minOffset = getSpanEnd(span);
    remainingLength -= span.length;
  }
  return packedSpans.map((span) => createSpan(span.offset, getSpanEnd(span)));
}

/** Returns the part of `wall` that `segment` runs along within `maxDistance`, if there is one. */
export function findCoincidentSpan(
  wall: Segment,
  segment: Segment,
  maxDistance: number,
): Span | null {
  if (Math.abs(getSignedDistance(wall, getMidpoint(segment))) > maxDistance) return null;
  if (!areParallel(wall, segment)) return null;
  const span = createSpan(
    clampNumber(getOffsetOfPoint(wall, getStart(segment)), 0, getLength(wall)),
    clampNumber(getOffsetOfPoint(wall, getEnd(segment)), 0, getLength(wall)),
  );
  return span.length > SPAN_TOLERANCE_M ? span : null;
}
