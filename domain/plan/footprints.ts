import { sumBy } from 'es-toolkit';
import type { Point } from '@/domain/primitives';
import {
  type Bounds,
  doBoundsOverlap,
  getBounds,
  getSegmentBounds,
  listCorners,
} from './geometry/bounds';
import { findOutlines } from './geometry/outlines';
import {
  doPolygonsOverlap,
  listEdges,
  OVERLAP_TOLERANCE_M,
  type Polygon,
} from './geometry/polygons';
import { JOINT_TOLERANCE_M } from './geometry/segments';
import { findCoincidentSpan } from './geometry/spans';
import { placePoint } from './geometry/transforms';
import { translatePoint } from './geometry/vectors';
import type { Placement, Plan } from './schema';

/** Gives a plan of one straight wall an area to occupy. */
const MIN_OPEN_PLAN_EXTENT_M = 0.5;

/** The part of a storey that a room occupies. */
export interface Footprint {
  polygons: Polygon[];
  bounds: Bounds;
}

function createFootprint(polygons: Polygon[]): Footprint {
  return { polygons, bounds: getBounds(polygons.flat()) };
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

export function doFootprintsOverlap(first: Footprint, second: Footprint): boolean {
  return (
    doBoundsOverlap(first.bounds, second.bounds, -OVERLAP_TOLERANCE_M) &&
    first.polygons.some((polygon) =>
      second.polygons.some((other) => doPolygonsOverlap(polygon, other)),
    )
  );
}

export function calculateSharedWallLength(first: Footprint, second: Footprint): number {
  if (!doBoundsOverlap(first.bounds, second.bounds, JOINT_TOLERANCE_M)) return 0;
  const secondEdges = second.polygons.flatMap(listEdges);
  return sumBy(first.polygons.flatMap(listEdges), (edge) =>
    sumBy(secondEdges, (other) => findCoincidentSpan(edge, other, JOINT_TOLERANCE_M)?.length ?? 0),
  );
}
