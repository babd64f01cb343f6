import { difference, noop } from 'es-toolkit';
import type { IndexedFile } from '@/domain/backup/schema';
import { listReferencedPaths, setFileState } from '@/services/database/fileRepository';
import type { FileStore } from '@/services/device/fileStore';
import type { ServiceContext } from '@/services/serviceContext';
import { STAGING_DIRECTORY } from './backupDirectories';
import type { EntryReader } from './entryReader';
import { runWithStream } from './runWithStream';

/**
 * - `add`: no present record names the path, so the file is written there.
 * - `skip`: the device has the file, or the backup lacks it.
 * - `repair`: a present record names the path, but its file is missing or has another size. The
 *   backup's copy is staged, and replaces it only after the commit.
 */
type FileAction = 'add' | 'skip' | 'repair';

export interface PlannedFile extends IndexedFile {
  action: FileAction;
}

export function getStagingUri(fileStore: FileStore, path: string): string {
  return fileStore.getDocumentUri(`${STAGING_DIRECTORY}/${path}`);
}

function listPaths(plannedFiles: PlannedFile[], action: FileAction): string[] {
  return plannedFiles.filter((file) => file.action === action).map(({ path }) => path);
}

export async function planFiles(
  { device, database, files }: ServiceContext,
  fileIndex: IndexedFile[],
): Promise<PlannedFile[]> {
  const referencedPaths = new Set(await database.runQuery(listReferencedPaths));

  async function selectAction({ path, sizeBytes }: IndexedFile): Promise<FileAction> {
    if (sizeBytes === null) return 'skip';
    if (!referencedPaths.has(path)) return 'add';
    const presentSizeBytes = await device.fileStore.getSizeBytes(files.getUri(path));
    return presentSizeBytes === sizeBytes ? 'skip' : 'repair';
  }

  const plannedFiles: PlannedFile[] = [];
  for (const file of fileIndex) plannedFiles.push({ ...file, action: await selectAction(file) });
  return plannedFiles;
}

/** Authenticates every file entry. The added paths are reserved, so a relaunch deletes them. */
export async function extractFiles(
  { device: { fileStore }, database, files }: ServiceContext,
  entries: EntryReader,
  plannedFiles: PlannedFile[],
  reportItem: () => void,
): Promise<void> {
  async function extractFile({ path, sizeBytes, action }: PlannedFile): Promise<void> {
    if (sizeBytes === null) return;
    if (action === 'skip') return entries.readEntry(sizeBytes, noop);
    const uri = action === 'add' ? files.getUri(path) : getStagingUri(fileStore, path);
    await runWithStream(await fileStore.openWriter(uri), (output) =>
      entries.readEntry(sizeBytes, (plaintext) => output.writeBytes(plaintext)),
    );
  }

  await database.runTransaction(({ orm }) =>
    setFileState(orm, listPaths(plannedFiles, 'add'), 'reserved'),
  );
  for (const file of plannedFiles) {
    await extractFile(file);
    reportItem();
  }
}

export async function repairFiles(
  { device: { fileStore }, files }: ServiceContext,
  plannedFiles: PlannedFile[],
): Promise<void> {
  for (const path of listPaths(plannedFiles, 'repair')) {
    await fileStore.moveFile(getStagingUri(fileStore, path), files.getUri(path));
  }
}

/** Reverts `extractFiles`. It writes nothing to the database, so it works on a full disk. */
export function deleteAddedFiles(
  { device, database, files }: ServiceContext,
  plannedFiles: PlannedFile[],
): Promise<void> {
  return database.runQuery(async (orm) => {
    const paths = difference(listPaths(plannedFiles, 'add'), await listReferencedPaths(orm));
    for (const path of paths) await device.fileStore.deleteFile(files.getUri(path));
  });
}
