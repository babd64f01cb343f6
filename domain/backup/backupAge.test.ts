import { formatBackupAge } from './backupAge';

test.each([
  [null, 'No backup yet'],
  ['2027-01-21T11:59:00.000Z', 'Last backup today'],
  ['2027-01-20T11:59:00.000Z', 'Last backup yesterday'],
  ['2027-01-01T11:59:00.000Z', 'Last backup 20 days ago'],
  ['2028-03-01T11:59:00.000Z', 'Last backup 1 Mar 2028'],
])('formats a backup at %s as "%s"', (lastBackupAt, expected) => {
  expect(formatBackupAge(lastBackupAt, new Date('2027-01-21T11:59:30.000Z'))).toBe(expected);
});
