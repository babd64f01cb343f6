import { buildRoomScene } from '@/domain/plan/drawing/scene';
import { isPointInside } from '@/domain/plan/geometry/polygons';
import {
  getLength,
  getMidpoint,
  getOffsetOfPoint,
  isSameJoint,
} from '@/domain/plan/geometry/segments';
import type { Plan } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import { createMode, type EditorMode } from './editorMode';
import { findElementAt, findWallAt, TOUCH_RADIUS_PX } from './hitTesting';
import type { PlanEdit } from './planEdit';
import { snapNewWallPoint, snapPointToGrid, snapToGrid } from './snapping';

/** The depth of the strip outside a wall that holds its length label. */
const LABEL_STRIP_DEPTH_PX = 56;

export type WallItemTool = 'door' | 'window' | 'damp';

export type TapResult =
  | { kind: 'edit'; edit: PlanEdit }
  | { kind: 'setMode'; mode: EditorMode }
  | { kind: 'openMarker'; index: number }
  | { kind: 'editWallLength'; index: number }
  | { kind: 'placeReading'; position: Point };

/** Returns the edit that adds an opening at `point` on a wall, or marks the whole wall as damp. */
export function createWallItemEdit(
  { walls }: Plan,
  tool: WallItemTool,
  wallIndex: number,
  point = getMidpoint(walls[wallIndex]),
): PlanEdit {
  const wall = walls[wallIndex];
  if (tool === 'damp') {
    return { kind: 'addDampSegment', wallIndex, span: { offset: 0, length: getLength(wall) } };
  }
  return {
    kind: 'addOpening',
    wallIndex,
    type: tool,
    centerOffset: snapToGrid(getOffsetOfPoint(wall, point)),
  };
}

export function createDampMarkerEdit(point: Point): PlanEdit {
  return {
    kind: 'addMarker',
    markerKind: 'damp',
    position: snapPointToGrid(point),
    readingIds: [],
  };
}

function resolveWallToolTap(
  { walls }: Plan,
  mode: EditorMode,
  tapPoint: Point,
  scale: number,
): TapResult {
  const { wallStart } = mode;
  const { point } = snapNewWallPoint(tapPoint, wallStart, walls, scale);
  if (wallStart === null) return { kind: 'setMode', mode: { ...mode, wallStart: point } };
  if (isSameJoint(wallStart, point)) return { kind: 'setMode', mode: createMode('wall') };
  return { kind: 'edit', edit: { kind: 'addWall', start: wallStart, end: point } };
}

/** Returns what a tap at `point` does. `scale` is in pixels per metre. */
export function resolveTap(plan: Plan, mode: EditorMode, point: Point, scale: number): TapResult {
  const { tool } = mode;
  if (tool === 'wall') return resolveWallToolTap(plan, mode, point, scale);

  const scene = buildRoomScene(plan);
  const element = findElementAt(scene, point, scale);
  if (tool === 'select' && element === null && !isPointInside(scene.outlines, point)) {
    const index = findWallAt(plan.walls, point, LABEL_STRIP_DEPTH_PX / scale);
    if (index >= 0) return { kind: 'editWallLength', index };
  }

  const markerKind = element?.kind === 'marker' ? plan.markers[element.index].kind : null;
  const selectElement: TapResult = { kind: 'setMode', mode: createMode('select', element) };
  if (tool === 'select' || tool === 'reading') {
    if (element && markerKind === 'reading') return { kind: 'openMarker', index: element.index };
    return tool === 'select'
      ? selectElement
      : { kind: 'placeReading', position: snapPointToGrid(point) };
  }
  if (tool === 'damp' && (markerKind === 'damp' || element?.kind === 'dampSegment')) {
    return selectElement;
  }

  const wallIndex = findWallAt(plan.walls, point, TOUCH_RADIUS_PX / scale);
  if (wallIndex >= 0) {
    return { kind: 'edit', edit: createWallItemEdit(plan, tool, wallIndex, point) };
  }
  return tool === 'damp'
    ? { kind: 'edit', edit: createDampMarkerEdit(point) }
    : { kind: 'setMode', mode };
}
