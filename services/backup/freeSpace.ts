import { sumBy } from 'es-toolkit';
import type { IndexedFile } from '@/domain/backup/schema';
import { formatFileSize } from '@/domain/format/numbers';
import type { FileStore } from '@/services/device/fileStore';
import { AppError } from '@/services/errors';

/** Left free so that the database can still be written afterwards. */
const RESERVE_BYTES = 20_000_000;

export function sumFileSizes(files: IndexedFile[]): number {
  return sumBy(files, ({ sizeBytes }) => sizeBytes ?? 0);
}

export async function assertFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  const requiredBytes = sizeBytes + RESERVE_BYTES;
  const freeBytes = await fileStore.getFreeSpaceBytes();
  if (freeBytes >= requiredBytes) return;
  throw new AppError(
    `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}.`,
    `This phone has too little free space. Free up ${formatFileSize(requiredBytes - freeBytes)} and try again.`,
  );
}
