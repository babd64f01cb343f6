import { range } from 'es-toolkit';
import { extractText } from '@/test/support/reportText';
import { renderTable } from './table';

function renderTableTexts(rows, footer = undefined) {
  return renderTable(rows, [{ title: 'Title', weight: 1, renderCell: String }], footer).map(
    ({ markup }) => extractText(markup),
  );
}

test('splits many rows into balanced tables that each have the header', () => {
  expect(renderTableTexts(range(1, 12))).toEqual(['Title 1 2 3 4 5 6', 'Title 7 8 9 10 11']);
});

test('keeps the footer with the last table', () => {
  expect(renderTableTexts(range(1, 9), 'Total')).toEqual(['Title 1 2 3 4', 'Title 5 6 7 8 Total']);
});

test('prints a dash in a blank cell', () => {
  expect(renderTableTexts([' '])).toEqual(['Title –']);
});

test('prints no header without rows', () => {
  expect(renderTableTexts([])).toEqual([]);
});
