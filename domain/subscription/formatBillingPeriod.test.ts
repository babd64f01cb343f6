import { formatBillingPeriod } from './formatBillingPeriod';

test.each([
  ['P1M', 'month'],
  ['P1Y', 'year'],
  ['P3M', '3 months'],
  ['P4W', '4 weeks'],
  ['P7D', '7 days'],
  ['', 'billing period'],
])('formats "%s" as "%s"', (billingPeriod, expected) => {
  expect(formatBillingPeriod(billingPeriod)).toBe(expected);
});
