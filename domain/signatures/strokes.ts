import { round } from 'es-toolkit';
import { getBounds, getSize, type Bounds, type Size } from '@/domain/plan/geometry/bounds';
import type { Point } from '@/domain/primitives';

/** An accidental touch draws a stroke smaller than this, in pad coordinates. */
const MIN_SIGNATURE_EXTENT_PT = 12;

/** Returns the bounding box of `strokes`, which is empty when they have no points. */
export function measureStrokes(strokes: Point[][]): Bounds & Size {
  const bounds = getBounds(strokes.flat());
  return { ...bounds, ...getSize(bounds) };
}

export function isSignatureEmpty(strokes: Point[][]): boolean {
  const { width, height } = measureStrokes(strokes);
  return Math.max(width, height) < MIN_SIGNATURE_EXTENT_PT;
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
