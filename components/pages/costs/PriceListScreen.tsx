import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SearchField } from '@/components/common/SearchField';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { createPriceItem } from '@/domain/costs/priceList';
import type { PriceItem } from '@/domain/costs/schema';
import { useListPriceItemsQuery } from '@/services/redux/queries';
import { PriceItemRows } from './PriceItemRows';
import { PriceItemSheet } from './PriceItemSheet';

export function PriceListScreen(): ReactElement {
  const { createId } = useServices();
  const query = useListPriceItemsQuery();
  const [searchText, setSearchText] = useState('');
  const [editedItem, setEditedItem] = useState<PriceItem | null>(null);
  const items = query.data;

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
      {!items && <QueryFallback query={query} />}
      {items?.length === 0 && (
        <EmptyState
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
          <Card>
            <PriceItemRows items={items} searchText={searchText} onSelect={setEditedItem} />
          </Card>
        </>
      )}
      {editedItem && (
        <PriceItemSheet initialItem={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </DetailScreen>
  );
}
