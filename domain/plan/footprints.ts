import { sumBy } from 'es-toolkit';
import type { Point } from '@/domain/primitives';
import {
  type Bounds,
  doBoundsOverlap,
  getBounds,
  getSegmentBounds,
  getSize,
  listCorners,
  translateBounds,
} from './geometry/bounds';
import { findOutlines } from './geometry/outlines';
import {
  doPolygonsOverlap,
  getSignedArea,
  listEdges,
  OVERLAP_TOLERANCE_M,
  type Polygon,
} from './geometry/polygons';
import { JOINT_TOLERANCE_M } from './geometry/segments';
import { findCoincidentSpan } from './geometry/spans';
import { placePoint } from './geometry/transforms';
import { roundMetres, translatePoint } from './geometry/vectors';
import type { Placement, Plan } from './schema';

/** Gives a plan of one straight wall an area to occupy. */
const MIN_OPEN_PLAN_EXTENT_M = 0.5;

/** The part of a storey that a room occupies. */
export interface Footprint {
  polygons: Polygon[];
  bounds: Bounds;
  /** True when the polygons fill `bounds`. */
  isRectangular: boolean;
}

function createFootprint(polygons: Polygon[]): Footprint {
  const bounds = getBounds(polygons.flat());
  const { width, height } = getSize(bounds);
  return {
    polygons,
    bounds,
    isRectangular: roundMetres(width * height - sumBy(polygons, getSignedArea)) === 0,
  };
}

function getOpenPlanPolygon({ walls }: Plan): Polygon {
  const { left, top, right, bottom } = getSegmentBounds(walls);
  return listCorners({
    left,
    top,
    right: Math.max(right, left + MIN_OPEN_PLAN_EXTENT_M),
    bottom: Math.max(bottom, top + MIN_OPEN_PLAN_EXTENT_M),
  });
}

/** A closed plan occupies its outline, and an open one its bounding rectangle. */
export function getFootprint(plan: Plan, placement: Placement): Footprint {
  const outlines = findOutlines(plan.walls);
  const polygons = outlines.length > 0 ? outlines : [getOpenPlanPolygon(plan)];
  return createFootprint(
    polygons.map((polygon) => polygon.map((point) => placePoint(point, placement))),
  );
}

export function translateFootprint({ polygons }: Footprint, translation: Point): Footprint {
  return createFootprint(
    polygons.map((polygon) => polygon.map((point) => translatePoint(point, translation))),
  );
}

/** Returns true when `footprint`, moved by `translation`, overlaps none of `obstacles`. */
export function isTranslationFree(
  footprint: Footprint,
  translation: Point,
  obstacles: Footprint[],
): boolean {
  const bounds = translateBounds(footprint.bounds, translation);
  return !obstacles.some((obstacle) => {
    if (!doBoundsOverlap(bounds, obstacle.bounds, -OVERLAP_TOLERANCE_M)) return false;
    if (footprint.isRectangular && obstacle.isRectangular) return true;
    return translateFootprint(footprint, translation).polygons.some((polygon) =>
      obstacle.polygons.some((other) => doPolygonsOverlap(polygon, other)),
    );
  });
}

export function calculateSharedWallLength(first: Footprint, second: Footprint): number {
  if (!doBoundsOverlap(first.bounds, second.bounds, JOINT_TOLERANCE_M)) return 0;
  const secondEdges = second.polygons.flatMap(listEdges);
  return sumBy(first.polygons.flatMap(listEdges), (edge) =>
    sumBy(secondEdges, (other) => findCoincidentSpan(edge, other, JOINT_TOLERANCE_M)?.length ?? 0),
  );
}
