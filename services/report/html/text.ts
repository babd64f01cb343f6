import { sumBy } from 'es-toolkit';
import { isBlank } from '@/domain/format/text';
import { html, type Html } from './html';
import { preventPageBreaks } from './section';

const CHARACTERS_PER_LINE = 120;
/** A taller unbreakable block would leave a conspicuous gap when it moves to the next page. */
const MAX_UNBROKEN_LINE_COUNT = 14;

/** Precedes text that flows across pages, and keeps room for its first lines under a heading. */
export const RESERVED_SPACE = html`<div class="reserved-space"></div>`;

/** Returns whether `text` is short enough to print unbroken in `widthFraction` of the page's width. */
export function isShortText(text: string, widthFraction = 1): boolean {
  const lineCount = sumBy(text.split('\n'), (line) =>
    Math.ceil(line.length / (CHARACTERS_PER_LINE * widthFraction)),
  );
  return lineCount <= MAX_UNBROKEN_LINE_COUNT;
}

/** Keeps the line breaks and indentation of `text`. */
export function renderTypedText(text: string): Html {
  return html`<span class="typed">${text}</span>`;
}

/** Returns the blocks of `text`, whose blank lines separate paragraphs. */
export function renderText(text: string, className = ''): Html[] {
  if (isBlank(text)) return [];
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => html`<p class="${className}">${renderTypedText(paragraph)}</p>`);
  return isShortText(text) ? [preventPageBreaks(paragraphs)] : [RESERVED_SPACE, ...paragraphs];
}

export function renderNote(text: string): Html[] {
  return renderText(text, 'note');
}
