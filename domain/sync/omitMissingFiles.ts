import { intersection, pick } from 'es-toolkit';
import { createRevision } from '@/domain/document/copies';
import { removeDanglingLinks } from '@/domain/document/links';
import type { Document } from '@/domain/document/schema';
import { listPhotoFilePaths, listRecordFilePaths } from '@/domain/records/filePaths';

/**
 * Returns `document` without the photos that need one of `missingPaths`. If a signature, a logo or
 * the PDF is missing too, the result is an unsigned draft.
 */
export function omitMissingFiles(document: Document, missingPaths: string[]): Document {
  const isComplete = (paths: string[]): boolean => intersection(paths, missingPaths).length === 0;
  const photos = document.photos.filter((photo) => isComplete(listPhotoFilePaths(photo)));
  const value = removeDanglingLinks({ ...document, photos });
  if (isComplete(listRecordFilePaths({ kind: 'document', value }))) return value;
  return createRevision(value, pick(value, ['id', 'saveToken', 'revision', 'createdAt']));
}
