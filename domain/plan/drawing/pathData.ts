'worklet';

import type { Bounds } from '@/domain/plan/geometry/bounds';
import { listEdges, type Polygon } from '@/domain/plan/geometry/polygons';
import { listEndpoints, type Segment } from '@/domain/plan/geometry/segments';
import type { Point } from '@/domain/primitives';
import { projectSegment, type Viewport } from './viewport';

const HATCH_SPACING_PX = 7;

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function tracePolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(polygon: Polygon): string {
  return `${tracePolyline(polygon)}Z`;
}

export function traceSegment(segment: Segment): string {
  return tracePolyline(listEndpoints([segment]));
}

export function traceProjectedSegments(segments: Segment[], viewport: Viewport): string {
  return segments.map((segment) => traceSegment(projectSegment(segment, viewport))).join('');
}

export function traceCircle({ x, y }: Point, radius: number): string {
  const left = formatPoint({ x: x - radius, y });
  const arc = `A${radius} ${radius} 0 0 1 `;
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}Z`;
}

export function traceRoundedRectangle(
  { left, top, right, bottom }: Bounds,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1 `;
  return [
    `M${formatPoint({ x: right - radius, y: top })}${arc}${radius} ${radius}`,
    `L${formatPoint({ x: right, y: bottom - radius })}${arc}${-radius} ${radius}`,
    `L${formatPoint({ x: left + radius, y: bottom })}${arc}${-radius} ${-radius}`,
    `L${formatPoint({ x: left, y: top + radius })}${arc}${radius} ${-radius}Z`,
  ].join('');
}

/**
 * Returns the diagonal lines that fill a convex `polygon`. They are spaced from `origin`, so they
 * continue across adjoining polygons. An SVG pattern is not used because printing rasterises it.
 */
export function traceHatch(polygon: Polygon, origin: Point): string {
  const getLineIndex = (x: number, y: number): number =>
    (x + y - origin.x - origin.y) / HATCH_SPACING_PX;
  const lineIndices = polygon.map(({ x, y }) => getLineIndex(x, y));
  const maxLineIndex = Math.max(...lineIndices);
  const edges = listEdges(polygon);
  let pathData = '';
  for (let index = Math.ceil(Math.min(...lineIndices)); index < maxLineIndex; index++) {
    const crossings = edges.flatMap(({ x1, y1, x2, y2 }) => {
      const startIndex = getLineIndex(x1, y1);
      const endIndex = getLineIndex(x2, y2);
      if (startIndex > index === endIndex > index) return [];
      const fraction = (index - startIndex) / (endIndex - startIndex);
      return [{ x: x1 + (x2 - x1) * fraction, y: y1 + (y2 - y1) * fraction }];
    });
    if (crossings.length === 2) pathData += tracePolyline(crossings);
  }
  return pathData;
}
