import { inArray } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';
import {
  CONFLICT_DOCUMENT_FIELDS,
  listSubjectIds,
  type Conflict,
  type ConflictSubject,
  type ConflictView,
} from '@/domain/sync/conflicts';
import type { Orm } from '@/services/database/database';
import { readRecord } from '@/services/database/recordRepository';
import { documents } from '@/services/database/schema/documents';
import { listConflicts } from './conflictRepository';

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

/** Omits a conflict that the user has settled by deleting one of its records. */
export async function listConflictViews(orm: Orm): Promise<ConflictView[]> {
  const conflicts = await listConflicts(orm);
  const documentSubjects = await readDocumentSubjects(orm, conflicts);
  const views = [];
  for (const conflict of conflicts) {
    const { kind } = conflict;
    const subjects = [];
    for (const id of listSubjectIds(conflict))
      subjects.push(
        kind === 'document' ? documentSubjects.get(id) : await readRecord(orm, { kind, id }),
      );
    if (subjects.every(Boolean)) views.push({ ...conflict, subjects: compact(subjects) });
  }
  return views;
}
