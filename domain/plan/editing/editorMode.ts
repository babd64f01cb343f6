import { isPointOnSegment } from '@/domain/plan/geometry/segments';
import type { Plan } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import { getEditedElement } from './applyPlanEdit';
import type { PlanEdit, PlanElement } from './planEdit';

export const TOOL_LABELS = {
  select: 'Select',
  wall: 'Wall',
  door: 'Door',
  window: 'Window',
  reading: 'Reading',
  damp: 'Damp',
} as const;

export type Tool = keyof typeof TOOL_LABELS;

export interface EditorMode {
  tool: Tool;
  selection: PlanElement | null;
  /** Where the wall tool starts its next wall. */
  wallStart: Point | null;
}

export function createMode(tool: Tool, selection: PlanElement | null = null): EditorMode {
  return { tool, selection, wallStart: null };
}

/**
 * An edit selects what it changed. The wall tool instead continues until a wall ends on another, and
 * the reading tool stays active for the next reading.
 */
export function getModeAfterEdit(
  { tool }: EditorMode,
  edit: PlanEdit,
  editedPlan: Plan,
): EditorMode {
  if (edit.kind === 'addWall') {
    const isJoined = editedPlan.walls.slice(0, -1).some((wall) => isPointOnSegment(wall, edit.end));
    return isJoined ? createMode('select') : { ...createMode('wall'), wallStart: edit.end };
  }
  return tool === 'reading'
    ? createMode(tool)
    : createMode('select', getEditedElement(editedPlan, edit));
}
