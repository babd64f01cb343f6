import { attemptAsync, uniqBy } from 'es-toolkit';
import type { Document } from '@/domain/document/schema';
import {
  includesSearchTerms,
  normalizeSearchText,
  parseSearchTerms,
} from '@/domain/document/search';
import {
  deleteAutosave,
  listRecoveredDrafts,
  type RecoveredDraft,
} from '@/services/database/autosaveRepository';
import {
  EMPTY_DOCUMENT_FILTER,
  findLaterRevision,
  listDocumentSummaries,
  type DocumentCursor,
  type DocumentFilter,
  type DocumentSummary,
  type LaterRevision,
  type RevisionKey,
} from '@/services/database/documentListRepository';
import { deleteCachedReports } from '@/services/report/reportCache';
import type { ServiceContext } from '@/services/serviceContext';
import { loadDocument } from './documentStorage';
import type { EditorSession } from './editorSession';

const MAX_CUSTOMER_SUGGESTIONS = 3;

/** Finds and deletes stored documents. */
export interface DocumentService {
  /** Returns the saved document, without the unsaved changes of an open editor. */
  getDocument(documentId: string): Promise<Document>;
  listDocuments(filter: DocumentFilter, cursor?: DocumentCursor | null): Promise<DocumentSummary[]>;
  /** Returns the latest document of each customer whose name matches, other than `excludedId`. */
  findCustomers(name: string, excludedId: string): Promise<DocumentSummary[]>;
  findLaterRevision(key: RevisionKey): Promise<LaterRevision | null>;
  listRecoveredDrafts(): Promise<RecoveredDraft[]>;
  dismissRecoveredDraft(documentId: string): Promise<void>;
  deleteDocument(documentId: string): Promise<void>;
}

export function createDocumentService(
  { device, database, files }: ServiceContext,
  editorSession: EditorSession,
): DocumentService {
  const listDocuments: DocumentService['listDocuments'] = (filter, cursor = null) =>
    database.runQuery((orm) => listDocumentSummaries(orm, filter, cursor));

  return {
    getDocument: (documentId) => database.runQuery((orm) => loadDocument(orm, documentId)),
    listDocuments,
    async findCustomers(name, excludedId) {
      const terms = parseSearchTerms(name);
      if (terms.length === 0) return [];
      const summaries = await listDocuments({ ...EMPTY_DOCUMENT_FILTER, query: name });
      const matches = summaries.filter(
        ({ id, customerName }) => id !== excludedId && includesSearchTerms(customerName, terms),
      );
      return uniqBy(matches, ({ customerName }) => normalizeSearchText(customerName)).slice(
        0,
        MAX_CUSTOMER_SUGGESTIONS,
      );
    },
    findLaterRevision: (key) => database.runQuery((orm) => findLaterRevision(orm, key)),
    listRecoveredDrafts: () => database.runQuery(listRecoveredDrafts),
    dismissRecoveredDraft: (documentId) =>
      database.runTransaction((transaction) => deleteAutosave(transaction, documentId)),
    async deleteDocument(documentId) {
      await editorSession.deleteDocument(documentId);
      // A draft that is still open failed to save, and may need the space that this frees.
      await files.deleteReleasedFiles({ isForced: true });
      await deleteCachedReports(device.fileStore, documentId);
      // The delete is committed. After a failure here, later commits overwrite the log.
      await attemptAsync(database.truncateLog);
    },
  };
}
