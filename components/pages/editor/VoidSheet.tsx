import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { useServices } from '@/components/hooks/useServices';
import { isBlank } from '@/domain/format/text';
import { useDocumentFields } from './useDocument';

export function VoidSheet({ onClose }: { onClose(): void }): ReactElement {
  const { issue } = useServices();
  const { id, reference } = useDocumentFields('id', 'reference');
  const [reason, setReason] = useState('');

  async function voidDocument(): Promise<void> {
    await issue.voidDocument(id, reason);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Void ${reference}?`}
      hasUnsavedChanges={!isBlank(reason)}
      footer={<Button isSubmit label="Void document" variant="danger" onPress={voidDocument} />}
    >
      <AppText color="textSecondary">
        The record is kept, and any copy you share from now on is stamped VOID. This can’t be
        undone.
      </AppText>
      <TextField
        label="Reason"
        value={reason}
        onChangeText={setReason}
        placeholder="For example, wrong customer"
        error={isBlank(reason) ? 'Say why this document is void' : null}
      />
    </Sheet>
  );
}
