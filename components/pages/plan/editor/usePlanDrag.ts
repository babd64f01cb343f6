import { useEffect } from 'react';
import { type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CanvasContent } from '@/components/pages/plan/canvas/PlanCanvas';
import { useSnapGuides } from '@/components/pages/plan/canvas/useSnapGuides';
import { buildRoomScene, buildScene } from '@/domain/plan/drawing/scene';
import { applyPlanEdit, getEditedElement } from '@/domain/plan/editing/applyPlanEdit';
import { type DragTarget, findDragTarget } from '@/domain/plan/editing/dragTarget';
import type { EditorMode } from '@/domain/plan/editing/editorMode';
import type { PlanEdit } from '@/domain/plan/editing/planEdit';
import { type Drag, resolveDrag } from '@/domain/plan/editing/resolveDrag';
import type { Point } from '@/domain/primitives';
import type { PlanEditor } from './usePlanEditor';

export interface PlanDrag extends CanvasContent {
  /** The editor's mode, with the dragged element as its selection. */
  liveMode: SharedValue<EditorMode>;
}

/** Previews a drag on the UI thread, and submits its edit when the drag ends. */
export function usePlanDrag({ plan, mode, submitEdit }: PlanEditor, isReadOnly: boolean): PlanDrag {
  const { guides, showGuides } = useSnapGuides();
  const livePlan = useSharedValue(plan);
  const liveMode = useSharedValue(mode);
  const dragTarget = useSharedValue<DragTarget | null>(null);
  const pendingEdit = useSharedValue<PlanEdit | null>(null);
  const scene = useDerivedValue(() => buildScene([buildRoomScene(livePlan.get())]));

  useEffect(() => {
    livePlan.set(plan);
    liveMode.set(mode);
  }, [liveMode, livePlan, mode, plan]);

  function startDrag(point: Point, scale: number): boolean {
    'worklet';
    const target = isReadOnly ? null : findDragTarget(buildRoomScene(plan), mode, point, scale);
    dragTarget.set(target);
    pendingEdit.set(null);
    return target !== null;
  }

  function updateDrag(drag: Drag): void {
    'worklet';
    const target = dragTarget.get();
    if (target === null) return;
    const { edit, guides: dragGuides } = resolveDrag(plan, target, drag);
    const result = applyPlanEdit(plan, edit);
    // The preview stays at the last position that was accepted.
    if ('refusal' in result) return;
    pendingEdit.set(edit);
    livePlan.set(result);
    liveMode.set({ ...mode, selection: getEditedElement(result, edit) });
    showGuides(dragGuides ?? []);
  }

  function finishDrag(isCancelled: boolean): void {
    'worklet';
    const edit = pendingEdit.get();
    showGuides([]);
    if (edit !== null && dragTarget.get() !== null && !isCancelled) {
      scheduleOnRN(submitEdit, edit);
    } else {
      livePlan.set(plan);
      liveMode.set(mode);
    }
  }

  // Another finger can press Undo during a drag, which invalidates the target's index.
  useEffect(() => dragTarget.set(null), [dragTarget, plan]);

  return { scene, guides, liveMode, startDrag, updateDrag, finishDrag };
}
