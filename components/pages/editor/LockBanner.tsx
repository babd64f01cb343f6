import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { formatLongDate } from '@/domain/format/dates';
import { EditorBanner } from './EditorBanner';
import { IssuedBanner } from './IssuedBanner';
import { useDocumentFields, useIsReadOnly } from './useDocument';
import { useDocumentActions } from './useDocumentActions';

/** Says why the open document is read-only, and lets the user unlock a signed draft. */
export function LockBanner(): ReactElement | null {
  const isReadOnly = useIsReadOnly();
  const { issuedAt, voidedAt, voidReason } = useDocumentFields(
    'issuedAt',
    'voidedAt',
    'voidReason',
  );
  const { removeSignature } = useDocumentActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function unlockDraft(): void {
    removeSignature('customer');
    setIsConfirming(false);
  }

  if (!isReadOnly) return null;
  if (voidedAt !== null) {
    return (
      <EditorBanner
        tone="neutral"
        icon="cancel"
        title={`Voided on ${formatLongDate(voidedAt)}`}
        detail={voidReason}
      />
    );
  }
  if (issuedAt !== null) return <IssuedBanner issuedAt={issuedAt} />;

  return (
    <>
      <EditorBanner
        icon="lock-outline"
        title="Signed by the customer"
        action={{ label: 'Edit', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Edit this document?"
        message="The customer signed it as it stands. Editing removes their signature, so they will need to sign again."
        confirmLabel="Remove signature and edit"
        isDestructive
        onConfirm={unlockDraft}
      />
    </>
  );
}
