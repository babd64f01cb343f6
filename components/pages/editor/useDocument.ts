import { invariant, pick } from 'es-toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { isContentLocked } from '@/domain/document/editPermissions';
import type { Document } from '@/domain/document/schema';
import type { RootState } from '@/services/redux/store';

export function selectEditorDocument({ editor }: RootState): Document {
  invariant(editor.document, 'An editor component rendered before a document was loaded.');
  return editor.document;
}

/**
 * Returns part of the open document, and re-renders when a shallow comparison finds it changed.
 * `select` runs on every keystroke, so it picks stored values and leaves deriving to `useMemo`.
 * While `isPaused`, it keeps returning the previous selection.
 */
export function useDocument<Selection>(
  select: (document: Document) => Selection,
  { isPaused = false } = {},
): Selection {
  return useSelector(
    (state: RootState) => select(selectEditorDocument(state)),
    (previous, next) => isPaused || shallowEqual(previous, next),
  );
}

/** Returns the fields `names` of the open document, and re-renders when one of them changes. */
export function useDocumentFields<Name extends keyof Document>(
  ...names: Name[]
): Pick<Document, Name> {
  return useDocument((document) => pick(document, names));
}

/** Returns true when the open document is issued, void or signed by the customer. */
export function useIsReadOnly(): boolean {
  return useDocument(isContentLocked);
}
