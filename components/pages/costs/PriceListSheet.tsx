import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { createPriceItem } from '@/domain/costs/priceList';
import type { PriceItem } from '@/domain/costs/schema';
import { PriceItemSheet } from './PriceItemSheet';
import { PriceList } from './PriceList';

interface PriceListSheetProps {
  onSelect(item: PriceItem): void;
  onClose(): void;
}

export function PriceListSheet({ onSelect, onClose }: PriceListSheetProps): ReactElement {
  const { createId } = useServices();
  const [newItem, setNewItem] = useState<PriceItem | null>(null);

  return (
    <>
      <Sheet
        isOpen
        title="Price list"
        onClose={onClose}
        footer={
          <Button
            variant="tonal"
            icon="plus"
            label="Add price"
            onPress={() => setNewItem(createPriceItem(createId()))}
          />
        }
      >
        <PriceList isCompact onSelect={onSelect} />
      </Sheet>
      {newItem && <PriceItemSheet initialItem={newItem} onClose={() => setNewItem(null)} />}
    </>
  );
}
