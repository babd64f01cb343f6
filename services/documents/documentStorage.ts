import type { Document } from '@/domain/document/schema';
import type { Orm, Transaction } from '@/services/database/database';
import { readDocument, readDocumentState } from '@/services/database/documentRepository';
import { writeRecord } from '@/services/database/recordRepository';
import { AppError } from '@/services/errors';

export async function loadDocument(orm: Orm, documentId: string): Promise<Document> {
  const document = await readDocument(orm, documentId);
  if (document === null) {
    throw new AppError(`Document ${documentId} does not exist.`, 'This document has been deleted.');
  }
  return document;
}

/** Upserts `draft`. A repeated save token is a no-op, and an issued document is never overwritten. */
export async function saveDraft(transaction: Transaction, draft: Document): Promise<void> {
  const storedState = await readDocumentState(transaction.orm, draft.id);
  if (
    storedState &&
    (storedState.saveToken === draft.saveToken || storedState.status !== 'draft')
  ) {
    return;
  }
  await writeRecord(transaction, { kind: 'document', value: draft });
}
