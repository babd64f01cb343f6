'worklet';

import type { RoomScene } from '@/domain/plan/drawing/scene';
import { listEndpoints } from '@/domain/plan/geometry/segments';
import { findNearestIndex, getDistance } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import type { EditorMode } from './editorMode';
import { findElementAt, findWallAt, getDampCenterLine, TOUCH_RADIUS_PX } from './hitTesting';
import type { PlanElement } from './planEdit';
import { snapNewWallPoint } from './snapping';

export type DragTarget =
  | PlanElement
  | { kind: 'dampStart' | 'dampEnd'; index: number }
  | { kind: 'newWall'; start: Point }
  | { kind: 'newDampSegment' };

function findSelectTarget(
  scene: RoomScene,
  selection: PlanElement | null,
  point: Point,
  scale: number,
): DragTarget | null {
  if (selection?.kind === 'dampSegment') {
    const handles = listEndpoints([getDampCenterLine(scene, selection.index, scale)]);
    const handleIndex = findNearestIndex(
      handles.map((handle) => getDistance(handle, point)),
      TOUCH_RADIUS_PX / scale,
    );
    if (handleIndex >= 0) {
      return { kind: handleIndex === 0 ? 'dampStart' : 'dampEnd', index: selection.index };
    }
  }
  return findElementAt(scene, point, scale);
}

function findNewWallTarget(
  { walls }: RoomScene,
  wallStart: Point | null,
  point: Point,
  scale: number,
): DragTarget | null {
  if (wallStart && getDistance(wallStart, point) * scale <= TOUCH_RADIUS_PX) {
    return { kind: 'newWall', start: wallStart };
  }
  const isFirstWall = walls.length === 0 && wallStart === null;
  if (!isFirstWall && findWallAt(walls, point, TOUCH_RADIUS_PX / scale) < 0) return null;
  return { kind: 'newWall', start: snapNewWallPoint(point, null, walls, scale).point };
}

/** Returns what a drag from `point` moves or draws, or null when it pans the canvas. */
export function findDragTarget(
  scene: RoomScene,
  mode: EditorMode,
  point: Point,
  scale: number,
): DragTarget | null {
  if (mode.tool === 'select') return findSelectTarget(scene, mode.selection, point, scale);
  if (mode.tool === 'wall') return findNewWallTarget(scene, mode.wallStart, point, scale);
  if (mode.tool === 'damp' && findWallAt(scene.walls, point, TOUCH_RADIUS_PX / scale) >= 0) {
    return { kind: 'newDampSegment' };
  }
  const element = findElementAt(scene, point, scale);
  return element?.kind === 'marker' ? element : null;
}
