'worklet';

import { getInwardSwing, getNextSwing } from '@/domain/plan/doorSwing';
import { findOutlines, listInwardNormals } from '@/domain/plan/geometry/outlines';
import { getLength } from '@/domain/plan/geometry/segments';
import { listGaps, type Span } from '@/domain/plan/geometry/spans';
import { formatWallName } from '@/domain/plan/labels';
import type { Opening, Plan } from '@/domain/plan/schema';
import type { Refusal } from './planEdit';
import { changeSpan, findFreeOffset, getOpeningSpan, listSiblingSpans } from './wallSpans';

const DEFAULT_WIDTHS_M: Record<Opening['type'], number> = { door: 0.8, window: 1.2, opening: 0.9 };
const MIN_NEW_WIDTH_M = 0.3;

export function updateOpening(plan: Plan, openingIndex: number, changes: Partial<Opening>): Plan {
  return {
    ...plan,
    openings: plan.openings.map((opening, index) =>
      index === openingIndex ? { ...opening, ...changes } : opening,
    ),
  };
}

/** Adds an opening as near to `centerOffset` as is free. It is narrowed if no gap takes the default width. */
export function addOpening(
  plan: Plan,
  wallIndex: number,
  type: Opening['type'],
  centerOffset: number,
): Plan | Refusal {
  const wallLength = getLength(plan.walls[wallIndex]);
  const siblings = plan.openings
    .filter((opening) => opening.wallIndex === wallIndex)
    .map(getOpeningSpan);
  const maxWidth = Math.max(0, ...listGaps(siblings, wallLength).map(({ length }) => length));
  const width = Math.min(DEFAULT_WIDTHS_M[type], maxWidth);
  const offset = findFreeOffset(
    { offset: centerOffset - width / 2, length: width },
    siblings,
    wallLength,
  );
  if (offset === null || width < MIN_NEW_WIDTH_M) {
    return { refusal: `${formatWallName(wallIndex)} has no space left` };
  }
  return { ...plan, openings: [...plan.openings, { wallIndex, type, offset, width }] };
}

export function setOpeningSpan(plan: Plan, index: number, changes: Partial<Span>): Plan | Refusal {
  const spans = plan.openings.map(getOpeningSpan);
  const wallLength = getLength(plan.walls[spans[index].wallIndex]);
  const span = changeSpan(spans[index], changes, listSiblingSpans(spans, index), wallLength);
  return 'refusal' in span
    ? span
    : updateOpening(plan, index, { offset: span.offset, width: span.length });
}

export function flipDoor(plan: Plan, index: number): Plan {
  const { walls } = plan;
  const { wallIndex, swing } = plan.openings[index];
  const inwardNormal = listInwardNormals(walls, findOutlines(walls))[wallIndex];
  return updateOpening(plan, index, {
    swing: getNextSwing(swing ?? getInwardSwing(walls[wallIndex], inwardNormal)),
  });
}
