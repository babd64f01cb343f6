import type { Document } from '@/domain/document/schema';
import type { FileDirectory } from '@/domain/primitives';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import {
  clearFileState,
  listReleasedFiles,
  setFileState,
} from '@/services/database/fileRepository';
import type { ServiceContext } from '@/services/serviceContext';

type FileExtension = 'jpg' | 'png' | 'pdf';

const DELETION_BATCH_SIZE = 50;

/** Manages the immutable files that records refer to by relative path. */
export interface FileService {
  getUri(path: string): string;
  /** Returns a new path to write to. The next launch deletes the file unless a record refers to it. */
  reservePath(directory: FileDirectory, extension: FileExtension): Promise<string>;
  /** Moves `sourceUri` to a reserved path and returns that path. */
  storeFile(sourceUri: string, directory: FileDirectory, extension: FileExtension): Promise<string>;
  /**
   * Deletes the files that have lost their last reference. Never rejects: a later call retries.
   * While a draft is open nothing is deleted, because its Undo or Issue may need a released file.
   * With `isForced`, only the files that the open draft names are kept.
   */
  deleteReleasedFiles(options?: { isForced?: boolean }): Promise<void>;
}

export function createFileService(
  { device, database, createId }: Omit<ServiceContext, 'files'>,
  getOpenDocument: () => Document | null,
): FileService {
  const getUri = (path: string): string => device.fileStore.getDocumentUri(path);

  async function reservePath(directory: FileDirectory, extension: FileExtension): Promise<string> {
    const path = `${directory}/${createId()}.${extension}`;
    await database.runTransaction(({ orm }) => setFileState(orm, [path], 'reserved'));
    return path;
  }

  /** Holds the database while it deletes, so that no record can gain a reference in between. */
  function deleteNextBatch(isForced: boolean): Promise<number> {
    return database.runTransaction(async ({ orm }) => {
      const value = getOpenDocument();
      if (value?.status === 'draft' && !isForced) return 0;
      const openPaths = value ? listRecordFilePaths({ kind: 'document', value }) : [];
      const releasedFiles = await listReleasedFiles(orm, DELETION_BATCH_SIZE, openPaths);
      for (const { path, isReferenced } of releasedFiles) {
        if (!isReferenced) await device.fileStore.deleteFile(getUri(path));
      }
      await clearFileState(
        orm,
        releasedFiles.map(({ path }) => path),
      );
      return releasedFiles.length;
    });
  }

  return {
    getUri,
    reservePath,
    async storeFile(sourceUri, directory, extension) {
      const path = await reservePath(directory, extension);
      await device.fileStore.moveFile(sourceUri, getUri(path));
      return path;
    },
    async deleteReleasedFiles({ isForced = false } = {}) {
      try {
        let fileCount = DELETION_BATCH_SIZE;
        while (fileCount === DELETION_BATCH_SIZE) fileCount = await deleteNextBatch(isForced);
      } catch (error) {
        console.warn('Deleting released files failed. They remain in unreferenced_files.', error);
      }
    },
  };
}
