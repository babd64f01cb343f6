import { chunk, compact, sumBy } from 'es-toolkit';
import { isBlank } from '@/domain/format/text';
import { html, type Html, type HtmlValue } from './html';
import { preventPageBreaks } from './section';
import { renderTypedText } from './text';

const MAX_ROW_COUNT = 10;
/** The height of a footer, in rows. */
const FOOTER_ROW_COUNT = 3;

export interface Column<Row> {
  title: string;
  /** The column's width relative to the other columns. */
  weight: number;
  isNumeric?: boolean;
  /** A blank or null cell prints a dash. */
  renderCell(row: Row): Html | string | null;
  /** Returns a second line in smaller type. */
  getDetail?(row: Row): string | false;
}

function renderCell<Row>(column: Column<Row>, row: Row): Html {
  const content = column.renderCell(row) ?? '';
  const detail = column.getDetail?.(row);
  return html`<td class="${column.isNumeric && 'numeric'}">
    ${typeof content === 'string' ? renderTypedText(isBlank(content) ? '–' : content.trim()) : content}${!!detail && html`<small>${detail}</small>`}
  </td>`;
}

/**
 * WebKit does not repeat a header on each page, so `rows` print as short unbreakable tables of about
 * equal length, each with a header. `footer` stays with the last.
 */
export function renderTable<Row>(
  rows: Row[],
  optionalColumns: (Column<NoInfer<Row>> | false)[],
  footer?: HtmlValue,
): Html[] {
  if (rows.length === 0) return [];
  const columns = compact(optionalColumns);
  const totalWeight = sumBy(columns, ({ weight }) => weight);
  const headerCells = columns.map(
    ({ title, weight, isNumeric }) =>
      html`<th
        class="${isNumeric && 'numeric'}"
        style="width: ${((100 * weight) / totalWeight).toFixed(1)}%"
      >
        ${title}
      </th>`,
  );
  const tableCount = Math.ceil((rows.length + (footer ? FOOTER_ROW_COUNT : 0)) / MAX_ROW_COUNT);
  const rowGroups = chunk(rows, Math.ceil(rows.length / tableCount));
  return rowGroups.map((rowGroup, index) =>
    preventPageBreaks(
      html`<table>
        <tr>
          ${headerCells}
        </tr>
        ${rowGroup.map(
          (row) =>
            html`<tr>
              ${columns.map((column) => renderCell(column, row))}
            </tr>`,
        )}
      </table>`,
      index === rowGroups.length - 1 && footer,
    ),
  );
}
