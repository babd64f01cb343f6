import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { applyEdit } from '@/domain/document/applyEdit';
import { getEditRefusal } from '@/domain/document/editPermissions';
import type { DocumentEdit } from '@/domain/document/edits';
import type { Document } from '@/domain/document/schema';

type DocumentVersion = Pick<Document, 'saveToken' | 'updatedAt'>;

export interface EditorState {
  /** Set before the document has loaded, so that sync leaves it alone from then on. */
  openDocumentId: string | null;
  isLoaded: boolean;
  /** Kept after closing, so that a screen or sheet can still render while it animates out. */
  document: Document | null;
  /** The version of `document` that was last saved or autosaved. */
  writtenSaveToken: string | null;
  writtenAt: string | null;
  /** The cause of the last failed write, in the user's words. */
  saveError: string | null;
}

const initialState: EditorState = {
  openDocumentId: null,
  isLoaded: false,
  document: null,
  writtenSaveToken: null,
  writtenAt: null,
  saveError: null,
};

export const { actions: editorActions, reducer: editorReducer } = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    documentRequested(state, { payload: documentId }: PayloadAction<string>) {
      state.openDocumentId = documentId;
    },
    documentLoaded: (_state, { payload: document }: PayloadAction<Document>) => ({
      openDocumentId: document.id,
      isLoaded: true,
      document,
      writtenSaveToken: document.saveToken,
      writtenAt: document.updatedAt,
      saveError: null,
    }),
    documentClosed(state) {
      state.openDocumentId = null;
      state.isLoaded = false;
    },
    editApplied(state, { payload }: PayloadAction<DocumentVersion & { edit: DocumentEdit }>) {
      const { edit, ...version } = payload;
      // `applyEdit` is pure, so it takes the plain document and avoids the cost of Immer's proxies.
      const document = original(state)?.document;
      if (document && getEditRefusal(document, edit) === null) {
        state.document = { ...applyEdit(document, edit), ...version };
      }
    },
    saveSucceeded(state, { payload }: PayloadAction<DocumentVersion>) {
      state.writtenSaveToken = payload.saveToken;
      state.writtenAt = payload.updatedAt;
      state.saveError = null;
    },
    saveFailed(state, { payload: message }: PayloadAction<string>) {
      state.saveError = message;
    },
  },
});

export function selectOpenDocument({ editor }: { editor: EditorState }): Document | null {
  return editor.isLoaded ? editor.document : null;
}
