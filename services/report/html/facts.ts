import { html, type Html } from './html';
import { preventPageBreaks } from './section';
import { renderTypedText } from './text';

export interface Fact {
  label: string;
  value: string;
  detail?: string;
}

export function renderFacts(facts: Fact[], columnCount: number): Html | null {
  const cells = facts.map(
    ({ label, value, detail }) =>
      html`<div class="fact">
        <small>${label}</small>
        <strong>${renderTypedText(value.trim())}</strong>
        ${!!detail && html`<small>${renderTypedText(detail)}</small>`}
      </div>`,
  );
  return cells.length === 0
    ? null
    : preventPageBreaks(
        html`<div class="facts" style="grid-template-columns: repeat(${columnCount}, auto)">
          ${cells}
        </div>`,
      );
}
