'worklet';

import { type Bounds, getCenter, getSize } from '@/domain/plan/geometry/bounds';
import { mapEndpoints, type Segment } from '@/domain/plan/geometry/segments';
import { clampNumber, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';

/** Maps metres to pixels. `x` and `y` locate the plan's origin, and `scale` is in pixels per metre. */
export type Viewport = { x: number; y: number; scale: number };

const MIN_ZOOM_SCALE = 1;
const MAX_ZOOM_SCALE = 500;
const MAX_FIT_SCALE = 180;
const FULL_SIZE_LABEL_SCALE = 50;

/** Returns the factor by which the labels of a canvas shrink as it zooms out. */
export function getLabelScale({ scale }: Viewport): number {
  return clampNumber(scale / FULL_SIZE_LABEL_SCALE, 0.78, 1);
}

export function projectPoint(point: Point, viewport: Viewport): Point {
  return translatePoint(viewport, point, viewport.scale);
}

export function unprojectPoint(pointPx: Point, { x, y, scale }: Viewport): Point {
  return { x: (pointPx.x - x) / scale, y: (pointPx.y - y) / scale };
}

export function projectSegment(segment: Segment, viewport: Viewport): Segment {
  return mapEndpoints(segment, (point) => projectPoint(point, viewport));
}

/** Returns the viewport of `scale` that shows `point` at `pointPx`. */
function alignViewport(point: Point, pointPx: Point, scale: number): Viewport {
  return { ...translatePoint(pointPx, point, -scale), scale };
}

/** Centres `bounds` in `framePx`, as large as it fits. */
export function fitViewport(bounds: Bounds, framePx: Bounds): Viewport {
  const size = getSize(bounds);
  const frameSize = getSize(framePx);
  const scale = Math.min(
    Math.max(frameSize.width, 1) / size.width,
    Math.max(frameSize.height, 1) / size.height,
    MAX_FIT_SCALE,
  );
  return alignViewport(getCenter(bounds), getCenter(framePx), scale);
}

/** Multiplies the scale by `factor`. The point of the plan under `focusPx` stays there. */
export function zoomViewport(viewport: Viewport, focusPx: Point, factor: number): Viewport {
  const scale = clampNumber(viewport.scale * factor, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE);
  return alignViewport(unprojectPoint(focusPx, viewport), focusPx, scale);
}

/** Returns the viewport nearest to `viewport` that shows all of `bounds` inside `framePx`. */
export function revealBounds(viewport: Viewport, bounds: Bounds, framePx: Bounds): Viewport {
  const fittedViewport = fitViewport(bounds, framePx);
  const { scale } = viewport;
  if (fittedViewport.scale < scale) return fittedViewport;
  return {
    scale,
    x: clampNumber(
      viewport.x,
      framePx.left - bounds.left * scale,
      framePx.right - bounds.right * scale,
    ),
    y: clampNumber(
      viewport.y,
      framePx.top - bounds.top * scale,
      framePx.bottom - bounds.bottom * scale,
    ),
  };
}
