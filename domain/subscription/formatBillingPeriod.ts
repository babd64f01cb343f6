const UNIT_NAMES: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Formats the ISO 8601 `billingPeriod` to follow "every": "month" for `P1M`, "3 months" for `P3M`. */
export function formatBillingPeriod(billingPeriod: string): string {
  const match = /^P(\d+)([DWMY])$/.exec(billingPeriod);
  if (match === null) return 'billing period';
  const [, count, unit] = match;
  return count === '1' ? UNIT_NAMES[unit] : `${count} ${UNIT_NAMES[unit]}s`;
}
