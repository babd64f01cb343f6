import { compact, uniq } from 'es-toolkit';
import type { Company } from '@/domain/company/schema';
import type { Document } from '@/domain/document/schema';
import type { StoredRecord } from './schema';

function listCompanyFilePaths({ logoPath, accreditations }: Company): string[] {
  return compact([logoPath, ...accreditations.map(({ badgePath }) => badgePath)]);
}

function listDocumentFilePaths({
  photos,
  signatures,
  issuedPdf,
  issuedBranding,
}: Document): string[] {
  return [
    ...photos.flatMap((photo) => [photo.filePath, photo.printImagePath, photo.thumbnailPath]),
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
