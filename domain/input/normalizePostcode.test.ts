import { normalizePostcode } from './normalizePostcode';

test.each([
  ['sw1a1aa', 'SW1A 1AA'],
  ['  yo10   4ab ', 'YO10 4AB'],
  ['S W1A1 AA', 'SW1A 1AA'],
  ['m1\u00a01ae', 'M1 1AE'],
])('normalises %j to %j', (text, expectedPostcode) => {
  expect(normalizePostcode(text)).toBe(expectedPostcode);
});

test.each(['', 'SW1A', '12345', 'YO10 4A', 'YO10 4ABC'])('returns null for %j', (text) => {
  expect(normalizePostcode(text)).toBeNull();
});
