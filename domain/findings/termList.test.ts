import { hasTerm, toggleTerm } from './termList';

test.each([
  ['starts a blank list', '', 'Dry', 'Dry'],
  ['appends in lower case', 'Dry', 'Cold', 'Dry, cold'],
  ['removes a term that is present', 'Dry, cold', 'Dry', 'Cold'],
  ['keeps a comma inside a number', 'About 1,200 sq ft,', 'Stone', 'About 1,200 sq ft, stone'],
])('toggling %s', (_title, text, term, expected) => {
  expect(toggleTerm(text, term)).toBe(expected);
});

test('does not find a term inside a longer one', () => {
  expect(hasTerm('Semi-detached', 'Detached')).toBe(false);
});
