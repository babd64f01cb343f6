'worklet';

import { findOutlines, listInwardNormals } from '@/domain/plan/geometry/outlines';
import {
  createSegment,
  getEnd,
  getLength,
  getPointAtOffset,
  getStart,
} from '@/domain/plan/geometry/segments';
import { doSpansOverlap, type Span } from '@/domain/plan/geometry/spans';
import { roundMetres, roundPoint, translatePoint } from '@/domain/plan/geometry/vectors';
import { formatLength } from '@/domain/plan/labels';
import type { Plan } from '@/domain/plan/schema';
import { calculateBaySplay, MIN_WALL_LENGTH_M } from '@/domain/plan/shapes';
import type { Projection, Refusal } from './planEdit';
import { reshapeWalls } from './reshapeWalls';
import { splitWallAt } from './wallEdits';
import { getOpeningSpan } from './wallSpans';

/** Returns the reason why a projection cannot take `span` of the wall, or null when it can. */
export function checkProjectionSpan(plan: Plan, wallIndex: number, span: Span): Refusal | null {
  const wallLength = getLength(plan.walls[wallIndex]);
  const maxOffset = roundMetres(wallLength - span.length - MIN_WALL_LENGTH_M);
  if (maxOffset < MIN_WALL_LENGTH_M) {
    const maxWidth = Math.max(0, wallLength - 2 * MIN_WALL_LENGTH_M);
    return { refusal: `This wall takes a width of ${formatLength(maxWidth)} or less` };
  }
  if (span.offset < MIN_WALL_LENGTH_M || span.offset > maxOffset) {
    return {
      refusal: `Start it ${MIN_WALL_LENGTH_M} to ${formatLength(maxOffset)} along the wall`,
    };
  }
  const coversOpening = plan.openings.some(
    (opening) => opening.wallIndex === wallIndex && doSpansOverlap(getOpeningSpan(opening), span),
  );
  return coversOpening ? { refusal: 'A door or window is in the way' } : null;
}

/** Replaces a part of the wall with a face and two sides. Damp on that part moves to the face. */
export function addProjection(
  plan: Plan,
  wallIndex: number,
  { type, span, depthM }: Projection,
): Plan | Refusal {
  const refusal = checkProjectionSpan(plan, wallIndex, span);
  if (refusal) return refusal;

  const faceIndex = plan.walls.length;
  const splitPlan = splitWallAt(splitWallAt(plan, wallIndex, span.offset), faceIndex, span.length);
  const base = splitPlan.walls[faceIndex];
  const inwardNormal = listInwardNormals(plan.walls, findOutlines(plan.walls))[wallIndex];
  const inwardDistanceM = type === 'bay' ? -depthM : depthM;
  const splayM = type === 'bay' ? calculateBaySplay(span.length, depthM) : 0;
  const [faceStart, faceEnd] = [splayM, span.length - splayM].map((offset) =>
    roundPoint(translatePoint(getPointAtOffset(base, offset), inwardNormal, inwardDistanceM)),
  );

  return reshapeWalls(
    splitPlan,
    splitPlan.walls.map((wall, index) =>
      index === faceIndex ? createSegment(faceStart, faceEnd) : wall,
    ),
    [createSegment(getStart(base), faceStart), createSegment(faceEnd, getEnd(base))],
  );
}
