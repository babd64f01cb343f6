import { throttle } from 'es-toolkit';
import { useState } from 'react';
import { useAppearance } from '@/components/theme/useAppearance';
import type { BackupProgress } from '@/services/backup/backupProgress';
import type { BackupOptions } from '@/services/backup/writeBackup';

const PROGRESS_INTERVAL_MS = 250;

export interface RunningTask {
  /** Null until the first item is complete. */
  progress: BackupProgress | null;
  isCancelling: boolean;
  cancelTask(): void;
}

interface BackupTask {
  runningTask: RunningTask | null;
  /** Resolves to null when the user cancels. */
  runTask<Result>(task: (options: BackupOptions) => Promise<Result>): Promise<Result | null>;
}

/** Runs a backup or a restore, with its progress and cancellation. */
export function useBackupTask(): BackupTask {
  const { appearance } = useAppearance();
  const [runningTask, setRunningTask] = useState<RunningTask | null>(null);

  function updateTask(changes: Partial<RunningTask>): void {
    setRunningTask((task) => task && { ...task, ...changes });
  }

  const runTask: BackupTask['runTask'] = async (task) => {
    const controller = new AbortController();
    const onProgress = throttle(
      (progress: BackupProgress) => updateTask({ progress }),
      PROGRESS_INTERVAL_MS,
    );
    setRunningTask({
      progress: null,
      isCancelling: false,
      cancelTask() {
        controller.abort();
        updateTask({ isCancelling: true });
      },
    });
    try {
      return await task({ appearance, signal: controller.signal, onProgress });
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      onProgress.cancel();
      setRunningTask(null);
    }
  };

  return { runningTask, runTask };
}
