import truncate from 'es-toolkit/compat/truncate';
import { calculateCostTotals } from '@/domain/costs/totals';
import type { Document } from '@/domain/document/schema';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { formatDampTypes } from '@/domain/findings/formatDampTypes';
import { CAUSE_LABELS, type Defect } from '@/domain/findings/schema';
import { groupDefectsBySeverity } from '@/domain/findings/severity';
import { SEVERITY_TONES } from '@/domain/findings/tones';
import { formatPence } from '@/domain/format/numbers';
import { formatCount } from '@/domain/format/text';
import { formatFanName } from '@/domain/ventilation/formatAirflow';
import { summarizeFanResults } from '@/domain/ventilation/overallResult';
import { getFanResult } from '@/domain/ventilation/results';
import { listNumberedDefects, renderSeverityChip } from './defects';
import { html, type Html } from '../html/html';
import { preventPageBreaks, renderSection, type Blocks } from '../html/section';
import { renderAirflowChip } from '../html/status';
import { renderTable } from '../html/table';
import { isShortText, renderText } from '../html/text';

const MAX_EXCERPT_LENGTH = 120;

function renderSeverityTiles({ type, defects }: Document): Html[] {
  if (defects.length === 0) return [];
  const { severityLabels, noun } = getDefectTerms(type);
  return groupDefectsBySeverity(defects).map((group) => {
    const tone = group.defects.length > 0 ? SEVERITY_TONES[group.severity] : 'neutral';
    return html`<div class="tile ${tone}">
      <div>${severityLabels[group.severity]}</div>
      <strong>${formatCount(group.defects.length, noun)}</strong>
    </div>`;
  });
}

function renderCostTile(document: Document): Html[] {
  if (document.costLines.length === 0) return [];
  const { totalPence, vatPence } = calculateCostTotals(document);
  const label = vatPence === 0 ? 'Estimated cost' : 'Estimated cost, including VAT';
  return [
    html`<div class="tile cost">
      <div>${label}</div>
      <strong>${formatPence(totalPence)}</strong>
    </div>`,
  ];
}

/** The full text prints with the defect itself. */
function summarizeDefect({ cause, description, action }: Defect): string {
  if (cause !== null && cause !== 'other') return CAUSE_LABELS[cause];
  const text = (description.trim() || action).replace(/\s+/g, ' ');
  return truncate(text, { length: MAX_EXCERPT_LENGTH, separator: ' ', omission: '…' });
}

function renderDefectTable(document: Document): Html[] {
  const { type, rooms } = document;
  return renderTable(listNumberedDefects(document), [
    { title: 'No.', weight: 6, renderCell: ({ number }) => String(number) },
    { title: 'Where', weight: 24, renderCell: (defect) => formatDefectLocation(defect, rooms) },
    { title: 'What was found', weight: 58, renderCell: summarizeDefect },
    {
      title: getDefectTerms(type).severityName,
      weight: 12,
      renderCell: (defect) => renderSeverityChip(defect, type),
    },
  ]);
}

function renderFanResult({ fans }: Document): Html | null {
  if (fans.length === 0) return null;
  const { result, summary } = summarizeFanResults(fans);
  const names = fans.filter((fan) => getFanResult(fan) === result).map(formatFanName);
  return html`<p>
    <strong>Fan tests:</strong> ${names.join(', ')} ${renderAirflowChip(result)} ${summary}
  </p>`;
}

export function renderSummary(document: Document): Blocks {
  const { dampTypes, findings } = document;
  const tiles = [...renderSeverityTiles(document), ...renderCostTile(document)];
  const text = renderText(findings);
  const table = renderDefectTable(document);
  return renderSection('Summary', [
    tiles.length > 0 && preventPageBreaks(html`<div class="tiles">${tiles}</div>`),
    dampTypes.length > 0 &&
      html`<p>
        <strong>Damp found:</strong>
        ${formatDampTypes(dampTypes)}
      </p>`,
    // Long text would push the table off the first page.
    isShortText(findings, 0.5) ? [text, table] : [table, text],
    renderFanResult(document),
  ]);
}
