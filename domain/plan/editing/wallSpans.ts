'worklet';

import {
  doSpansOverlap,
  findNearestSpan,
  getSpanEnd,
  listGaps,
  type Span,
  SPAN_TOLERANCE_M,
} from '@/domain/plan/geometry/spans';
import { clampNumber, roundMetres } from '@/domain/plan/geometry/vectors';
import { formatLength } from '@/domain/plan/labels';
import type { Opening } from '@/domain/plan/schema';
import type { Refusal } from './planEdit';

export const MIN_SPAN_LENGTH_M = 0.05;

/** The position of an opening or a damp segment. */
export interface WallSpan extends Span {
  wallIndex: number;
}

export function getOpeningSpan({ wallIndex, offset, width }: Opening): WallSpan {
  return { wallIndex, offset, length: width };
}

/** Returns the other members of `spans` that are on the same wall as the one at `index`. */
export function listSiblingSpans(spans: WallSpan[], index: number): WallSpan[] {
  return spans.filter(
    (span, otherIndex) => otherIndex !== index && span.wallIndex === spans[index].wallIndex,
  );
}

/** Returns the offset nearest to that of `span` at which it lies inside `gap`. */
function clampOffset({ offset, length }: Span, gap: Span): number {
  return roundMetres(
    clampNumber(offset, gap.offset, Math.max(gap.offset, getSpanEnd(gap) - length)),
  );
}

/** Returns the free offset nearest to that of `span`, or null when no gap is long enough. */
export function findFreeOffset(span: Span, siblings: Span[], wallLength: number): number | null {
  const gaps = listGaps(siblings, wallLength).filter(
    ({ length }) => length >= roundMetres(span.length),
  );
  const gap = findNearestSpan(gaps, span.offset + span.length / 2);
  return gap ? clampOffset(span, gap) : null;
}

/** Returns the free stretch of wall that contains `span`. */
export function getEnclosingGap(span: Span, siblings: Span[], wallLength: number): Span {
  return findNearestSpan(listGaps(siblings, wallLength), span.offset + span.length / 2) ?? span;
}

/** Applies `changes` to `span`. Given only a length, it slides the span back if that makes it fit. */
export function changeSpan(
  span: Span,
  changes: Partial<Span>,
  siblings: Span[],
  wallLength: number,
): Span | Refusal {
  const length = changes.length ?? span.length;
  if (changes.length !== undefined && length < MIN_SPAN_LENGTH_M) {
    return { refusal: `Enter ${formatLength(MIN_SPAN_LENGTH_M)} or more` };
  }
  if (changes.offset === undefined) {
    const gap = getEnclosingGap(span, siblings, wallLength);
    if (length > gap.length + SPAN_TOLERANCE_M) {
      return { refusal: `Only ${formatLength(gap.length)} is free here` };
    }
    return {
      length: Math.min(length, gap.length),
      offset: clampOffset({ offset: span.offset, length }, gap),
    };
  }
  const nextSpan = { offset: changes.offset, length };
  if (nextSpan.offset < 0 || getSpanEnd(nextSpan) > wallLength + SPAN_TOLERANCE_M) {
    return { refusal: `Enter 0 to ${formatLength(Math.max(0, wallLength - length))}` };
  }
  if (siblings.some((sibling) => doSpansOverlap(sibling, nextSpan))) {
    return { refusal: 'This part of the wall is taken' };
  }
  return nextSpan;
}
