'worklet';

import type { Size } from '@/domain/plan/geometry/bounds';
import { formatPoint } from './pathData';
import type { Viewport } from './viewport';

const STEPS_M = [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 25];
const MIN_SPACING_PX = 20;
const DOT_LENGTH_PX = 0.1;

/** Returns a grid that covers `size`, as very short lines that a round cap turns into dots. */
export function traceGrid({ x, y, scale }: Viewport, { width, height }: Size): string {
  const stepM = STEPS_M.find((step) => step * scale >= MIN_SPACING_PX);
  if (stepM === undefined) return '';
  const spacing = stepM * scale;
  const row = `h${DOT_LENGTH_PX}m${(spacing - DOT_LENGTH_PX).toFixed(2)} 0`.repeat(
    Math.ceil(width / spacing) + 1,
  );
  let pathData = '';
  for (let rowY = y % spacing; rowY < height; rowY += spacing) {
    pathData += `M${formatPoint({ x: x % spacing, y: rowY })}${row}`;
  }
  return pathData;
}
