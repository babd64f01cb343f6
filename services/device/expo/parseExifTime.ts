import { isValid, parse } from 'date-fns';

/** Reads an EXIF `DateTimeOriginal`, which is in local time, as a UTC instant. */
export function parseExifTime(dateTimeOriginal: unknown): string | null {
  const time = parse(String(dateTimeOriginal), 'yyyy:MM:dd HH:mm:ss', 0);
  return isValid(time) ? time.toISOString() : null;
}
