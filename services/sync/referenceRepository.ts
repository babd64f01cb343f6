import { and, eq, exists, max, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Document } from '@/domain/document/schema';
import type { Orm } from '@/services/database/database';
import { documents } from '@/services/database/schema/documents';

const otherDocuments = alias(documents, 'other_documents');

/** Returns each draft that shares its reference with an issued document or an older draft. */
export async function listCollidingDraftIds(orm: Orm): Promise<string[]> {
  const isOlder = sql`(${otherDocuments.createdAt}, ${otherDocuments.id}) < (${documents.createdAt}, ${documents.id})`;
  const referenceOwners = orm
    .select({ id: otherDocuments.id })
    .from(otherDocuments)
    .where(
      and(
        eq(otherDocuments.reference, documents.reference),
        or(ne(otherDocuments.status, 'draft'), isOlder),
      ),
    );
  const rows = await orm
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.status, 'draft'), exists(referenceOwners)))
    .orderBy(documents.createdAt, documents.id);
  return rows.map(({ id }) => id);
}

/** Returns the id of another document that was issued with the reference of `document`. */
export async function findIssuedDuplicateId(orm: Orm, document: Document): Promise<string | null> {
  const [row] = await orm
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(documents.reference, document.reference),
        ne(documents.id, document.id),
        ne(documents.status, 'draft'),
      ),
    );
  return row?.id ?? null;
}

/** Includes the revisions of an unrelated document that was issued with the same number. */
export async function readHighestRevision(
  orm: Orm,
  { type, sequenceNumber }: Document,
): Promise<number> {
  const [{ revision }] = await orm
    .select({ revision: max(documents.revision) })
    .from(documents)
    .where(and(eq(documents.type, type), eq(documents.sequenceNumber, sequenceNumber)));
  return revision ?? 0;
}
