import { attemptAsync } from 'es-toolkit';
import debounce from 'es-toolkit/compat/debounce';
import { applyEdit } from '@/domain/document/applyEdit';
import { getEditRefusal } from '@/domain/document/editPermissions';
import type { DocumentEdit } from '@/domain/document/edits';
import type { Document } from '@/domain/document/schema';
import type { PendingScan } from '@/domain/settings/schema';
import { deleteAutosave, writeAutosave } from '@/services/database/autosaveRepository';
import type { Transaction } from '@/services/database/database';
import { deleteRecord, writeRecord } from '@/services/database/recordRepository';
import { writePendingScan } from '@/services/database/settingsRepository';
import { AppError, describeError } from '@/services/errors';
import { editorActions, selectOpenDocument } from '@/services/redux/editorSlice';
import type { AppStore } from '@/services/redux/store';
import type { ServiceContext } from '@/services/serviceContext';
import { createTaskQueue } from '@/services/taskQueue';
import { loadDocument, saveDraft } from './documentStorage';

const AUTOSAVE_DELAY_MS = 1_000;
const AUTOSAVE_MAX_DELAY_MS = 10_000;

/** Holds at most one document in the Redux store and keeps the database up to date with it. */
export interface EditorSession {
  /** Returns the id of the document that is open or being opened. */
  getOpenDocumentId(): string | null;
  /** Returns the open document with its unsaved changes. */
  getOpenDocument(): Document | null;
  /** Saves and closes any other open document first. */
  openDocument(documentId: string): Promise<void>;
  /** Saves and closes `documentId` if it is open. After a failed save it stays open. */
  closeDocument(documentId: string): Promise<void>;
  /** Edits the open document and schedules an autosave. Throws an `AppError` when refused. */
  editOpenDocument(documentId: string, edit: DocumentEdit): void;
  /** Edits `documentId`, open or not, for work that can outlast the editor. Resolves once written. */
  editDocument(documentId: string, edit: DocumentEdit): Promise<void>;
  /** Replaces `documentId`, open or not, with the result of `update` in one transaction. */
  updateDocument(documentId: string, update: (document: Document) => Document): Promise<Document>;
  /** Deletes `documentId`, and closes it without saving. After a failed delete it stays open. */
  deleteDocument(documentId: string): Promise<void>;
  /** Writes a pending autosave now. A failure is reported through the store's `saveError`. */
  flushAutosave(): Promise<void>;
  saveOpenDocument(): Promise<void>;
  /** Autosaves the open draft with `scan` beside it, or with none. A failure sets `saveError`. */
  setPendingScan(scan: PendingScan | null): Promise<void>;
}

/** Returns true for the edits that a keystroke makes. Every other edit is autosaved at once. */
function isTypingEdit(edit: DocumentEdit): boolean {
  if (edit.kind === 'updateItem') {
    return (
      ['defects', 'fans', 'treatments', 'costLines'].includes(edit.list) ||
      ['caption', 'name', 'air'].some((name) => name in edit.changes)
    );
  }
  return edit.kind === 'updateFields' || edit.kind === 'updateGroup';
}

function assertEditAllowed(document: Document, edit: DocumentEdit): void {
  const refusal = getEditRefusal(document, edit);
  if (refusal !== null) {
    throw new AppError(`Document ${document.id} refused the ${edit.kind} edit.`, refusal);
  }
}

