import { formatDecimal, formatPence } from '@/domain/format/numbers';
import { joinParts } from '@/domain/format/text';
import type { CostLine, PriceItem } from './schema';

/** Returns, for example, "4.5 m", or "1" for a plain count. */
export function formatQuantity({
  quantityThousandths,
  unit,
}: Pick<CostLine, 'quantityThousandths' | 'unit'>): string {
  return joinParts([formatDecimal(quantityThousandths / 1000, 3), unit], ' ');
}

export function formatVatRate(vatRatePercent: number): string {
  return `${formatDecimal(vatRatePercent, 2)} %`;
}

/** Returns, for example, "4.5 m × £60.00" or "1 × £45.00 · no VAT". */
export function describeCostLine(line: CostLine): string {
  const product = `${formatQuantity(line)} × ${formatPence(line.unitPricePence)}`;
  return joinParts([product, !line.vatApplies && 'no VAT'], ' · ');
}

/** Returns, for example, "Per m²" or "Each · no VAT". */
export function describePriceItem({ unit, vatApplies }: PriceItem): string {
  return joinParts([unit ? `Per ${unit}` : 'Each', !vatApplies && 'no VAT'], ' · ');
}
