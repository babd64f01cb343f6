import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SearchField } from '@/components/common/SearchField';
import type { PriceItem } from '@/domain/costs/schema';
import { useListPriceItemsQuery } from '@/services/redux/queries';
import { PriceItemRows } from './PriceItemRows';

interface PriceListProps {
  /** The form for a sheet: smaller states, and no card around the rows. */
  isCompact?: boolean;
  onSelect(item: PriceItem): void;
}

export function PriceList({ isCompact, onSelect }: PriceListProps): ReactElement {
  const query = useListPriceItemsQuery();
  const [searchText, setSearchText] = useState('');

  if (!query.data) {
    return (
      <QueryFallback query={query} errorTitle="Couldn’t load your prices" isCompact={isCompact} />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="format-list-bulleted"
        title="No prices yet"
        message="Save the work you quote often, then add it to any estimate."
      />
    );
  }

  const rows = <PriceItemRows items={query.data} searchText={searchText} onSelect={onSelect} />;
  return (
    <>
      <SearchField placeholder="Search prices" value={searchText} onChangeText={setSearchText} />
      {isCompact ? rows : <Card>{rows}</Card>}
    </>
  );
}
