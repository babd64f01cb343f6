import { useState, type ReactElement } from 'react';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { NumberField } from '@/components/common/NumberField';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { ItemSheet } from '@/components/pages/editor/ItemSheet';
import { useItemEditor } from '@/components/pages/editor/useItemEditor';
import { LIMITS } from '@/constants/limits';
import { extractPriceItem, findMatchingPriceItem } from '@/domain/costs/priceList';
import type { CostLine } from '@/domain/costs/schema';
import { useListPriceItemsQuery } from '@/services/redux/queries';
import { DampQuantityPills } from './DampQuantityPills';
import { PriceFields } from './PriceFields';

interface CostLineSheetProps {
  initialLine: CostLine;
  onClose(): void;
}

export function CostLineSheet({ initialLine, onClose }: CostLineSheetProps): ReactElement {
  const { catalog, createId } = useServices();
  const editor = useItemEditor('costLines', initialLine);
  const { item: line, updateItem } = editor;
  const [quantity, setQuantity] = useState<number | null>(line.quantityThousandths / 1000);
  const [isListingRequested, setIsListingRequested] = useState(false);
  const listedItem = findMatchingPriceItem(useListPriceItemsQuery().data ?? [], line);
  const isListed =
    listedItem?.unitPricePence === line.unitPricePence && listedItem.vatApplies === line.vatApplies;

  function changeQuantity(value: number | null): void {
    setQuantity(value);
    if (value !== null) updateItem({ quantityThousandths: Math.round(value * 1000) });
  }

  function selectDampLength(lengthM: number): void {
    changeQuantity(lengthM);
    updateItem({ unit: 'm' });
  }

  async function saveToPriceList(): Promise<void> {
    const value = extractPriceItem(listedItem?.id ?? createId(), line);
    await catalog.saveItem({ kind: 'priceItem', value });
    showToast({ message: 'Saved to your price list', tone: 'success' });
  }

  return (
    <ItemSheet
      editor={editor}
      onSaved={isListingRequested ? saveToPriceList : undefined}
      onClose={onClose}
    >
      <PriceFields
        item={line}
        onChange={updateItem}
        quantityField={
          <NumberField
            label="Quantity"
            isRequired
            decimalPlaces={3}
            min={0.001}
            max={LIMITS.quantity}
            value={quantity}
            onChange={changeQuantity}
          />
        }
        extraCheckbox={
          !isListed && (
            <CheckboxRow
              label={listedItem ? 'Update the price list' : 'Save to price list'}
              value={isListingRequested}
              onChange={setIsListingRequested}
            />
          )
        }
      >
        {['', 'm'].includes(line.unit) && <DampQuantityPills onSelect={selectDampLength} />}
      </PriceFields>
    </ItemSheet>
  );
}
