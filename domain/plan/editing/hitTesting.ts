'worklet';

import { getDampDepthPx } from '@/domain/plan/drawing/layers';
import type { RoomScene } from '@/domain/plan/drawing/scene';
import {
  getDistanceToSegment,
  listEndpoints,
  mapEndpoints,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { findNearestIndex, getDistance, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import type { PlanElement } from './planEdit';

export const TOUCH_RADIUS_PX = 24;

/** Subtracted from an element's distance, so that a small element wins over the wall beneath it. */
const PRIORITY_PX: Record<PlanElement['kind'], number> = {
  marker: 12,
  corner: 16,
  opening: 4,
  wall: 1,
  dampSegment: 0,
};

/** Returns the line through the middle of the hatching of a damp segment. */
export function getDampCenterLine(
  { dampSegments }: RoomScene,
  index: number,
  scale: number,
): Segment {
  const { segment, inwardNormal } = dampSegments[index];
  return mapEndpoints(segment, (point) =>
    translatePoint(point, inwardNormal, (0.58 * getDampDepthPx(scale)) / scale),
  );
}

/** Returns the index of the nearest wall within `maxDistanceM` of `point`, or -1. */
export function findWallAt(walls: Wall[], point: Point, maxDistanceM: number): number {
  return findNearestIndex(
    walls.map((wall) => getDistanceToSegment(wall, point)),
    maxDistanceM,
  );
}

/** Returns the element that a touch hits at `point`. `scale` is in pixels per metre. */
export function findElementAt(scene: RoomScene, point: Point, scale: number): PlanElement | null {
  const elements: PlanElement[] = [];
  const scores: number[] = [];
  const addNearest = (kind: PlanElement['kind'], distances: number[]): void => {
    const index = findNearestIndex(distances, TOUCH_RADIUS_PX / scale);
    if (index < 0) return;
    elements.push({ kind, index });
    scores.push(distances[index] * scale - PRIORITY_PX[kind]);
  };
  addNearest(
    'marker',
    scene.markers.map((marker) => getDistance(marker, point)),
  );
  addNearest(
    'corner',
    listEndpoints(scene.walls).map((corner) => getDistance(corner, point)),
  );
  addNearest(
    'opening',
    scene.openings.map(({ segment }) => getDistanceToSegment(segment, point)),
  );
  addNearest(
    'wall',
    scene.walls.map((wall) => getDistanceToSegment(wall, point)),
  );
  addNearest(
    'dampSegment',
    scene.dampSegments.map((_segment, index) =>
      getDistanceToSegment(getDampCenterLine(scene, index, scale), point),
    ),
  );
  return elements[findNearestIndex(scores, Infinity)] ?? null;
}
