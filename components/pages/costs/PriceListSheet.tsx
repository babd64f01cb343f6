import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { createPriceItem } from '@/domain/costs/priceList';
import type { PriceItem } from '@/domain/costs/schema';
import { useListPriceItemsQuery } from '@/services/redux/queries';
import { PriceItemRows } from './PriceItemRows';
import { PriceItemSheet } from './PriceItemSheet';

interface PriceListSheetProps {
  onSelect(item: PriceItem): void;
  onClose(): void;
}

export function PriceListSheet({ onSelect, onClose }: PriceListSheetProps): ReactElement {
  const { createId } = useServices();
  const query = useListPriceItemsQuery();
  const [searchText, setSearchText] = useState('');
  const [newItem, setNewItem] = useState<PriceItem | null>(null);
  const items = query.data;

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
        {!items && <QueryFallback query={query} isCompact />}
        {items?.length === 0 && (
          <EmptyState
            isCompact
            icon="format-list-bulleted"
            title="No prices yet"
            message="Save the work you quote often, then add it to any estimate."
          />
        )}
        {items && items.length > 0 && (
          <>
            <SearchField
              placeholder="Search prices"
              value={searchText}
              onChangeText={setSearchText}
            />
            <PriceItemRows items={items} searchText={searchText} onSelect={onSelect} />
          </>
        )}
      </Sheet>
      {newItem && <PriceItemSheet initialItem={newItem} onClose={() => setNewItem(null)} />}
    </>
  );
}
