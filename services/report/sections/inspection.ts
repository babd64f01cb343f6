import { listMeasuredFigures } from '@/domain/condensation/describeAir';
import type { Document } from '@/domain/document/schema';
import { isBlank } from '@/domain/format/text';
import { html } from '../html/html';
import { preventPageBreaks, renderSection, type Blocks } from '../html/section';
import { isShortText, RESERVED_SPACE, renderTypedText } from '../html/text';

function renderEntry(label: string, text: string): Blocks {
  if (isBlank(text)) return [];
  const entry = html`<p class="entry">
    <span class="entry-label">${label}</span>${renderTypedText(text.trim())}
  </p>`;
  return isShortText(text) ? [preventPageBreaks(entry)] : [RESERVED_SPACE, entry];
}

export function renderInspection({ inspection, outsideAir }: Document): Blocks {
  const outsideFigures = listMeasuredFigures(outsideAir).map(
    ({ label, value }) => `${label} ${value}`,
  );
  return renderSection('About the inspection', [
    renderEntry('Purpose', inspection.purpose),
    renderEntry('Construction', inspection.construction),
    renderEntry('Occupancy', inspection.occupancy),

    renderEntry('Outside', outsideFigures.join(' · ')),
    renderEntry('Limitations', inspection.limitations),
  ]);
}
