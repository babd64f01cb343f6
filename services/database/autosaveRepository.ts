import { and, desc, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Document } from '@/domain/document/schema';
import { RECORD_SCHEMA_VERSION } from '@/domain/records/schema';
import type { Orm, Transaction } from './database';
import { autosaves, documents } from './schema/documents';

export type RecoveredDraft = Pick<Document, 'id' | 'reference' | 'updatedAt'>;

export async function writeAutosave({ orm }: Transaction, document: Document): Promise<void> {
  const row = { documentId: document.id, schemaVersion: RECORD_SCHEMA_VERSION, document };
  // A delete and an insert serialise the document once, where an upsert would bind it twice.
  await orm.delete(autosaves).where(eq(autosaves.documentId, document.id));
  await orm.insert(autosaves).values(row);
}

export async function deleteAutosave(
  { orm, changedTopics }: Transaction,
  documentId: string,
): Promise<void> {
  await orm.delete(autosaves).where(eq(autosaves.documentId, documentId));
  changedTopics.add('autosave');
}

export async function listAutosavedDocuments(orm: Orm): Promise<Document[]> {
  const rows = await orm.select().from(autosaves).where(isNotNull(autosaves.document));
  return compact(rows.map(({ document }) => document));
}

export async function markAutosaveRecovered(
  { orm }: Transaction,
  documentId: string,
): Promise<void> {
  await orm.update(autosaves).set({ document: null }).where(eq(autosaves.documentId, documentId));
}

export function listRecoveredDrafts(orm: Orm): Promise<RecoveredDraft[]> {
  const recoveredIds = orm
    .select({ id: autosaves.documentId })
    .from(autosaves)
    .where(isNull(autosaves.document));
  return orm
    .select({ id: documents.id, reference: documents.reference, updatedAt: documents.updatedAt })
    .from(documents)
    .where(and(inArray(documents.id, recoveredIds), eq(documents.status, 'draft')))
    .orderBy(desc(documents.updatedAt));
}
