import * as fc from 'fast-check';
import { formatPence } from '@/domain/format/numbers';
import { parsePence } from './parsePence';

test.each([
  ['£1,250.50', 125050],
  ['1250.5', 125050],
  [' 85 ', 8500],
  ['12,50', 1250],
  ['1,250', 125000],
  ['£ 1 250', 125000],
  ['19.99', 1999],
  ['0', 0],
])('reads %j as %d pence', (text, expectedPence) => {
  expect(parsePence(text)).toBe(expectedPence);
});

test.each(['', '£', 'ten', '-5', '1.250', '12.345', '1,2,3', '12,34.5', '$5', '1e3'])(
  'returns null for %j',
  (text) => {
    expect(parsePence(text)).toBeNull();
  },
);

test('reads back any amount that the app prints', () => {
  fc.assert(
    fc.property(fc.nat(), (amountPence) => {
      expect(parsePence(formatPence(amountPence))).toBe(amountPence);
    }),
    { seed: 20270108, numRuns: 2000 },
  );
});
