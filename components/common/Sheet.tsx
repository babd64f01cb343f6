import { type ReactElement, useState } from 'react';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { InvalidTextCountContext } from './invalidText';
import type { SheetContentProps } from './SheetBody';
import { SheetOverlay } from './SheetOverlay';
import { SheetPortal } from './SheetPortal';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose(): void;
  /** Asks before a dismissal calls `onClose`. Invalid text in a field has the same effect. */
  hasUnsavedChanges?: boolean;
  /** Set it to false during work that the user must not interrupt. */
  isDismissible?: boolean;
}

/** The app's bottom sheet. Its children are mounted only while it is open. */
export function Sheet({
  isOpen,
  onClose,
  hasUnsavedChanges,
  isDismissible = true,
  ...contentProps
}: SheetProps): ReactElement | null {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [invalidTextCount, setInvalidTextCount] = useState(0);
  if (!isOpen && isConfirmingDiscard) setIsConfirmingDiscard(false);
  if (!isOpen) return null;

  const needsConfirmation = hasUnsavedChanges || invalidTextCount > 0;
  const requestClose = needsConfirmation ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <SheetPortal>
        <InvalidTextCountContext value={setInvalidTextCount}>
          <SheetOverlay
            {...contentProps}
            onRequestClose={isDismissible ? requestClose : undefined}
            isSwipeEnabled={isDismissible && !needsConfirmation}
          />
        </InvalidTextCountContext>
      </SheetPortal>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}
