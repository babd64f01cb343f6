import type { Point } from '@/domain/primitives';
import type { SignatureRole } from '@/domain/signatures/schema';
import { range } from 'es-toolkit';

const POINTS_PER_LOOP = 20;

/** Returns slanted cursive loops of the given heights, and an underline. */
function buildStrokes(loopHeights: number[]): Point[][] {
  const loops = range(loopHeights.length * POINTS_PER_LOOP).map((index) => {
    const position = index / POINTS_PER_LOOP;
    const loopHeight = loopHeights[Math.floor(position)];
    const rise = (loopHeight * (1 - Math.cos(2 * Math.PI * position))) / 2;
    const sway = Math.abs(loopHeight) * 0.2 * Math.sin(2 * Math.PI * position);
    return { x: 12 + position * 26 + sway + rise * 0.35, y: 84 - rise - position * 1.5 };
  });
  const underline = range(12).map((index) => ({
    x: 30 + index * 22,
    y: 104 - Math.sqrt(index) * 5,
  }));
  return [loops, underline];
}

export const SIGNATURE_STROKES: Record<SignatureRole, Point[][]> = {
  engineer: buildStrokes([72, 16, 20, 18, -26, 54, 18, 8, 3]),
  customer: buildStrokes([60, -28, 66, 14, 22, 12, 46, 16, 20, 4]),
};
