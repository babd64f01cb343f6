import { DOCUMENT_TYPES } from './documentTypes';
import type { Document } from './schema';

/** Returns, for example, "DS-0042" or "DS-0042-R1". */
export function formatReference({
  type,
  sequenceNumber,
  revision,
}: Pick<Document, 'type' | 'sequenceNumber' | 'revision'>): string {
  const baseReference = `${DOCUMENT_TYPES[type].prefix}-${String(sequenceNumber).padStart(4, '0')}`;
  return revision === 0 ? baseReference : `${baseReference}-R${revision}`;
}

/** Returns, for example, "Damp survey DS-0042": the mail subject and the PDF's file name. */
export function formatDocumentTitle({
  type,
  reference,
}: Pick<Document, 'type' | 'reference'>): string {
  return `${DOCUMENT_TYPES[type].label} ${reference}`;
}
