export type SyncStoreFault = 'unreachable' | 'full' | 'signedOut' | 'accountChanged';

export type SyncPause =
  | { reason: SyncStoreFault | 'updateRequired' | 'invalidFile' }
  /** `message` is the cause in the user's words. */
  | { reason: 'error'; message: string };

export interface SyncProgress {
  direction: 'upload' | 'download';
  completedCount: number;
  totalCount: number;
}

export interface SyncOutcome {
  pause: SyncPause | null;
  /** The number of records that have a version in the store which could not be merged yet. */
  deferredRecordCount: number;
  /** The deferred version files that name an attachment which the store does not have. */
  incompleteVersionPaths: string[];
  hasPendingUploads: boolean;
}

/** What sync is doing in this process. It is not stored. */
export interface SyncActivity {
  isRunning: boolean;
  progress: SyncProgress | null;
  /** Null until a run has ended. */
  lastOutcome: SyncOutcome | null;
}

export interface StoredSyncStatus {
  isEnabled: boolean;
  /** When a run last ended with nothing left to transfer. */
  lastSyncedAt: string | null;
}

export type SyncStatus = SyncActivity & StoredSyncStatus;

export function isUpToDate({
  pause,
  deferredRecordCount,
  hasPendingUploads,
}: SyncOutcome): boolean {
  return pause === null && deferredRecordCount === 0 && !hasPendingUploads;
}
