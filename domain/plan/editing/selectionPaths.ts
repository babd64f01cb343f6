'worklet';

import { getWallWidthPx, type LayerPath } from '@/domain/plan/drawing/layers';
import { traceCircle, traceProjectedSegments } from '@/domain/plan/drawing/pathData';
import { cutOpenings, type RoomScene } from '@/domain/plan/drawing/scene';
import { projectPoint, type Viewport } from '@/domain/plan/drawing/viewport';
import { listEndpoints, type Segment } from '@/domain/plan/geometry/segments';
import type { Point } from '@/domain/primitives';
import type { EditorMode } from './editorMode';
import { getDampCenterLine } from './hitTesting';
import type { PlanElement } from './planEdit';

const HALO_RADIUS_PX = 22;
const HANDLE_RADIUS_PX = 9;
const CORNER_RADIUS_PX = 4.5;

export type SelectionPaths = Record<
  'wall' | 'opening' | 'halos' | 'handles' | 'corners',
  LayerPath
>;

interface SelectionShapes {
  wallPieces?: Segment[];
  opening?: Segment;
  handles?: Point[];
  marker?: Point;
}

/** `element` may be missing from `scene`, because the two reach the UI thread separately. */
function getSelectionShapes(
  scene: RoomScene,
  { kind, index }: PlanElement,
  scale: number,
): SelectionShapes {
  switch (kind) {
    case 'corner':
      return { handles: listEndpoints(scene.walls).slice(index, index + 1) };
    case 'wall': {
      const walls = scene.walls.slice(index, index + 1);
      return { wallPieces: cutOpenings(walls, scene.openings), handles: listEndpoints(walls) };
    }
    case 'opening':
      return { opening: scene.openings[index]?.segment };
    case 'dampSegment':
      return index < scene.dampSegments.length
        ? { handles: listEndpoints([getDampCenterLine(scene, index, scale)]) }
        : {};
    case 'marker':
      return { marker: scene.markers[index] };
  }
}

export function traceSelection(
  scene: RoomScene,
  { tool, selection, wallStart }: EditorMode,
  viewport: Viewport,
): SelectionPaths {
  const shapes = selection ? getSelectionShapes(scene, selection, viewport.scale) : {};
  const handles = shapes.handles ?? (wallStart ? [wallStart] : []);
  const traceCircles = (centers: Point[], radius: number): string =>
    centers.map((center) => traceCircle(projectPoint(center, viewport), radius)).join('');
  const corners = tool === 'select' || tool === 'wall' ? listEndpoints(scene.walls) : [];
  return {
    wall: {
      pathData: traceProjectedSegments(shapes.wallPieces ?? [], viewport),
      strokeWidth: getWallWidthPx(viewport.scale) + 1,
    },
    opening: {
      pathData: traceProjectedSegments(shapes.opening ? [shapes.opening] : [], viewport),
      strokeWidth: HALO_RADIUS_PX,
    },
    halos: {
      pathData: traceCircles(shapes.marker ? [shapes.marker] : handles, HALO_RADIUS_PX),
      strokeWidth: 0,
    },
    handles: { pathData: traceCircles(handles, HANDLE_RADIUS_PX), strokeWidth: 3 },
    corners: { pathData: traceCircles(corners, CORNER_RADIUS_PX), strokeWidth: 2 },
  };
}
