import { type ReactElement, useState } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';
import type { SheetContentProps } from './SheetBody';
import { SheetOverlay } from './SheetOverlay';
import { SheetPortal } from './SheetPortal';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose(): void;
  /** Asks before a dismissal calls `onClose`. */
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
  if (!isOpen && isConfirmingDiscard) setIsConfirmingDiscard(false);
  if (!isOpen) return null;

  const requestClose = hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <SheetPortal>
        <SheetOverlay
          {...contentProps}
          onRequestClose={isDismissible ? requestClose : undefined}
          isSwipeEnabled={isDismissible && !hasUnsavedChanges}
        />
      </SheetPortal>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}
