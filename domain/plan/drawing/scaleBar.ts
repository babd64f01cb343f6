'worklet';

import type { Point } from '@/domain/primitives';
import { tracePolyline } from './pathData';

const LENGTHS_M = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];
const MIN_LENGTH_M = 0.1;
const TICK_HEIGHT_PX = 5;
const MAX_SCALE_BAR_WIDTH_PX = 96;

/** Returns the longest round length that fits the bar at `scale` pixels per metre. */
export function getScaleBar(scale: number): { label: string; widthPx: number } {
  const lengthM =
    LENGTHS_M.find((length) => length * scale <= MAX_SCALE_BAR_WIDTH_PX) ?? MIN_LENGTH_M;
  return { label: `${lengthM} m`, widthPx: lengthM * scale };
}

/** The point is the bottom left corner of the bar. */
export function traceScaleBar({ x, y }: Point, widthPx: number): string {
  const outline = tracePolyline([
    { x, y: y - TICK_HEIGHT_PX },
    { x, y },
    { x: x + widthPx, y },
    { x: x + widthPx, y: y - TICK_HEIGHT_PX },
  ]);
  const middleTick = tracePolyline([
    { x: x + widthPx / 2, y },
    { x: x + widthPx / 2, y: y - TICK_HEIGHT_PX / 2 },
  ]);
  return outline + middleTick;
}
