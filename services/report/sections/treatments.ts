import type { Document } from '@/domain/document/schema';
import { DAMP_TYPE_LABELS } from '@/domain/findings/schema';
import { formatDecimal } from '@/domain/format/numbers';
import { html } from '../html/html';
import { renderSection, type Blocks } from '../html/section';
import { renderTable } from '../html/table';
import { renderText } from '../html/text';

function formatMetres(lengthM: number | null): string {
  return lengthM === null ? '' : `${formatDecimal(lengthM, 2)} m`;
}

export function renderTreatments({ dampTypes, findings, treatments }: Document): Blocks {
  return renderSection('Work carried out', [
    dampTypes.length > 0 &&
      html`<p>
        <strong>Covers:</strong>
        ${dampTypes.map((dampType) => DAMP_TYPE_LABELS[dampType]).join(' · ')}
      </p>`,
    renderText(findings),
    renderTable(treatments, [
      { title: 'Area', weight: 25, renderCell: ({ area }) => area },
      { title: 'Treatment', weight: 28, renderCell: ({ method }) => method },
      { title: 'Product', weight: 22, renderCell: ({ product }) => product },
      {
        title: 'Length',
        weight: 10,
        isNumeric: true,
        renderCell: ({ lengthM }) => formatMetres(lengthM),
      },
      {
        title: 'Replastered to',
        weight: 15,
        isNumeric: true,
        renderCell: ({ replasterHeightM }) => formatMetres(replasterHeightM),
      },
    ]),
  ]);
}
