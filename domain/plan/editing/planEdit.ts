import type { Span } from '@/domain/plan/geometry/spans';
import type { Marker, Opening, Plan } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';

/** A part of a plan. The `index` of a corner refers to the result of `listEndpoints`. */
export interface PlanElement {
  kind: 'corner' | 'wall' | 'opening' | 'dampSegment' | 'marker';
  index: number;
}

/** A chimney breast projects into the room from `span` of a wall, and a bay out of it. */
export interface Projection {
  type: 'chimneyBreast' | 'bay';
  span: Span;
  depthM: number;
}

/** One change to a plan, as plain data that can pass between threads. */
export type PlanEdit =
  | { kind: 'replacePlan'; plan: Plan }
  | { kind: 'addWall'; start: Point; end: Point }
  | { kind: 'moveCorner'; index: number; position: Point }
  /** A positive `distanceM` moves the wall to its right. */
  | { kind: 'moveWall'; index: number; distanceM: number }
  | { kind: 'setWallLength'; index: number; lengthM: number }
  | { kind: 'splitWall'; index: number }
  | { kind: 'addProjection'; index: number; projection: Projection }
  | { kind: 'removeWall'; index: number }
  | { kind: 'addOpening'; wallIndex: number; type: Opening['type']; centerOffset: number }
  | { kind: 'setOpeningSpan'; index: number; changes: Partial<Span> }
  | { kind: 'setOpeningType'; index: number; type: Opening['type'] }
  | { kind: 'flipDoor'; index: number }
  | { kind: 'removeOpening'; index: number }
  | { kind: 'addDampSegment'; wallIndex: number; span: Span }
  | { kind: 'setDampSpan'; index: number; changes: Partial<Span> }
  | { kind: 'removeDampSegment'; index: number }
  /** Replaces any marker that has one of `readingIds`. */
  | { kind: 'addMarker'; markerKind: Marker['kind']; position: Point; readingIds: string[] }
  | { kind: 'moveMarker'; index: number; position: Point }
  | { kind: 'removeMarker'; index: number };

/** The reason, in the user's words, why an edit was not made. */
export interface Refusal {
  refusal: string;
}
