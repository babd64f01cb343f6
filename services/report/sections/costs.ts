import { formatQuantity, formatVatRate } from '@/domain/costs/formatCosts';
import { getPrintedVatNumber } from '@/domain/costs/printedVatNumber';
import { calculateCostTotals, calculateLineNetPence } from '@/domain/costs/totals';
import type { Branding, Document } from '@/domain/document/schema';
import { formatPence } from '@/domain/format/numbers';
import { joinParts } from '@/domain/format/text';
import { html, type Html } from '../html/html';
import { renderSection, type Blocks } from '../html/section';
import { renderTable } from '../html/table';

function renderTotals(document: Document, { company }: Branding): Html {
  const { netPence, vatableNetPence, vatPence, totalPence } = calculateCostTotals(document);
  const vatLabel = joinParts(
    [
      `VAT at ${formatVatRate(document.vatRatePercent)}`,
      vatPence !== 0 && vatableNetPence !== netPence && `on ${formatPence(vatableNetPence)}`,
    ],
    ' ',
  );
  const vatNumber = getPrintedVatNumber(company);
  return html`<div class="totals">
    <div><span>Net</span><span>${formatPence(netPence)}</span></div>
    <div><span>${vatLabel}</span><span>${formatPence(vatPence)}</span></div>
    <div class="total"><span>Total</span><span>${formatPence(totalPence)}</span></div>
    ${vatNumber && html`<small>VAT number ${vatNumber}</small>`}
  </div>`;
}

export function renderCosts(document: Document, branding: Branding): Blocks {
  const { costLines, vatRatePercent } = document;
  return renderSection(
    'Estimated costs',
    renderTable(
      costLines,
      [
        { title: 'Description', weight: 46, renderCell: ({ description }) => description },
        { title: 'Quantity', weight: 14, isNumeric: true, renderCell: formatQuantity },
        {
          title: 'Unit price',
          weight: 15,
          isNumeric: true,
          renderCell: ({ unitPricePence }) => formatPence(unitPricePence),
        },
        vatRatePercent > 0 && {
          title: 'VAT',
          weight: 10,
          isNumeric: true,
          renderCell: ({ vatApplies }) => (vatApplies ? formatVatRate(vatRatePercent) : 'None'),
        },
        {
          title: 'Net',
          weight: 16,
          isNumeric: true,
          renderCell: (line) => formatPence(calculateLineNetPence(line)),
        },
      ],
      renderTotals(document, branding),
    ),
  );
}
