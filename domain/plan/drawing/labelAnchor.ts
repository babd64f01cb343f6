import { maxBy, range } from 'es-toolkit';
import {
  type Bounds,
  getCenter,
  getSegmentBounds,
  getSize,
  type Size,
} from '@/domain/plan/geometry/bounds';
import { isPointInside } from '@/domain/plan/geometry/polygons';
import { getDistanceToSegment } from '@/domain/plan/geometry/segments';
import { getDistance, sortByCost } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import type { RoomScene } from './scene';

const GRID_DIVISION_COUNT = 16;

/** How much distance from the room's centre counts against a point's distance from the walls. */
const CENTERING_WEIGHT = 0.1;

function listGridPoints(bounds: Bounds): Point[] {
  const { width, height } = getSize(bounds);
  const fractions = range(1, GRID_DIVISION_COUNT).map((index) => index / GRID_DIVISION_COUNT);
  return fractions.flatMap((row) =>
    fractions.map((column) => ({ x: bounds.left + column * width, y: bounds.top + row * height })),
  );
}

/** Returns at least one point at which to centre the room's name, the most open position first. */
export function listLabelAnchors({ walls, outlines }: RoomScene): Point[] {
  const bounds = getSegmentBounds(walls);
  const center = getCenter(bounds);
  const points = listGridPoints(bounds).filter(
    (point) => outlines.length === 0 || isPointInside(outlines, point),
  );
  const getScore = (point: Point): number =>
    Math.min(...walls.map((wall) => getDistanceToSegment(wall, point))) -
    CENTERING_WEIGHT * getDistance(center, point);
  const bestPoint = outlines.length > 0 ? maxBy(points, getScore) : center;
  return bestPoint ? sortByCost(points, (point) => getDistance(bestPoint, point)) : [center];
}

/** Returns an anchor that is clear of the markers if there is one, and the size of the room. */
export function findLabelArea(scene: RoomScene): { center: Point; size: Size } {
  const size = getSize(getSegmentBounds(scene.walls));
  const anchors = listLabelAnchors(scene);
  const isClear = ({ x, y }: Point): boolean =>
    scene.markers.every(
      (marker) =>
        Math.abs(marker.x - x) > size.width / 4 || Math.abs(marker.y - y) > size.height / 7,
    );
  return { center: anchors.slice(0, anchors.length / 4).find(isClear) ?? anchors[0], size };
}
