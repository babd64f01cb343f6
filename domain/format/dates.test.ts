import { formatRelativeDate } from './dates';

test.each([
  ['2027-01-08T09:32', '9:32'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tue'],
  ['2027-01-01T12:00', '1 Jan'],
  ['2026-12-18T12:00', '18 Dec 2026'],
])('formats local time %s as %s on 8 January 2027', (localTime, expectedText) => {
  expect(formatRelativeDate(new Date(localTime).toISOString(), new Date('2027-01-08T10:00'))).toBe(
    expectedText,
  );
});
