import { compact, uniq } from 'es-toolkit';
import type { Company } from '@/domain/company/schema';
import type { Document } from '@/domain/document/schema';
import type { Photo } from '@/domain/photos/schema';
import type { StoredRecord } from './schema';

export function listPhotoFilePaths({ filePath, printImagePath, thumbnailPath }: Photo): string[] {
  return [filePath, printImagePath, thumbnailPath];
}

export function listCompanyFilePaths({
  logoPath,
  accreditations,
}: Pick<Company, 'logoPath' | 'accreditations'>): string[] {
  return compact([logoPath, ...accreditations.map(({ badgePath }) => badgePath)]);
}

function listDocumentFilePaths({
  photos,
  signatures,
  issuedPdf,
  issuedBranding,
}: Document): string[] {
  return [
    ...photos.flatMap(listPhotoFilePaths),
    ...signatures.map(({ imagePath }) => imagePath),
    ...(issuedPdf ? [issuedPdf.path] : []),
    ...(issuedBranding ? listCompanyFilePaths(issuedBranding.company) : []),
  ];
}

/** Returns each file path that `record` names, once. */
export function listRecordFilePaths(record: StoredRecord): string[] {
  switch (record.kind) {
    case 'document':
      return uniq(listDocumentFilePaths(record.value));
    case 'company':
      return uniq(listCompanyFilePaths(record.value));
    case 'engineer':
      return compact([record.value.savedSignature?.imagePath]);
    default:
      return [];
  }
}
