import type { SyncActivity, SyncOutcome, SyncProgress } from '@/domain/sync/status';
import { SyncStoreError } from '@/services/device/syncStore';
import { describeError } from '@/services/errors';
import { createTaskQueue } from '@/services/taskQueue';

/** Runs one sync at a time and publishes its activity. */
export interface SyncScheduler {
  /** Resolves after a run that started no earlier than the call. Never rejects. */
  requestSync(): Promise<void>;
  /** Aborts the running sync at its next operation, and any run that has been requested. */
  abortSync(): void;
  /** Aborts sync, runs `task`, and syncs again afterwards. `task` must not await a sync. */
  runWithSyncSuspended<Result>(task: () => Promise<Result>): Promise<Result>;
  getActivity(): SyncActivity;
  /** Returns a function that removes `listener`. */
  subscribeToActivity(listener: () => void): () => void;
}

interface SyncTask {
  isEnabled(): Promise<boolean>;
  run(signal: AbortSignal, reportProgress: (progress: SyncProgress) => void): Promise<SyncOutcome>;
}

function getFailureOutcome(error: unknown): SyncOutcome {
  return {
    pause:
      error instanceof SyncStoreError
        ? { reason: error.fault }
        : { reason: 'error', message: describeError(error) },
    deferredRecordCount: 0,
    incompleteVersionPaths: [],
    hasPendingUploads: false,
  };
}

export function createSyncScheduler(syncTask: SyncTask): SyncScheduler {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  let activity: SyncActivity = { isRunning: false, progress: null, lastOutcome: null };
  let abortController = new AbortController();
  let queuedRun: Promise<void> | null = null;

  function updateActivity(changes: Partial<SyncActivity>): void {
    activity = { ...activity, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** Returns null when sync is off or the run was aborted. */
  async function runIfEnabled(signal: AbortSignal): Promise<SyncOutcome | null> {
    try {
      if (!(await syncTask.isEnabled())) return null;
      updateActivity({ isRunning: true });
      return await syncTask.run(signal, (progress) => updateActivity({ progress }));
    } catch (error) {
      return signal.aborted ? null : getFailureOutcome(error);
    }
  }

  function requestSync(): Promise<void> {
    const { signal } = abortController;
    queuedRun ??= enqueueTask(async () => {
      queuedRun = null;
      const lastOutcome = await runIfEnabled(signal);
      updateActivity({ isRunning: false, progress: null, lastOutcome });
    });
    return queuedRun;
  }

  function abortSync(): void {
    abortController.abort();
    abortController = new AbortController();
    queuedRun = null;
  }

  return {
    requestSync,
    abortSync,
    runWithSyncSuspended(task) {
      abortSync();
      return enqueueTask(task).finally(() => void requestSync());
    },
    getActivity: () => activity,
    subscribeToActivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
