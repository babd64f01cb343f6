import { memo, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { EmptyState } from '@/components/common/EmptyState';
import { RowList } from '@/components/common/RowList';
import type { LabelledAction } from '@/components/common/types';
import { useServices } from '@/components/hooks/useServices';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { describeCostLine } from '@/domain/costs/formatCosts';
import { createCostLine } from '@/domain/costs/priceList';
import type { CostLine, PriceItem } from '@/domain/costs/schema';
import { calculateLineNetPence } from '@/domain/costs/totals';
import { AmountRow } from './AmountRow';
import { CostLineSheet } from './CostLineSheet';
import { CostTotalsCard } from './CostTotalsCard';
import { PriceListSheet } from './PriceListSheet';

interface CostLineRowProps {
  line: CostLine;
  onEdit?(line: CostLine): void;
}

const CostLineRow = memo(function CostLineRow({ line, onEdit }: CostLineRowProps): ReactElement {
  return (
    <AmountRow
      description={line.description}
      detail={describeCostLine(line)}
      amountPence={calculateLineNetPence(line)}
      onPress={onEdit && (() => onEdit(line))}
    />
  );
});

export function CostsTab(): ReactElement {
  const { createId } = useServices();
  const costLines = useDocument((document) => document.costLines);
  const isReadOnly = useIsReadOnly();
  const [editedLine, setEditedLine] = useState<CostLine | null>(null);
  const [isPriceListOpen, setIsPriceListOpen] = useState(false);

  function addLine(item?: PriceItem): void {
    setIsPriceListOpen(false);
    setEditedLine(createCostLine(createId(), item));
  }

  const addAction: LabelledAction = { label: 'Add line', icon: 'plus', onPress: () => addLine() };
  const priceListAction: LabelledAction = {
    label: 'From price list',
    icon: 'format-list-bulleted',
    onPress: () => setIsPriceListOpen(true),
  };

  if (isReadOnly && costLines.length === 0) {
    return <EmptyState icon="currency-gbp" tone="neutral" title="No costs were recorded" />;
  }

  return (
    <ScrollContent>
      {costLines.length === 0 ? (
        <EmptyState
          icon="currency-gbp"
          title="No costs yet"
          message="Estimate the work you recommend. VAT and the total are worked out for you."
          action={addAction}
        >
          <Button {...priceListAction} variant="text" isCompact />
        </EmptyState>
      ) : (
        <>
          <Card>
            <RowList>
              {costLines.map((line) => (
                <CostLineRow
                  key={line.id}
                  line={line}
                  onEdit={isReadOnly ? undefined : setEditedLine}
                />
              ))}
            </RowList>
          </Card>
          {!isReadOnly && (
            <Columns minColumnWidth={145}>
              <Button {...addAction} variant="tonal" isCompact />
              <Button {...priceListAction} variant="tonal" isCompact />
            </Columns>
          )}
          <CostTotalsCard />
        </>
      )}
      {isPriceListOpen && (
        <PriceListSheet onSelect={addLine} onClose={() => setIsPriceListOpen(false)} />
      )}
      {editedLine && <CostLineSheet initialLine={editedLine} onClose={() => setEditedLine(null)} />}
    </ScrollContent>
  );
}