export function createEditorSession(
  { device, database, files, createId }: ServiceContext,
  store: AppStore,
): EditorSession {
  const enqueueTask = createTaskQueue();
  // The versions that Undo may restore from. Closing deletes the files of a removed photo.
  const restorableSaveTokens = new Set<string>();
  const getOpenDocumentId = (): string | null => store.getState().editor.openDocumentId;
  const getOpenDocument = (): Document | null => selectOpenDocument(store.getState());
  const hasUnwrittenEdits = (): boolean => {
    const document = getOpenDocument();
    return document !== null && document.saveToken !== store.getState().editor.writtenSaveToken;
  };
  const createVersion = (): Pick<Document, 'saveToken' | 'updatedAt'> => ({
    saveToken: createId(),
    updatedAt: device.clock.getCurrentTime().toISOString(),
  });

  async function writeOpenDraft(
    write: (transaction: Transaction, draft: Document) => Promise<void>,
  ): Promise<void> {
    scheduleAutosave.cancel();
    const draft = getOpenDocument();
    if (draft?.status !== 'draft') return;
    try {
      await database.runTransaction((transaction) => write(transaction, draft));
      store.dispatch(editorActions.saveSucceeded(draft));
    } catch (error) {
      store.dispatch(editorActions.saveFailed(describeError(error)));
      throw error;
    }
  }

  async function autosaveOpenDraft(): Promise<void> {
    if (hasUnwrittenEdits()) await writeOpenDraft(writeAutosave);
  }

  /** One transaction, so that a saved scan is in the draft before it stops being pending. */
  function autosaveWithScan(scan: PendingScan | null): Promise<void> {
    return writeOpenDraft(async (transaction, draft) => {
      await writeAutosave(transaction, draft);
      await writePendingScan(transaction, draft.id, scan);
    });
  }

  function saveOpenDraft(): Promise<void> {
    return writeOpenDraft(async (transaction, draft) => {
      await saveDraft(transaction, draft);
      await deleteAutosave(transaction, draft.id);
    });
  }

  async function flushAutosave(): Promise<void> {
    await attemptAsync(() => enqueueTask(autosaveOpenDraft));
  }

  const scheduleAutosave = debounce(flushAutosave, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
  });

  async function closeOpenDocument(): Promise<void> {
    restorableSaveTokens.clear();
    await saveOpenDraft();
    // `editOpenDocument` does not wait for the queue, so an edit can arrive during the save.
    while (hasUnwrittenEdits()) await saveOpenDraft();
    store.dispatch(editorActions.documentClosed());
    await files.deleteReleasedFiles();
  }

  function dispatchEdit(documentId: string, edit: DocumentEdit): void {
    const document = getOpenDocument();
    if (document?.id !== documentId) {
      throw new AppError(`Document ${documentId} is not open.`, 'Open the document to change it.');
    }
    assertEditAllowed(document, edit);
    if (edit.kind === 'removeItem') restorableSaveTokens.add(document.saveToken);
    if (edit.kind === 'restoreItem' && !restorableSaveTokens.has(edit.source.saveToken)) {
      throw new AppError(
        `Document ${documentId} was closed after the removal of item ${edit.id}.`,
        'That can’t be undone now that the document has been closed.',
      );
    }
    store.dispatch(editorActions.editApplied({ edit, ...createVersion() }));
  }

  async function updateDocument(
    documentId: string,
    update: (document: Document) => Document,
  ): Promise<Document> {
    const isOpen = getOpenDocumentId() === documentId;
    if (isOpen) await saveOpenDraft();
    const document = await database.runTransaction(async (transaction) => {
      const value = {
        ...update(await loadDocument(transaction.orm, documentId)),
        ...createVersion(),
      };
      await writeRecord(transaction, { kind: 'document', value });
      return value;
    });
    if (isOpen) store.dispatch(editorActions.documentLoaded(document));
    return document;
  }

  return {
    getOpenDocumentId,
    getOpenDocument,
    flushAutosave,
    openDocument: (documentId) =>
      enqueueTask(async () => {
        if (getOpenDocument()?.id === documentId) return;
        if (getOpenDocumentId() !== null) await closeOpenDocument();
        store.dispatch(editorActions.documentRequested(documentId));
        const document = await database.runQuery((orm) => loadDocument(orm, documentId));
        store.dispatch(editorActions.documentLoaded(document));
      }),
    closeDocument: (documentId) =>
      enqueueTask(async () => {
        if (getOpenDocumentId() === documentId) await closeOpenDocument();
      }),
    editOpenDocument(documentId, edit) {
      dispatchEdit(documentId, edit);
      void (isTypingEdit(edit) ? scheduleAutosave() : flushAutosave());
    },
    editDocument: (documentId, edit) =>
      enqueueTask(async () => {
        if (getOpenDocument()?.id === documentId) {
          dispatchEdit(documentId, edit);
          await autosaveOpenDraft();
          return;
        }
        await updateDocument(documentId, (document) => {
          assertEditAllowed(document, edit);
          return applyEdit(document, edit);
        });
      }),
    updateDocument: (documentId, update) => enqueueTask(() => updateDocument(documentId, update)),
    deleteDocument: (documentId) =>
      enqueueTask(async () => {
        await database.runTransaction(async (transaction) => {
          await deleteRecord(transaction, { kind: 'document', id: documentId });
          await writePendingScan(transaction, documentId, null);
        });
        if (getOpenDocumentId() === documentId) store.dispatch(editorActions.documentClosed());
      }),
    saveOpenDocument: () => enqueueTask(saveOpenDraft),
    async setPendingScan(scan) {
      await attemptAsync(() => enqueueTask(() => autosaveWithScan(scan)));
    },
  };
}
