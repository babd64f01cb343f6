import { format } from 'date-fns';

const AUTOMATIC_NAME_PATTERN = /^automatic-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)Z-\w+\.tidemark$/;

/** Returns, for example, "Tidemark backup 2027-01-08 09.32.05.tidemark", in local time. */
export function formatBackupFileName(time: Date): string {
  return `Tidemark backup ${format(time, 'yyyy-MM-dd HH.mm.ss')}.tidemark`;
}

/** `id` keeps the name unique when the clock repeats `createdAt`. */
export function formatAutomaticFileName(createdAt: string, id: string): string {
  return `automatic-${createdAt.slice(0, 19).replace(/:/g, '-')}Z-${id.slice(0, 8)}.tidemark`;
}

/** Returns the instant in `fileName`, or null when it is not the name of an automatic backup. */
export function parseAutomaticFileName(fileName: string): string | null {
  const match = AUTOMATIC_NAME_PATTERN.exec(fileName);
  return match && `${match.slice(1).join(':')}.000Z`;
}
