import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { RowList } from '@/components/common/RowList';
import { describePriceItem } from '@/domain/costs/formatCosts';
import { searchPriceItems } from '@/domain/costs/priceList';
import type { PriceItem } from '@/domain/costs/schema';
import { AmountRow } from './AmountRow';

interface PriceItemRowsProps {
  items: PriceItem[];
  searchText: string;
  onSelect(item: PriceItem): void;
}

export function PriceItemRows({ items, searchText, onSelect }: PriceItemRowsProps): ReactElement {
  const matches = searchPriceItems(items, searchText);
  if (matches.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title="No matching prices"
        message="Try another word from the description."
      />
    );
  }

  return (
    <RowList>
      {matches.map((item) => (
        <AmountRow
          key={item.id}
          description={item.description}
          detail={describePriceItem(item)}
          amountPence={item.unitPricePence}
          onPress={() => onSelect(item)}
        />
      ))}
    </RowList>
  );
}
