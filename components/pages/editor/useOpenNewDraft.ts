import { useAsyncAction, type AsyncAction } from '@/components/hooks/useAsyncAction';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { Document } from '@/domain/document/schema';
import { useDocument } from './useDocument';

/** Returns an action that creates a draft from the open document and switches the editor to it. */
export function useOpenNewDraft(
  createDraft: (sourceId: string) => Promise<Document>,
): AsyncAction<[]> {
  const navigation = useAppNavigation();
  const sourceId = useDocument(({ id }) => id);

  return useAsyncAction(async () => {
    const draft = await createDraft(sourceId);
    navigation.replace('Editor', { documentId: draft.id });
  });
}
