import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { InfoRow } from '@/components/common/InfoRow';
import { RowList } from '@/components/common/RowList';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import type { Document } from '@/domain/document/schema';

interface DuplicateDocumentSheetProps {
  isOpen: boolean;
  onClose(): void;
  document: Pick<Document, 'id' | 'reference'>;
  onDuplicated(documentId: string): void;
}

export function DuplicateDocumentSheet({
  isOpen,
  onClose,
  document,
  onDuplicated,
}: DuplicateDocumentSheetProps): ReactElement {
  const { drafts } = useServices();
  const duplicateAction = useAsyncAction(async () => {
    onClose();
    const duplicate = await drafts.duplicateDocument(document.id);
    onDuplicated(duplicate.id);
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Duplicate ${document.reference}?`}
      message="The copy is a new draft with its own reference, ready for another visit."
      confirmLabel="Duplicate"
      onConfirm={duplicateAction.run}
    >
      <RowList>
        <InfoRow
          icon="check"
          tone="success"
          title="Copied"
          text="Customer, property, rooms, walls, fans, text and costs"
        />
        <InfoRow
          icon="minus"
          tone="neutral"
          title="Not copied"
          text="Signatures, dates, readings and their pins, checklist results and photos"
        />
      </RowList>
    </ConfirmSheet>
  );
}
