import { isEqual, omit } from 'es-toolkit';
import type { Document } from '@/domain/document/schema';
import type { StoredRecord } from '@/domain/records/schema';

/** The fields of a document that can differ although the user entered the same content. */
const GENERATED_FIELDS = [
  'reference',
  'sequenceNumber',
  'revision',
  'saveToken',
  'updatedAt',
] as const;

/** Returns null for a tombstone and for any other kind of record. */
export function getDocument(record: StoredRecord | null): Document | null {
  return record?.kind === 'document' ? record.value : null;
}

function getContent(record: StoredRecord | null): unknown {
  return record?.kind === 'document' ? omit(record.value, GENERATED_FIELDS) : record;
}

export function hasSameContent(first: StoredRecord | null, second: StoredRecord | null): boolean {
  return isEqual(getContent(first), getContent(second));
}

/** Returns the path of the issued PDF, which identifies one issue of a document, or ''. */
export function getIssueId(record: StoredRecord | null): string {
  return getDocument(record)?.issuedPdf?.path ?? '';
}
