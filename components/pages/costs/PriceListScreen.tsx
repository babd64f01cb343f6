import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { createPriceItem } from '@/domain/costs/priceList';
import type { PriceItem } from '@/domain/costs/schema';
import { PriceItemSheet } from './PriceItemSheet';
import { PriceList } from './PriceList';

export function PriceListScreen(): ReactElement {
  const { createId } = useServices();
  const [editedItem, setEditedItem] = useState<PriceItem | null>(null);

  return (
    <DetailScreen
      title="Price list"
      subtitle="Prices before VAT"
      footer={
        <ActionBar>
          <Button
            icon="plus"
            label="Add price"
            onPress={() => setEditedItem(createPriceItem(createId()))}
          />
        </ActionBar>
      }
    >
      <PriceList onSelect={setEditedItem} />
      {editedItem && (
        <PriceItemSheet initialItem={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </DetailScreen>
  );
}
