import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

/** Returns the local calendar date of `time` as `YYYY-MM-DD`. */
export function getCalendarDate(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** Formats a calendar date or an instant as "8 January 2027". */
export function formatLongDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMMM yyyy');
}

/** Formats a calendar date or an instant as "8 Jan 2027". */
export function formatShortDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM yyyy');
}

export function formatTime(instant: string): string {
  return format(parseISO(instant), 'H:mm');
}

export function formatDateTime(instant: string): string {
  return `${formatLongDate(instant)}, ${formatTime(instant)}`;
}

/** Returns the shortest form that identifies `instant`: "9:32", "Yesterday", "Tue" or "18 Dec". */
export function formatRelativeDate(instant: string, currentTime: Date): string {
  const time = parseISO(instant);
  const ageDays = differenceInCalendarDays(currentTime, time);
  if (ageDays === 0) return formatTime(instant);
  if (ageDays === 1) return 'Yesterday';
  if (ageDays > 1 && ageDays < 7) return format(time, 'EEE');
  return isSameYear(time, currentTime) ? format(time, 'd MMM') : formatShortDate(instant);
}
