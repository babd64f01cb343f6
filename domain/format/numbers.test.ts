import { formatPence } from './numbers';

test.each([
  [5, '£0.05'],
  [125050, '£1,250.50'],
  [100000000, '£1,000,000.00'],
  [-500, '−£5.00'],
])('formats %i pence as %s', (amountPence, expectedText) => {
  expect(formatPence(amountPence)).toBe(expectedText);
});
