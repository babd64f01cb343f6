import type { ReactElement } from 'react';
import { Sheet } from '@/components/common/Sheet';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import { DOCUMENT_TYPES, type DocumentType } from '@/domain/document/documentTypes';
import { DocumentTypeList } from './DocumentTypeList';

interface NewDocumentSheetProps {
  isOpen: boolean;
  onClose(): void;
  onCreated(documentId: string): void;
}

export function NewDocumentSheet({
  isOpen,
  onClose,
  onCreated,
}: NewDocumentSheetProps): ReactElement {
  const { drafts } = useServices();
  const createAction = useAsyncAction(async (type: DocumentType) => {
    onClose();
    const draft = await drafts.createDraft(type);
    onCreated(draft.id);
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="New document">
      <DocumentTypeList
        getSubtitle={(type) => DOCUMENT_TYPES[type].description}
        onSelect={createAction.run}
      />
    </Sheet>
  );
}
