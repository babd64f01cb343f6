import { getAttachmentPath } from '@/domain/sync/storePaths';
import { setFileState } from '@/services/database/fileRepository';
import type { SyncRun } from './syncRun';

/**
 * Copies `filePaths`, which no record names, from the store. Returns false if one has not arrived.
 * The next launch deletes what no record has come to name, including a partly written file.
 */
export async function downloadAttachments(
  { database, device, files, store }: SyncRun,
  filePaths: string[],
): Promise<boolean> {
  await store.requestDownloads(filePaths.map(getAttachmentPath));
  await database.runTransaction(({ orm }) => setFileState(orm, filePaths, 'reserved'));
  for (const filePath of filePaths) {
    const bytes = await store.readBytes(getAttachmentPath(filePath));
    if (bytes === null) return false;
    await device.fileStore.writeBytes(files.getUri(filePath), bytes);
  }
  return true;
}

/** Skips a file that this device has lost, which would otherwise stop every run at the same record. */
export async function uploadAttachment(
  { device, files, store }: SyncRun,
  filePath: string,
): Promise<void> {
  const uri = files.getUri(filePath);
  if ((await device.fileStore.getSizeBytes(uri)) === null) return;
  await store.writeBytes(getAttachmentPath(filePath), await device.fileStore.readBytes(uri));
}
