import { clamp, round } from 'es-toolkit';
import type { Point } from '@/domain/primitives';
import type { Annotation } from './schema';

// All three are fractions of the photo's size.
const MIN_DRAG_LENGTH_RATIO = 0.04;
const DEFAULT_CIRCLE_RADIUS_RATIO = 0.1;
const DEFAULT_ARROW_OFFSET_RATIO = 0.17;

function clampToPhoto({ x, y }: Point): Point {
  return { x: round(clamp(x, 0, 1), 4), y: round(clamp(y, 0, 1), 4) };
}

/** Returns a circle around `point`, or an arrow to it from the side of the photo's centre. */
export function createAnnotationAt(shape: Annotation['shape'], point: Point): Annotation {
  const { x, y } = point;
  if (shape === 'circle') {
    return {
      shape,
      start: { x: x - DEFAULT_CIRCLE_RADIUS_RATIO, y },
      end: { x: x + DEFAULT_CIRCLE_RADIUS_RATIO, y },
    };
  }
  const moveInwards = (value: number): number =>
    value + (value < 0.5 ? DEFAULT_ARROW_OFFSET_RATIO : -DEFAULT_ARROW_OFFSET_RATIO);
  return { shape, start: clampToPhoto({ x: moveInwards(x), y: moveInwards(y) }), end: point };
}

/** Returns null for a drag that is short enough to be a tap. */
export function createDraggedAnnotation(
  shape: Annotation['shape'],
  dragStart: Point,
  dragEnd: Point,
): Annotation | null {
  const start = clampToPhoto(dragStart);
  const end = clampToPhoto(dragEnd);
  return Math.hypot(end.x - start.x, end.y - start.y) < MIN_DRAG_LENGTH_RATIO
    ? null
    : { shape, start, end };
}
