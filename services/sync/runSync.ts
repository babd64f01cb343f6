import { listRecordFilePaths } from '@/domain/records/filePaths';
import { isUpToDate, type SyncOutcome, type SyncPause } from '@/domain/sync/status';
import { getAttachmentPath } from '@/domain/sync/storePaths';
import type { SyncListing } from '@/services/device/syncStore';
import { claimBlocks } from './claimBlocks';
import { deleteSettledConflicts } from './conflictViews';
import {
  deleteInvalidVersions,
  deleteObsoleteAttachments,
  deleteSupersededVersions,
} from './deleteObsoleteFiles';
import { openAccount } from './identity';
import { createLocalVersions } from './localVersions';
import { pullVersions, type PulledFile } from './pullVersions';
import { pushVersions } from './pushVersions';
import { renumberCollidingDrafts } from './renumberDrafts';
import { writeSyncState } from './stateRepository';
import type { SyncRun } from './syncRun';

function getPause({ uploadFault }: SyncListing, pulledFiles: PulledFile[]): SyncPause | null {
  if (uploadFault) return { reason: uploadFault };
  if (pulledFiles.some(({ result }) => result === 'newerSchema')) {
    return { reason: 'updateRequired' };
  }
  return pulledFiles.some(({ result }) => result === 'invalid') ? { reason: 'invalidFile' } : null;
}

function isIncomplete(file: PulledFile, storePaths: Set<string>): boolean {
  if (file.result !== 'deferred' || file.version.record === null) return false;
  return listRecordFilePaths(file.version.record).some(
    (path) => !storePaths.has(getAttachmentPath(path)),
  );
}

function getOutcome(listing: SyncListing, pulledFiles: PulledFile[]): SyncOutcome {
  const unmergedFiles = pulledFiles.filter(({ result }) => result !== 'merged');
  const storePaths = new Set(listing.paths);
  const incompleteFiles = unmergedFiles.filter((file) => isIncomplete(file, storePaths));
  return {
    pause: getPause(listing, pulledFiles),
    deferredRecordCount: new Set(unmergedFiles.map(({ recordName }) => recordName)).size,
    incompleteVersionPaths: incompleteFiles.map(({ path }) => path),
    hasPendingUploads: listing.pendingUploadPaths.length > 0,
  };
}

/** Compares the database with the store and keeps no cursor, so a run can stop anywhere and be repeated. */
export async function runSync(run: SyncRun): Promise<SyncOutcome> {
  await openAccount(run);
  const initialListing = await run.store.listFiles();
  await claimBlocks(run, initialListing.paths);

  await createLocalVersions(run);
  const pulledFiles = await pullVersions(run, initialListing.paths);
  await renumberCollidingDrafts(run);
  await run.database.runTransaction(deleteSettledConflicts);
  await run.files.deleteReleasedFiles();
  const pushedCount = await pushVersions(run, initialListing.paths, pulledFiles);

  const listing = pushedCount > 0 ? await run.store.listFiles() : initialListing;
  await deleteSupersededVersions(run, listing, pulledFiles);
  await deleteInvalidVersions(run, pulledFiles);

  const outcome = getOutcome(listing, pulledFiles);
  if (isUpToDate(outcome)) {
    await deleteObsoleteAttachments(run);
    const lastSyncedAt = run.device.clock.getCurrentTime().toISOString();
    await run.database.runTransaction((transaction) =>
      writeSyncState(transaction, { lastSyncedAt }),
    );
  }
  return outcome;
}
