import { normalizeHexColor } from './normalizeHexColor';

test.each([
  [' #0b6e75 ', '#0B6E75'],
  ['134686', '#134686'],
  ['#06c', '#0066CC'],
])('normalises %j to %j', (text, expectedColor) => {
  expect(normalizeHexColor(text)).toBe(expectedColor);
});

test.each(['', 'navy', '#12345', '#134686;'])('returns null for %j', (text) => {
  expect(normalizeHexColor(text)).toBeNull();
});
