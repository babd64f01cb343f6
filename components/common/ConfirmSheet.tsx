import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { SheetOverlay } from './SheetOverlay';
import { SheetPortal } from './SheetPortal';

interface ConfirmSheetProps {
  isOpen: boolean;
  /** Called on cancel only. `onConfirm` closes the sheet itself once its work has succeeded. */
  onClose(): void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement | null {
  if (!isOpen) return null;

  return (
    <SheetPortal>
      <SheetOverlay
        title={title}
        isSwipeEnabled
        onRequestClose={onClose}
        footer={
          <>
            <Button
              isSubmit
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" onPress={onClose} />
          </>
        }
      >
        {!!message && <AppText color="textSecondary">{message}</AppText>}
        {children}
      </SheetOverlay>
    </SheetPortal>
  );
}
