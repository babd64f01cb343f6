import { isEqual } from 'es-toolkit';

/** The states around the present one, which the caller stores. Each array ends with the nearest. */
export interface History<State> {
  past: State[];
  future: State[];
  /** Identifies the run of keystrokes that made the last step, if typing made it. */
  mergeKey: string | null;
}

export interface HistoryStep<State> {
  history: History<State>;
  present: State;
}

export const EMPTY_HISTORY: History<never> = { past: [], future: [], mergeKey: null };

/** Adds a step from `present` to `next`, unless they are equal. */
export function recordStep<State>(
  { history, present }: HistoryStep<State>,
  next: State,
  mergeKey: string | null = null,
): HistoryStep<State> {
  if (isEqual(present, next)) return { history, present };
  return { history: { past: [...history.past, present], future: [], mergeKey }, present: next };
}

export function undoStep<State>({ history, present }: HistoryStep<State>): HistoryStep<State> {
  const { past, future } = history;
  if (past.length === 0) return { history, present };
  return {
    history: { past: past.slice(0, -1), future: [...future, present], mergeKey: null },
    present: past[past.length - 1],
  };
}

export function redoStep<State>({ history, present }: HistoryStep<State>): HistoryStep<State> {
  const { past, future } = history;
  if (future.length === 0) return { history, present };
  return {
    history: { past: [...past, present], future: future.slice(0, -1), mergeKey: null },
    present: future[future.length - 1],
  };
}

/**
 * Discards the last step if it has `mergeKey`. Each keystroke then applies to the state before the
 * first, so typing "1" on the way to "12" leaves no trace.
 */
export function discardMergedStep<State>(
  step: HistoryStep<State>,
  mergeKey: string | null,
): HistoryStep<State> {
  if (mergeKey === null || mergeKey !== step.history.mergeKey) return step;
  const { history, present } = undoStep(step);
  return { history: { ...history, future: [] }, present };
}
