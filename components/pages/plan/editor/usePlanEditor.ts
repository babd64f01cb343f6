import { useState } from 'react';
import { showToast } from '@/components/common/showToast';
import { type HistoryControls, useHistory } from '@/components/pages/plan/canvas/useHistory';
import { applyPlanEdit } from '@/domain/plan/editing/applyPlanEdit';
import {
  createMode,
  type EditorMode,
  getModeAfterEdit,
  type Tool,
} from '@/domain/plan/editing/editorMode';
import type { PlanEdit } from '@/domain/plan/editing/planEdit';
import { getEnd } from '@/domain/plan/geometry/segments';
import type { Plan } from '@/domain/plan/schema';

export interface PlanEditor {
  plan: Plan;
  mode: EditorMode;
  history: HistoryControls;
  setMode(mode: EditorMode): void;
  /** Applies `edit` as one undo step. Returns false, and shows the reason, when it is refused. */
  submitEdit(edit: PlanEdit): boolean;
  /**
   * Applies `edit` in place of the previous one with `mergeKey`. A null or refused edit only
   * withdraws the previous one. Returns the reason for a refusal.
   */
  submitTypedEdit(edit: PlanEdit | null, mergeKey: string): string | null;
}

/** Holds the tool, the selection and the undo history for `plan`, which `writePlan` stores. */
export function usePlanEditor(
  plan: Plan,
  writePlan: (plan: Plan) => void,
  initialTool: Tool,
): PlanEditor {
  const [mode, setMode] = useState(createMode(initialTool));
  const history = useHistory(plan, (nextPlan) => {
    // Undo and redo can remove the selected element. An edit sets the mode again afterwards.
    const lastWall = nextPlan.walls.at(-1);
    setMode({
      ...createMode(mode.tool),
      wallStart: mode.tool === 'wall' && lastWall ? getEnd(lastWall) : null,
    });
    writePlan(nextPlan);
  });

  return {
    plan,
    mode,
    history,
    setMode,
    submitEdit(edit) {
      const result = applyPlanEdit(plan, edit);
      if ('refusal' in result) {
        showToast({ message: result.refusal, tone: 'warning' });
        return false;
      }
      history.recordChange(result, null);
      setMode(getModeAfterEdit(mode, edit, result));
      return true;
    },
    submitTypedEdit(edit, mergeKey) {
      const basePlan = history.getBaseState(mergeKey);
      const result = edit ? applyPlanEdit(basePlan, edit) : basePlan;
      history.recordChange('refusal' in result ? basePlan : result, mergeKey);
      setMode(mode);
      return 'refusal' in result ? result.refusal : null;
    },
  };
}
