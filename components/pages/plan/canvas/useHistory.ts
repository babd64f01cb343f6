import { useState } from 'react';
import {
  discardMergedStep,
  EMPTY_HISTORY,
  type History,
  type HistoryStep,
  recordStep,
  redoStep,
  undoStep,
} from '@/domain/plan/editing/history';

export interface HistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  /** Increases with each change that was not typed. A field then drops the text that it holds. */
  revision: number;
  undoChange(): void;
  redoChange(): void;
}

interface HistoryRecorder<State> extends HistoryControls {
  /** Returns the state that a change with `mergeKey` applies to. */
  getBaseState(mergeKey: string | null): State;
  /** Consecutive changes with the same non-null `mergeKey` make one undo step. */
  recordChange(next: State, mergeKey: string | null): void;
}

/** Adds undo and redo to a state that is stored elsewhere, through `writeState`. */
export function useHistory<State>(
  present: State,
  writeState: (state: State) => void,
): HistoryRecorder<State> {
  const [history, setHistory] = useState<History<State>>(EMPTY_HISTORY);
  const [revision, setRevision] = useState(0);
  const currentStep = { history, present };

  function applyStep(step: HistoryStep<State>, mergeKey: string | null): void {
    setHistory(step.history);
    if (mergeKey === null) setRevision(revision + 1);
    if (step.present !== present) writeState(step.present);
  }

  return {
    revision,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undoChange: () => applyStep(undoStep(currentStep), null),
    redoChange: () => applyStep(redoStep(currentStep), null),
    getBaseState: (mergeKey) => discardMergedStep(currentStep, mergeKey).present,
    recordChange: (next, mergeKey) =>
      applyStep(recordStep(discardMergedStep(currentStep, mergeKey), next, mergeKey), mergeKey),
  };
}
