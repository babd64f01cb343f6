'worklet';

import { getLength } from '@/domain/plan/geometry/segments';
import { createSpan, doSpansOverlap, getSpanEnd, type Span } from '@/domain/plan/geometry/spans';
import { clampNumber } from '@/domain/plan/geometry/vectors';
import type { Plan } from '@/domain/plan/schema';
import type { Refusal } from './planEdit';
import { changeSpan, listSiblingSpans, MIN_SPAN_LENGTH_M } from './wallSpans';

/** Appends `span`, merged with the segments that it overlaps so that no length is counted twice. */
export function addDampSegment(plan: Plan, wallIndex: number, span: Span): Plan | Refusal {
  const wallLength = getLength(plan.walls[wallIndex]);
  const overlappedSegments = plan.dampSegments.filter(
    (segment) => segment.wallIndex === wallIndex && doSpansOverlap(segment, span),
  );
  const spans = [span, ...overlappedSegments];
  const mergedSpan = createSpan(
    clampNumber(Math.min(...spans.map(({ offset }) => offset)), 0, wallLength),
    clampNumber(Math.max(...spans.map(getSpanEnd)), 0, wallLength),
  );
  if (mergedSpan.length < MIN_SPAN_LENGTH_M) return { refusal: 'Drag further along the wall' };
  const otherSegments = plan.dampSegments.filter(
    (segment) => !overlappedSegments.includes(segment),
  );
  return { ...plan, dampSegments: [...otherSegments, { wallIndex, ...mergedSpan }] };
}

export function setDampSpan(
  plan: Plan,
  segmentIndex: number,
  changes: Partial<Span>,
): Plan | Refusal {
  const { walls, dampSegments } = plan;
  const { wallIndex } = dampSegments[segmentIndex];
  const siblings = listSiblingSpans(dampSegments, segmentIndex);
  const span = changeSpan(
    dampSegments[segmentIndex],
    changes,
    siblings,
    getLength(walls[wallIndex]),
  );
  if ('refusal' in span) return span;
  return {
    ...plan,
    dampSegments: dampSegments.map((segment, index) =>
      index === segmentIndex ? { wallIndex, ...span } : segment,
    ),
  };
}
