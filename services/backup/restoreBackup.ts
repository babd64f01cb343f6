import type { Manifest } from '@/domain/backup/schema';
import { clearReportCache } from '@/services/report/reportCache';
import type { ServiceContext } from '@/services/serviceContext';
import type { SyncService } from '@/services/sync/syncService';
import { storeAutomaticBackup } from './automaticBackups';
import { STAGING_DIRECTORY } from './backupDirectories';
import type { BackupKey } from './backupKey';
import { createProgressReporter } from './backupProgress';
import { readDataSummary } from './backupRepository';
import { assertFreeSpace, sumFileSizes } from './freeSpace';
import type { OpenBackup } from './readBackup';
import {
  deleteAddedFiles,
  extractFiles,
  getStagingUri,
  planFiles,
  repairFiles,
  type PlannedFile,
} from './restoreFiles';
import { mergeSettings, replaceRecords } from './restoreRecords';
import { runCleanup } from './runCleanup';
import { writeBackup, type BackupOptions, type WrittenBackup } from './writeBackup';

/** Restored rows are written to the write-ahead log and then to the database file. */
const DATABASE_COPY_COUNT = 2;

interface RestoreOptions extends BackupOptions {
  /** The key of the automatic backup, and of every backup after the restore. */
  key: BackupKey;
  sync: SyncService;
}

export interface RestoreResult {
  manifest: Manifest;
  hasAutomaticBackup: boolean;
}

function estimateRestoreSize(backup: OpenBackup, plannedFiles: PlannedFile[]): number {
  const recordsSizeBytes = backup.sizeBytes - sumFileSizes(plannedFiles);
  const writtenFiles = plannedFiles.filter(({ action }) => action !== 'skip');
  return sumFileSizes(writtenFiles) + recordsSizeBytes * DATABASE_COPY_COUNT;
}

/** Returns null before company setup, when there is nothing to back up. */
async function stageAutomaticBackup(
  context: ServiceContext,
  options: RestoreOptions,
  extraSpaceBytes: number,
): Promise<WrittenBackup | null> {
  if ((await context.database.runQuery(readDataSummary)) === null) return null;
  const uri = getStagingUri(context.device.fileStore, 'automatic.tidemark');
  return writeBackup(context, { ...options, uri, isAutomatic: true, extraSpaceBytes });
}

/**
 * Files are added beside the present ones, and one transaction then switches the rows. A failure or
 * a kill before its commit leaves the present data whole, and nothing after the commit rejects.
 */
export async function restoreBackup(
  context: ServiceContext,
  backup: OpenBackup,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const {
    device: { fileStore },
    database,
    files,
  } = context;
  const { manifest, fileIndex, entries } = backup;
  const plannedFiles = await planFiles(context, fileIndex);
  const restoreSizeBytes = estimateRestoreSize(backup, plannedFiles);
  const itemCount = fileIndex.length + manifest.recordCount;
  const reportItem = createProgressReporter('restore', itemCount, options);

  try {
    const automaticBackup = await stageAutomaticBackup(context, options, restoreSizeBytes);
    await assertFreeSpace(fileStore, restoreSizeBytes);
    await extractFiles(context, entries, plannedFiles, reportItem);
    await database.runTransaction(async (transaction) => {
      // The automatic backup lacks the invalid records, so deleting them could not be reversed.
      await replaceRecords(transaction, backup, automaticBackup?.invalidRecords ?? [], reportItem);
      await mergeSettings(transaction, manifest, options.key.fingerprint);
      await options.sync.startNewReplica(transaction);
      if (automaticBackup) await storeAutomaticBackup(context, automaticBackup);
    });
    await runCleanup(() => repairFiles(context, plannedFiles));
    await files.deleteReleasedFiles();
    await clearReportCache(fileStore);
    return { manifest, hasAutomaticBackup: automaticBackup !== null };
  } catch (error) {
    await runCleanup(() => deleteAddedFiles(context, plannedFiles));
    throw error;
  } finally {
    await runCleanup(() => fileStore.deleteDirectory(fileStore.getDocumentUri(STAGING_DIRECTORY)));
  }
}
