'worklet';

import { getSignedArea, type Polygon } from '@/domain/plan/geometry/polygons';
import {
  getEnd,
  getLength,
  getRightNormal,
  getStart,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { clampNumber, rotatePoint, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import { formatPoint, traceHatch, tracePolygon, tracePolyline, traceSegment } from './pathData';
import type { PathPrimitive } from './primitives';
import type { Scene, SceneOpening } from './scene';
import { projectPoint, projectSegment, type Viewport } from './viewport';

export type LayerName =
  'floor' | 'dampFill' | 'dampHatch' | 'walls' | 'thresholds' | 'windows' | 'doors';

/** In paint order. Each layer is one path, so the editor animates a fixed number of views. */
export const LAYER_COLORS: Record<LayerName, Pick<PathPrimitive, 'fill' | 'stroke'>> = {
  floor: { fill: 'surface' },
  dampFill: { fill: 'errorContainer' },
  dampHatch: { stroke: 'error' },
  thresholds: { stroke: 'border' },
  walls: { stroke: 'text' },
  windows: { fill: 'surface', stroke: 'text' },
  doors: { stroke: 'textSecondary' },
};

export interface LayerPath {
  pathData: string;
  strokeWidth: number;
}

const DAMP_MARKER_VERTEX_COUNT = 24;

export function getWallWidthPx(scale: number): number {
  return clampNumber(0.12 * scale, 2.5, 7);
}

export function getDampDepthPx(scale: number): number {
  return getWallWidthPx(scale) / 2 + clampNumber(0.25 * scale, 6, 20);
}

/** Returns the rectangle beside `segment` between two distances along `normal`. */
function createBand(
  segment: Segment,
  normal: Point,
  nearDistance: number,
  farDistance: number,
): Polygon {
  return [
    translatePoint(getStart(segment), normal, nearDistance),
    translatePoint(getEnd(segment), normal, nearDistance),
    translatePoint(getEnd(segment), normal, farDistance),
    translatePoint(getStart(segment), normal, farDistance),
  ];
}

/** Returns the hinge of a door, and the free edge of its leaf when closed and when open. */
export function getDoorPoints({ segment, swing }: SceneOpening): {
  hinge: Point;
  closedEdge: Point;
  openEdge: Point;
} {
  const hinge = swing.hinge === 'start' ? getStart(segment) : getEnd(segment);
  const leafLength = getLength(segment) * (swing.side === 'right' ? 1 : -1);
  return {
    hinge,
    closedEdge: swing.hinge === 'start' ? getEnd(segment) : getStart(segment),
    openEdge: translatePoint(hinge, getRightNormal(segment), leafLength),
  };
}

function traceDoor(door: SceneOpening): string {
  const { hinge, closedEdge, openEdge } = getDoorPoints(door);
  const radius = getLength(door.segment).toFixed(2);
  const sweepFlag = (door.swing.hinge === 'start') === (door.swing.side === 'right') ? 0 : 1;
  return `${tracePolyline([hinge, openEdge])}A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(closedEdge)}`;
}

function traceWindow(segment: Segment, wallWidth: number): string {
  const frame = createBand(segment, getRightNormal(segment), -wallWidth / 2, wallWidth / 2);
  return tracePolygon(frame) + traceSegment(segment);
}

/** Returns the hatched areas of `scene` in pixels. All run clockwise, so overlaps stay filled. */
export function listDampPolygons(
  { dampSegments, dampJoints, markers }: Scene,
  viewport: Viewport,
): Polygon[] {
  const depth = getDampDepthPx(viewport.scale);
  const bands = dampSegments.map(({ segment, inwardNormal }) =>
    createBand(projectSegment(segment, viewport), inwardNormal, 0, depth),
  );
  const wedges = dampJoints.map(({ corner, normals }) => {
    const cornerPx = projectPoint(corner, viewport);
    return [cornerPx, ...normals.map((normal) => translatePoint(cornerPx, normal, depth))];
  });
  const discs = markers
    .filter(({ kind }) => kind === 'damp')
    .map((marker) =>
      Array.from({ length: DAMP_MARKER_VERTEX_COUNT }, (_value, index) =>
        translatePoint(
          projectPoint(marker, viewport),
          rotatePoint({ x: depth, y: 0 }, (360 * index) / DAMP_MARKER_VERTEX_COUNT),
        ),
      ),
    );
  return [...bands, ...wedges, ...discs].map((polygon) =>
    getSignedArea(polygon) < 0 ? polygon.reverse() : polygon,
  );
}

export function traceLayers(scene: Scene, viewport: Viewport): Record<LayerName, LayerPath> {
  const wallWidth = getWallWidthPx(viewport.scale);
  const dampPolygons = listDampPolygons(scene, viewport);
  const projectPoints = (points: Point[]): Point[] =>
    points.map((point) => projectPoint(point, viewport));
  const listOpenings = (type: SceneOpening['type']): SceneOpening[] =>
    scene.openings
      .filter((opening) => opening.type === type)
      .map((opening) => ({ ...opening, segment: projectSegment(opening.segment, viewport) }));
  const createLayer = (paths: string[], strokeWidth: number): LayerPath => ({
    pathData: paths.join(''),
    strokeWidth,
  });

  return {
    floor: createLayer(scene.outlines.map(projectPoints).map(tracePolygon), 0),
    dampFill: createLayer(dampPolygons.map(tracePolygon), 0),
    dampHatch: createLayer(
      dampPolygons.map((polygon) => traceHatch(polygon, viewport)),
      1.1,
    ),
    thresholds: createLayer(
      listOpenings('opening').map(({ segment }) => traceSegment(segment)),
      wallWidth / 2,
    ),
    walls: createLayer(scene.wallPolylines.map(projectPoints).map(tracePolyline), wallWidth),
    windows: createLayer(
      listOpenings('window').map(({ segment }) => traceWindow(segment, wallWidth)),
      wallWidth / 7,
    ),
    doors: createLayer(listOpenings('door').map(traceDoor), 1),
  };
}
