import { round } from 'es-toolkit';
import type { Point } from '@/domain/primitives';

/** A tap or a brush of the hand leaves a mark smaller than this, in pad coordinates. */
const MIN_SIGNATURE_EXTENT = 12;

export interface StrokeBounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the bounding box of `strokes`, which is empty when they have no points. */
export function measureStrokes(strokes: Point[][]): StrokeBounds {
  const points = strokes.flat();
  if (points.length === 0) return { left: 0, top: 0, width: 0, height: 0 };
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

export function isSignatureEmpty(strokes: Point[][]): boolean {
  const { width, height } = measureStrokes(strokes);
  return Math.max(width, height) < MIN_SIGNATURE_EXTENT;
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}

/** Each sampled point is the control point of a curve that ends halfway to the next one. */
function buildStrokePathData(points: Point[]): string {
  const curves = points.map((point, index) => {
    const nextPoint = points[index + 1] ?? point;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}`;
}

/** Returns SVG path data. With round caps, a stroke of one point draws a dot. */
export function buildSignaturePathData(strokes: Point[][]): string {
  return strokes
    .filter((points) => points.length > 0)
    .map(buildStrokePathData)
    .join('');
}
