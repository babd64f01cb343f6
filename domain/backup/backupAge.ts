import { differenceInCalendarDays, parseISO } from 'date-fns';
import { formatShortDate } from '@/domain/format/dates';

/** How long work may go without a backup before Home says so, and how long a dismissal lasts. */
export const BACKUP_REMINDER_DAYS = 14;

/** Returns, for example, "Last backup yesterday" or "Last backup 20 days ago". */
export function formatBackupAge(lastBackupAt: string | null, currentTime: Date): string {
  if (lastBackupAt === null) return 'No backup yet';
  const ageDays = differenceInCalendarDays(currentTime, parseISO(lastBackupAt));
  if (ageDays < 0) return `Last backup ${formatShortDate(lastBackupAt)}`;
  if (ageDays === 0) return 'Last backup today';
  return ageDays === 1 ? 'Last backup yesterday' : `Last backup ${ageDays} days ago`;
}
