import type { ReactElement } from 'react';
import { RemoveButton } from '@/components/common/RemoveButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetButtonRow } from '@/components/common/SheetButtonRow';
import { showToast } from '@/components/common/showToast';
import { useFormValues } from '@/components/common/useFormValues';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import { extractPriceItem } from '@/domain/costs/priceList';
import type { PriceItem } from '@/domain/costs/schema';
import { isBlank } from '@/domain/format/text';
import { useListPriceItemsQuery } from '@/services/redux/queries';
import { PriceFields } from './PriceFields';

interface PriceItemSheetProps {
  /** A new item has no description. */
  initialItem: PriceItem;
  onClose(): void;
}

export function PriceItemSheet({ initialItem, onClose }: PriceItemSheetProps): ReactElement {
  const { catalog } = useServices();
  const { data: items = [] } = useListPriceItemsQuery();
  // Sync can change the stored item while its sheet is open.
  const savedItem = items.find(({ id }) => id === initialItem.id) ?? initialItem;
  const { values, updateValues, hasChanges } = useFormValues(savedItem);
  const isNew = isBlank(initialItem.description);

  const saveAction = useAsyncAction(async () => {
    await catalog.saveItem({ kind: 'priceItem', value: extractPriceItem(values.id, values) });
    onClose();
  });
  const restoreAction = useAsyncAction(() =>
    catalog.saveItem({ kind: 'priceItem', value: savedItem }),
  );
  const removeAction = useAsyncAction(async () => {
    await catalog.deleteItem('priceItem', initialItem.id);
    onClose();
    showToast({
      message: 'Price removed',
      action: { label: 'Undo', onPress: restoreAction.run },
    });
  });

  return (
    <Sheet
      isOpen
      title={isNew ? 'New price' : 'Edit price'}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={
        <SheetButtonRow submitLabel="Save price" onSubmit={saveAction.run}>
          {!isNew && <RemoveButton accessibilityLabel="Remove price" onPress={removeAction.run} />}
        </SheetButtonRow>
      }
    >
      <PriceFields item={values} onChange={updateValues} />
    </Sheet>
  );
}
