import { AppError } from '@/services/errors';

export interface BackupProgress {
  operation: 'backup' | 'restore';
  /** An item is one file or one record. */
  completedItemCount: number;
  itemCount: number;
}

export interface ProgressOptions {
  signal?: AbortSignal;
  onProgress?(progress: BackupProgress): void;
}

/** Returns a function to call after each item. It throws once `signal` is aborted. */
export function createProgressReporter(
  operation: BackupProgress['operation'],
  itemCount: number,
  { signal, onProgress }: ProgressOptions,
): () => void {
  let completedItemCount = 0;
  return () => {
    completedItemCount += 1;
    onProgress?.({ operation, completedItemCount, itemCount });
    if (signal?.aborted) throw new AppError(`The ${operation} was aborted.`, 'Cancelled.');
  };
}
