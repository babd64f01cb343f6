'worklet';

import type { Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import { getCenter, getSegmentBounds } from './bounds';
import { getSignedArea, isPointInside, listEdges, type Polygon } from './polygons';
import {
  getLength,
  getMidpoint,
  getRightNormal,
  getSignedDistance,
  isPointOnSegment,
  JOINT_TOLERANCE_M,
  type Segment,
} from './segments';
import { ORIGIN, translatePoint } from './vectors';
import { listFaces } from './wallGraph';

const MIN_OUTLINE_AREA_M2 = 0.001;

export function sumLengths(segments: Segment[]): number {
  return segments.reduce((sum, segment) => sum + getLength(segment), 0);
}

/** Returns the outermost closed loops of `walls`, or none when the plan is open. */
export function findOutlines(walls: Wall[]): Polygon[] {
  const loops = listFaces(walls).filter((face) => getSignedArea(face) > MIN_OUTLINE_AREA_M2);
  const outlines = loops.filter(
    (loop) => !loops.some((otherLoop) => otherLoop !== loop && isPointInside([otherLoop], loop[0])),
  );
  const edges = outlines.flatMap(listEdges);
  const outsideWalls = walls.filter((wall) => {
    const midpoint = getMidpoint(wall);
    return (
      !edges.some((edge) => isPointOnSegment(edge, midpoint)) && !isPointInside(outlines, midpoint)
    );
  });
  // A closed cupboard in an open room must not be reported as the room's floor.
  return sumLengths(outsideWalls) < sumLengths(edges) / 2 ? outlines : [];
}

/** Returns, for each wall, the unit normal that points into the room. */
export function listInwardNormals(walls: Wall[], outlines: Polygon[]): Point[] {
  const center = getCenter(getSegmentBounds(walls));
  return walls.map((wall) => {
    const normal = getRightNormal(wall);
    const isInsideAt = (distance: number): boolean =>
      isPointInside(outlines, translatePoint(getMidpoint(wall), normal, distance));
    const isRightInside = isInsideAt(2 * JOINT_TOLERANCE_M);
    const isOnOutline = isRightInside !== isInsideAt(-2 * JOINT_TOLERANCE_M);
    const isRightInward = isOnOutline
      ? isRightInside
      : getSignedDistance(wall, center) > -JOINT_TOLERANCE_M;
    return translatePoint(ORIGIN, normal, isRightInward ? 1 : -1);
  });
}
