import { attemptAsync, isEqual, once } from 'es-toolkit';
import type { FileStore } from '@/services/device/fileStore';
import { createTaskQueue } from '@/services/taskQueue';

const DIRECTORY_NAME = 'reports';

/** The temporary PDFs: previews, stamped copies and copies named for sharing. */
export interface ReportCache {
  /** Returns a URI to write to. The first call deletes the files of earlier launches. */
  prepareUri(documentId: string, fileName: string): Promise<string>;
  /** Returns the file last made for `key` if `input` is unchanged, and otherwise replaces it. */
  getOrCreateFile(key: string, input: unknown, createFile: () => Promise<string>): Promise<string>;
}

/** Never rejects: the first PDF of a later launch deletes whatever remains. */
export async function deleteCachedReports(fileStore: FileStore, documentId: string): Promise<void> {
  const directoryUri = fileStore.getCacheUri(`${DIRECTORY_NAME}/${documentId}`);
  await attemptAsync(() => fileStore.deleteDirectory(directoryUri));
}

/** Never rejects. */
export async function clearReportCache(fileStore: FileStore): Promise<void> {
  await attemptAsync(() => fileStore.deleteDirectory(fileStore.getCacheUri(DIRECTORY_NAME)));
}

export function createReportCache(fileStore: FileStore): ReportCache {
  const entries = new Map<string, { input: unknown; uri: string }>();
  // A second request waits for the first, and then finds its file.
  const enqueueTask = createTaskQueue();
  // Another app can read a shared file long after the share sheet closes, so no earlier time is safe.
  const deleteEarlierFiles = once(() => clearReportCache(fileStore));

  return {
    async prepareUri(documentId, fileName) {
      await deleteEarlierFiles();
      return fileStore.getCacheUri(`${DIRECTORY_NAME}/${documentId}/${fileName}`);
    },
    getOrCreateFile: (key, input, createFile) =>
      enqueueTask(async () => {
        const entry = entries.get(key);
        if (entry) {
          const isPurged = (await fileStore.getSizeBytes(entry.uri)) === null;
          if (!isPurged && isEqual(entry.input, input)) return entry.uri;
          await fileStore.deleteFile(entry.uri);
        }
        const uri = await createFile();
        entries.set(key, { input, uri });
        return uri;
      }),
  };
}
