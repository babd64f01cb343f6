import { getAttachmentPath, getRecordName, getVersionPath } from '@/domain/sync/storePaths';
import type { SyncListing } from '@/services/device/syncStore';
import type { PulledFile } from './pullVersions';
import type { SyncRun } from './syncRun';
import { deleteSyncFileRow, listObsoleteFilePaths, listVersionKeys } from './versionRepository';

/**
 * Deletes the merged version files that the held version replaces. An uploaded file stays until its
 * replacement is uploaded too, so that a full or unreachable store never loses its last version.
 */
export async function deleteSupersededVersions(
  { database, store }: SyncRun,
  listing: SyncListing,
  pulledFiles: PulledFile[],
): Promise<void> {
  const keys = await database.runQuery(listVersionKeys);
  const localVersionPaths = new Map(keys.map((key) => [getRecordName(key), getVersionPath(key)]));
  const storePaths = new Set(listing.paths);
  const pendingPaths = new Set(listing.pendingUploadPaths);

  for (const { path, recordName, result } of pulledFiles) {
    const localVersionPath = localVersionPaths.get(recordName) ?? path;
    const isReplaced =
      result === 'merged' && localVersionPath !== path && storePaths.has(localVersionPath);
    if (isReplaced && (pendingPaths.has(path) || !pendingPaths.has(localVersionPath))) {
      await store.deleteFile(path);
    }
  }
}

/** Deletes the attachments that this device has stopped naming. A device that needs one uploads it again. */
export async function deleteObsoleteAttachments({ database, store }: SyncRun): Promise<void> {
  for (const filePath of await database.runQuery(listObsoleteFilePaths)) {
    await store.deleteFile(getAttachmentPath(filePath));
    await database.runTransaction((transaction) => deleteSyncFileRow(transaction, filePath));
  }
}

/** The device that holds a deleted version writes it again. */
export async function deleteInvalidVersions(
  { store }: SyncRun,
  pulledFiles: PulledFile[],
): Promise<void> {
  for (const { path, result } of pulledFiles) {
    if (result === 'invalid') await store.deleteFile(path);
  }
}
