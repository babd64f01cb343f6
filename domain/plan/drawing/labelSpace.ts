import { range } from 'es-toolkit';
import {
  type Bounds,
  createBounds,
  doBoundsOverlap,
  type Size,
} from '@/domain/plan/geometry/bounds';
import {
  getDistance,
  getVector,
  ORIGIN,
  rotatePoint,
  translatePoint,
} from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import { traceCircle, tracePolyline } from './pathData';
import type { Primitive } from './primitives';

const LABEL_SPACING_PX = 1;

/** Offsets in rings of increasing radius. */
const SEARCH_OFFSETS = [
  ORIGIN,
  ...range(5, 160, 5).flatMap((radius) =>
    range(0, 360, 30).map((angleDeg) => rotatePoint({ x: radius, y: 0 }, angleDeg)),
  ),
];

/** The area of a drawing that labels may use, and the parts of it that earlier labels have taken. */
export interface LabelSpace {
  size: Size;
  occupiedBounds: Bounds[];
}

export function isSpaceFree({ size, occupiedBounds }: LabelSpace, bounds: Bounds): boolean {
  return (
    bounds.left >= 0 &&
    bounds.top >= 0 &&
    bounds.right <= size.width &&
    bounds.bottom <= size.height &&
    !occupiedBounds.some((occupied) => doBoundsOverlap(occupied, bounds, LABEL_SPACING_PX))
  );
}

/**
 * Occupies the free rectangle of `size` nearest to `anchor`, and returns its centre. The rectangle
 * meets the first of `conditions` that any can.
 */
export function reserveNearestSpace(
  space: LabelSpace,
  anchor: Point,
  size: Size,
  conditions: ((bounds: Bounds) => boolean)[] = [() => true],
): Point {
  let offset: Point | undefined;
  for (const isAllowed of conditions) {
    offset ??= SEARCH_OFFSETS.find((candidate) => {
      const bounds = createBounds(translatePoint(anchor, candidate), size);
      return isSpaceFree(space, bounds) && isAllowed(bounds);
    });
  }
  const center = translatePoint(anchor, offset ?? ORIGIN);
  space.occupiedBounds.push(createBounds(center, size));
  return center;
}

/** Draws a line from `anchor` to a label of `radius` at `center`, unless the label covers `anchor`. */
export function drawLeaderLine(anchor: Point, center: Point, radius: number): Primitive[] {
  const distance = getDistance(anchor, center);
  if (distance <= radius) return [];
  const end = translatePoint(anchor, getVector(anchor, center), 1 - radius / distance);
  return [
    {
      kind: 'path',
      pathData: tracePolyline([anchor, end]),
      stroke: 'textSecondary',
      strokeWidth: 0.75,
    },
    { kind: 'path', pathData: traceCircle(anchor, 1.5), fill: 'textSecondary' },
  ];
}
