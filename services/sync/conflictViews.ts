import { inArray } from 'drizzle-orm';
import { compact, differenceBy, isEqual, pick } from 'es-toolkit';
import {
  CONFLICT_DOCUMENT_FIELDS,
  listSubjectIds,
  type Conflict,
  type ConflictSubject,
  type ConflictView,
} from '@/domain/sync/conflicts';
import type { Orm, Transaction } from '@/services/database/database';
import { readRecord } from '@/services/database/recordRepository';
import { documents } from '@/services/database/schema/documents';
import { deleteConflict, listConflicts } from './conflictRepository';

async function readDocumentSubjects(
  orm: Orm,
  conflicts: Conflict[],
): Promise<Map<string, ConflictSubject>> {
  const rows = await orm
    .select(pick(documents, CONFLICT_DOCUMENT_FIELDS))
    .from(documents)
    .where(inArray(documents.id, conflicts.flatMap(listSubjectIds)));
  return new Map(rows.map((value) => [value.id, { kind: 'document', value }]));
}

/** Omits a conflict that is settled: one of its records is deleted, or its two versions now match. */
export async function listConflictViews(orm: Orm): Promise<ConflictView[]> {
  const conflicts = await listConflicts(orm);
  const documentSubjects = await readDocumentSubjects(orm, conflicts);
  const views = [];
  for (const conflict of conflicts) {
    const { kind, detail } = conflict;
    const subjects = [];
    for (const id of listSubjectIds(conflict)) {
      subjects.push(
        kind === 'document' ? documentSubjects.get(id) : await readRecord(orm, { kind, id }),
      );
    }
    const isMatch = detail.type === 'replaced' && isEqual(detail.replacedRecord, subjects[0]);
    if (subjects.every(Boolean) && !isMatch) {
      views.push({ ...conflict, subjects: compact(subjects) });
    }
  }
  return views;
}

export async function deleteSettledConflicts(transaction: Transaction): Promise<void> {
  const conflicts = await listConflicts(transaction.orm);
  const openConflicts = await listConflictViews(transaction.orm);
  for (const conflict of differenceBy(conflicts, openConflicts, ({ conflictId }) => conflictId)) {
    await deleteConflict(transaction, conflict);
  }
}
