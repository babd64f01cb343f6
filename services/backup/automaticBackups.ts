import { orderBy } from 'es-toolkit';
import { formatAutomaticFileName, parseAutomaticFileName } from '@/domain/backup/fileNames';
import type { FileStore } from '@/services/device/fileStore';
import type { ServiceContext } from '@/services/serviceContext';
import { AUTOMATIC_BACKUP_DIRECTORY } from './backupDirectories';
import type { WrittenBackup } from './writeBackup';

export interface AutomaticBackup {
  uri: string;
  createdAt: string;
  sizeBytes: number;
}

function getAutomaticBackupUri(fileStore: FileStore, fileName: string): string {
  return fileStore.getDocumentUri(`${AUTOMATIC_BACKUP_DIRECTORY}/${fileName}`);
}

/** Moves a finished backup into the list, so that the list never shows a partial file. */
export function storeAutomaticBackup(
  { device: { fileStore }, createId }: ServiceContext,
  { uri, manifest }: WrittenBackup,
): Promise<void> {
  const fileName = formatAutomaticFileName(manifest.createdAt, createId());
  return fileStore.moveFile(uri, getAutomaticBackupUri(fileStore, fileName));
}

/** Returns the newest first. */
export async function listAutomaticBackups(fileStore: FileStore): Promise<AutomaticBackup[]> {
  const backups: AutomaticBackup[] = [];
  const directoryUri = fileStore.getDocumentUri(AUTOMATIC_BACKUP_DIRECTORY);
  for (const fileName of await fileStore.listFileNames(directoryUri)) {
    const createdAt = parseAutomaticFileName(fileName);
    if (createdAt === null) continue;
    const uri = getAutomaticBackupUri(fileStore, fileName);
    backups.push({ uri, createdAt, sizeBytes: (await fileStore.getSizeBytes(uri)) ?? 0 });
  }
  return orderBy(backups, ['createdAt'], ['desc']);
}
