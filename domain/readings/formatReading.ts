import { formatThousands } from '@/domain/format/text';
import { formatReadingValue } from '@/domain/moisture/bands';
import type { ReadingLocation } from '@/domain/moisture/locations';
import type { MoistureScale, Reading } from '@/domain/moisture/schema';

export const SCALE_UNITS: Record<MoistureScale, string> = { percentWME: '%WME', relative: 'REL' };

/** Returns, for example, "24.0 %WME" or "180 REL". */
export function formatReading(reading: Pick<Reading, 'value' | 'scale'>): string {
  return `${formatReadingValue(reading)} ${SCALE_UNITS[reading.scale]}`;
}

/** Returns, for example, "1,500 mm", or an empty string for no height. */
export function formatHeight(heightMm: number | null): string {
  return heightMm === null ? '' : `${formatThousands(heightMm)} mm`;
}

export function formatLocationName({ name, number }: ReadingLocation): string {
  return name || `Location ${number}`;
}
