import { difference } from 'es-toolkit';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { mergeVersions } from '@/domain/sync/mergeVersions';
import type { RecordVersion } from '@/domain/sync/schema';
import { applyVersion } from './applyVersion';
import { downloadAttachments } from './attachments';
import { loadLocalVersion } from './localVersions';
import { runUnlessDocumentOpen } from './storeVersion';
import type { SyncRun } from './syncRun';
import { listUnreferencedPaths } from './versionRepository';

/** A superseded version needs no files, which the store may no longer have. */
function listRequiredFilePaths(local: RecordVersion | null, incoming: RecordVersion): string[] {
  const result = local && mergeVersions(local, incoming, incoming.versionId);
  const isKept =
    result === null || result.merged.record === incoming.record || result.loser === incoming;
  return isKept && incoming.record ? listRecordFilePaths(incoming.record) : [];
}

/** Downloads the files of `incoming` and merges it. Returns false when that must wait for a later run. */
export async function importVersion(
  run: SyncRun,
  incoming: RecordVersion,
  downloadedPaths: string[] = [],
): Promise<boolean> {
  let missingPaths: string[] = [];
  const isCommitted = await runUnlessDocumentOpen(run, async (transaction) => {
    const local = await loadLocalVersion(run, transaction, incoming);
    // Checked in the merging transaction, so that no file can lose its last reference in between.
    const unreferencedPaths = await listUnreferencedPaths(
      transaction.orm,
      listRequiredFilePaths(local, incoming),
    );
    missingPaths = difference(unreferencedPaths, downloadedPaths);
    if (missingPaths.length === 0) await applyVersion(run, transaction, local, incoming);
  });
  if (missingPaths.length === 0) return isCommitted;

  const isDownloaded = await downloadAttachments(run, missingPaths);
  return isDownloaded && importVersion(run, incoming, [...downloadedPaths, ...missingPaths]);
}
