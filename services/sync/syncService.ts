import { intersection, invariant, noop } from 'es-toolkit';
import debounce from 'es-toolkit/compat/debounce';
import { RECORD_KINDS } from '@/domain/records/schema';
import type { Conflict, ConflictView } from '@/domain/sync/conflicts';
import type { StoredSyncStatus } from '@/domain/sync/status';
import type { Transaction } from '@/services/database/database';
import { writeRecord } from '@/services/database/recordRepository';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import type { EditorSession } from '@/services/documents/editorSession';
import type { ServiceContext } from '@/services/serviceContext';
import { deleteConflict, listConflicts } from './conflictRepository';
import { listConflictViews } from './conflictViews';
import { guardStore } from './guardStore';
import { recoverIncompleteVersions } from './recoverIncompleteVersions';
import { runSync } from './runSync';
import { readSyncState, writeSyncState } from './stateRepository';
import type { SyncRun } from './syncRun';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import { deleteAllVersions } from './versionRepository';

export const SYNC_DELAY_MS = 2_000;
const SYNC_MAX_DELAY_MS = 15_000;

export interface SyncService extends SyncScheduler {
  getStoredStatus(): Promise<StoredSyncStatus>;
  /** Turning sync on accepts the signed-in account. Resolves without waiting for the first run. */
  setSyncEnabled(isEnabled: boolean): Promise<void>;
  listConflicts(): Promise<ConflictView[]>;
  /** Accepts what sync decided. */
  dismissConflicts(conflicts: Conflict[]): Promise<void>;
  /** Makes the record that `conflict` replaced the current one, on every device. */
  restoreReplacedRecord(conflict: Conflict): Promise<void>;
  /** Keeps what has arrived of the last outcome's `incompleteVersionPaths`. */
  recoverIncompleteVersions(versionPaths: string[]): Promise<void>;
  /**
   * Discards the sync history, in the transaction of a restore. The restored records then become new
   * versions, and the records that the restore removed get no tombstones.
   */
  startNewReplica(transaction: Transaction): Promise<void>;
}

export function createSyncService(
  context: ServiceContext,
  { getOpenDocumentId }: EditorSession,
): SyncService {
  const { database, files, createId } = context;
  const { syncStore } = context.device;
  // Never stored, so a cloned or rolled-back database cannot repeat the counters of another launch.
  let replicaId = createId();

  function createRun(signal: AbortSignal, reportProgress: SyncRun['reportProgress']): SyncRun {
    invariant(syncStore, 'A sync run started although syncStore is null.');
    const store = guardStore(syncStore, signal);
    return { ...context, store, signal, replicaId, getOpenDocumentId, reportProgress };
  }

  const scheduler = createSyncScheduler({
    isEnabled: async () =>
      syncStore !== null && (await database.runQuery(readSettings)).syncEnabled,
    run: (signal, reportProgress) => runSync(createRun(signal, reportProgress)),
  });

  if (syncStore) {
    const scheduleSync = debounce(scheduler.requestSync, SYNC_DELAY_MS, {
      maxWait: SYNC_MAX_DELAY_MS,
    });
    syncStore.subscribe(scheduleSync);
    database.subscribe((topics) => {
      if (intersection(topics, RECORD_KINDS).length > 0) void scheduleSync();
    });
  }

  return {
    ...scheduler,
    getStoredStatus: () =>
      database.runQuery(async (orm) => ({
        isEnabled: (await readSettings(orm)).syncEnabled,
        lastSyncedAt: (await readSyncState(orm)).lastSyncedAt,
      })),
    async setSyncEnabled(isEnabled) {
      scheduler.abortSync();
      await database.runTransaction(async (transaction) => {
        await writeSettings(transaction, { syncEnabled: isEnabled });
        await writeSyncState(transaction, { accountToken: null });
      });
      void scheduler.requestSync();
    },
    listConflicts: () => database.runQuery(listConflictViews),
    async dismissConflicts(conflicts) {
      await database.runTransaction(async (transaction) => {
        for (const conflict of conflicts) await deleteConflict(transaction, conflict);
      });
      await files.deleteReleasedFiles();
    },
    async restoreReplacedRecord(conflict) {
      const { conflictId, detail } = conflict;
      invariant(
        detail.type === 'replaced',
        `Conflict ${conflictId} has type ${detail.type}, not replaced.`,
      );
      await database.runTransaction(async (transaction) => {
        await writeRecord(transaction, detail.replacedRecord);
        await deleteConflict(transaction, conflict);
      });
      await files.deleteReleasedFiles();
    },
    recoverIncompleteVersions: (versionPaths) =>
      scheduler.runWithSyncSuspended(() =>
        recoverIncompleteVersions(createRun(new AbortController().signal, noop), versionPaths),
      ),
    async startNewReplica(transaction) {
      // A new id is always safe, so it need not roll back with `transaction`.
      replicaId = createId();
      await deleteAllVersions(transaction);
      for (const conflict of await listConflicts(transaction.orm)) {
        await deleteConflict(transaction, conflict);
      }
      await writeSyncState(transaction, { isRestored: true, lastSyncedAt: null });
    },
  };
}
