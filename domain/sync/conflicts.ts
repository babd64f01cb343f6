import type { Document } from '@/domain/document/schema';
import type { RecordKey, StoredRecord } from '@/domain/records/schema';

/** A record with a fixed id, which therefore cannot have a copy. */
export type SingletonRecord = Extract<StoredRecord, { kind: 'company' | 'engineer' | 'template' }>;
export type CopyableRecord = Exclude<StoredRecord, SingletonRecord>;

export type ConflictDetail =
  /** The record `copyId` holds the content that lost. */
  | { type: 'copied'; copyId: string }
  /** The user may choose `replacedRecord` over the current record. */
  | { type: 'replaced'; replacedRecord: SingletonRecord }
  /** The record is what had arrived of a document whose upload never finished. */
  | { type: 'recovered'; missingPhotoCount: number; isUnsigned: boolean }
  | { type: 'deletionReverted' }
  | { type: 'renumbered'; previousReference: string }
  | { type: 'duplicateReference'; otherId: string }
  | { type: 'voidedTwice'; otherReason: string };

/** Something that sync decided about a record, kept until the user has seen it. */
export interface Conflict extends RecordKey {
  conflictId: number;
  detail: ConflictDetail;
}

export const CONFLICT_DOCUMENT_FIELDS = [
  'id',
  'type',
  'status',
  'reference',
  'updatedAt',
  'customerName',
  'propertyLine1',
] as const;
type ConflictDocument = Pick<Document, (typeof CONFLICT_DOCUMENT_FIELDS)[number]>;

export type ConflictSubject =
  Exclude<StoredRecord, { kind: 'document' }> | { kind: 'document'; value: ConflictDocument };

export interface ConflictView extends Conflict {
  /** The current state of the record, followed by that of its copy or duplicate. */
  subjects: ConflictSubject[];
}

export function listSubjectIds({ id, detail }: Conflict): string[] {
  if (detail.type === 'copied') return [id, detail.copyId];
  return detail.type === 'duplicateReference' ? [id, detail.otherId] : [id];
}

export function isSingletonRecord(record: ConflictSubject): record is SingletonRecord {
  return record.kind === 'company' || record.kind === 'engineer' || record.kind === 'template';
}

/** Returns `record` under `copyId`. The copy of an unissued original starts its own revisions. */
export function copyRecord(record: CopyableRecord, copyId: string): CopyableRecord {
  if (
    record.kind === 'document' &&
    record.value.status === 'draft' &&
    record.value.revision === 0
  ) {
    return { kind: 'document', value: { ...record.value, id: copyId, originalId: copyId } };
  }
  return { ...record, value: { ...record.value, id: copyId } } as CopyableRecord;
}
