import type { ReactElement, ReactNode } from 'react';
import { RemoveButton } from '@/components/common/RemoveButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetButtonRow } from '@/components/common/SheetButtonRow';
import type { ItemEditor } from './useItemEditor';

interface ItemSheetProps<Item> {
  editor: ItemEditor<Item>;
  headerAction?: ReactNode;
  /** Runs once the item is saved. The sheet stays open if it rejects. */
  onSaved?(): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

/** The sheet around the fields of a `useItemEditor`. Mount it only while it is open. */
export function ItemSheet<Item>({
  editor,
  headerAction,
  onSaved,
  onClose,
  children,
}: ItemSheetProps<Item>): ReactElement {
  const noun = editor.itemName.toLowerCase();

  async function saveAndClose(): Promise<void> {
    if (!editor.saveItem()) return;
    await onSaved?.();
    onClose();
  }

  function discardAndClose(): void {
    editor.discardChanges();
    onClose();
  }

  function removeAndClose(): void {
    editor.removeItem();
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={`${editor.isNew ? 'New' : 'Edit'} ${noun}`}
      headerAction={headerAction}
      hasUnsavedChanges={editor.hasChanges}
      onClose={discardAndClose}
      footer={
        <SheetButtonRow submitLabel={`Save ${noun}`} onSubmit={saveAndClose}>
          {!editor.isNew && (
            <RemoveButton accessibilityLabel={`Remove ${noun}`} onPress={removeAndClose} />
          )}
        </SheetButtonRow>
      }
    >
      {children}
    </Sheet>
  );
}
