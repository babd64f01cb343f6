import type { FileDirectory } from '@/domain/primitives';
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
  /** Deletes the files that have lost their last reference. Never rejects: a later call retries. */
  deleteReleasedFiles(): Promise<void>;
}

/** While `isDraftOpen`, nothing is deleted: the draft or its Undo may still need a released file. */
export function createFileService(
  { device, database, createId }: Omit<ServiceContext, 'files'>,
  isDraftOpen: () => boolean,
): FileService {
  const getUri = (path: string): string => device.fileStore.getDocumentUri(path);

  async function reservePath(directory: FileDirectory, extension: FileExtension): Promise<string> {
    const path = `${directory}/${createId()}.${extension}`;
    await database.runTransaction(({ orm }) => setFileState(orm, [path], 'reserved'));
    return path;
  }

  /** Holds the database while it deletes, so that no record can gain a reference in between. */
  function deleteNextBatch(): Promise<number> {
    return database.runTransaction(async ({ orm }) => {
      const releasedFiles = isDraftOpen() ? [] : await listReleasedFiles(orm, DELETION_BATCH_SIZE);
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
    async deleteReleasedFiles() {
      try {
        let fileCount = DELETION_BATCH_SIZE;
        while (fileCount === DELETION_BATCH_SIZE) fileCount = await deleteNextBatch();
      } catch (error) {
        console.warn('Deleting released files failed. They remain in unreferenced_files.', error);
      }
    },
  };
}
