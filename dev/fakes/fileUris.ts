import type { FileStore } from '@/services/device/fileStore';

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

export async function assertFileExists(fileStore: FileStore, uri: string): Promise<void> {
  if ((await fileStore.getSizeBytes(uri)) === null) throw new Error(`No file exists at uri ${uri}`);
}
