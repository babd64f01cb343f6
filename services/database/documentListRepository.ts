import { and, desc, eq, exists, gt, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { pick } from 'es-toolkit';
import type { DocumentType } from '@/domain/document/documentTypes';
import type { Document, DocumentStatus } from '@/domain/document/schema';
import { parseSearchTerms } from '@/domain/document/search';
import type { Orm } from './database';
import { documents } from './schema/documents';

export const DOCUMENT_PAGE_SIZE = 30;

export const SUMMARY_FIELDS = [
  'id',
  'type',
  'status',
  'reference',
  'updatedAt',
  'customerName',
  'customerPhone',
  'customerEmail',
  'propertyLine1',
  'propertyLine2',
  'town',
  'postcode',
] as const;

export interface DocumentSummary extends Pick<Document, (typeof SUMMARY_FIELDS)[number]> {
  /** A later revision has been issued. */
  isSuperseded: boolean;
  /** This document and another were both issued with this reference, on different devices. */
  hasDuplicateReference: boolean;
}

export interface DocumentFilter {
  query: string;
  type: DocumentType | null;
  status: DocumentStatus | null;
}

export const EMPTY_DOCUMENT_FILTER: DocumentFilter = { query: '', type: null, status: null };

/** The last document of the previous page. */
export type DocumentCursor = Pick<Document, 'updatedAt' | 'id'>;

const otherDocuments = alias(documents, 'other_documents');

function buildTermCondition(term: string): SQL {
  const pattern = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${documents.searchText} like ${pattern} escape '\\'`;
}

/** Builds a column that is true when another issued or void document meets `conditions`. */
function buildIssuedMatchColumn(orm: Orm, ...conditions: SQL[]): SQL<boolean> {
  const matches = orm
    .select({ id: otherDocuments.id })
    .from(otherDocuments)
    .where(and(isNotNull(otherDocuments.issuedAt), ...conditions));
  return exists(matches).mapWith(Boolean);
}

/** Returns one page of the documents that match `filter`, most recently edited first. */
export function listDocumentSummaries(
  orm: Orm,
  { query, type, status }: DocumentFilter,
  cursor: DocumentCursor | null,
): Promise<DocumentSummary[]> {
  const conditions = parseSearchTerms(query).map(buildTermCondition);
  if (type) conditions.push(eq(documents.type, type));
  if (status) conditions.push(eq(documents.status, status));
  if (cursor) {
    conditions.push(
      sql`(${documents.updatedAt}, ${documents.id}) < (${cursor.updatedAt}, ${cursor.id})`,
    );
  }

  return orm
    .select({
      ...pick(documents, SUMMARY_FIELDS),
      isSuperseded: buildIssuedMatchColumn(
        orm,
        eq(otherDocuments.originalId, documents.originalId),
        gt(otherDocuments.revision, documents.revision),
      ),
      hasDuplicateReference: buildIssuedMatchColumn(
        orm,
        eq(otherDocuments.reference, documents.reference),
        ne(otherDocuments.id, documents.id),
        isNotNull(documents.issuedAt),
      ),
    })
    .from(documents)
    .where(and(...conditions))
    .orderBy(desc(documents.updatedAt), desc(documents.id))
    .limit(DOCUMENT_PAGE_SIZE);
}

export async function findDraftRevisionId(orm: Orm, originalId: string): Promise<string | null> {
  const [row] = await orm
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(documents.originalId, originalId),
        eq(documents.status, 'draft'),
        gt(documents.revision, 0),
      ),
    );
  return row?.id ?? null;
}

export type RevisionKey = Pick<Document, 'originalId' | 'revision'>;
export type LaterRevision = Pick<Document, 'id' | 'reference' | 'status'>;

/** Returns the highest issued or void revision above `revision`. */
export async function findLaterRevision(
  orm: Orm,
  { originalId, revision }: RevisionKey,
): Promise<LaterRevision | null> {
  const [row] = await orm
    .select({ id: documents.id, reference: documents.reference, status: documents.status })
    .from(documents)
    .where(
      and(
        eq(documents.originalId, originalId),
        gt(documents.revision, revision),
        isNotNull(documents.issuedAt),
      ),
    )
    .orderBy(desc(documents.revision))
    .limit(1);
  return row ?? null;
}
