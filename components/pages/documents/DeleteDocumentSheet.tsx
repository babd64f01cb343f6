import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { showToast } from '@/components/common/showToast';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import type { Document } from '@/domain/document/schema';

interface DeleteDocumentSheetProps {
  isOpen: boolean;
  onClose(): void;
  document: Pick<Document, 'id' | 'reference' | 'status'>;
  onDeleted?(): void;
}

export function DeleteDocumentSheet({
  isOpen,
  onClose,
  document: { id, reference, status },
  onDeleted,
}: DeleteDocumentSheetProps): ReactElement {
  const { documents } = useServices();
  const deleteAction = useAsyncAction(async () => {
    await documents.deleteDocument(id);
    onClose();
    onDeleted?.();
    showToast({ message: `${reference} deleted`, tone: 'success' });
  });
  const contents = `${status === 'draft' ? '' : 'PDF, '}rooms, readings, photos and signatures`;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Delete ${reference}?`}
      message={`Its ${contents} go with it. This can’t be undone, and the reference won’t be used again.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={deleteAction.run}
    >
      {status === 'issued' && (
        <Banner
          tone="warning"
          title="This document has been issued"
          detail="To withdraw it and keep the record, choose Void from its menu instead."
        />
      )}
    </ConfirmSheet>
  );
}
