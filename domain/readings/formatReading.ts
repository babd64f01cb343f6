import { formatThousands, joinParts } from '@/domain/format/text';
import { formatReadingValue } from '@/domain/moisture/bands';
import type { ReadingLocation } from '@/domain/moisture/locations';
import {
  BAND_LABELS,
  type MoistureBand,
  type MoistureScale,
  type Reading,
} from '@/domain/moisture/schema';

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

/** Returns, for example, "Front wall, 150 mm, Plaster, 24.0 %WME, Wet". */
export function describeReading(
  reading: Reading,
  location: ReadingLocation,
  band: MoistureBand | null,
): string {
  return joinParts(
    [
      formatLocationName(location),
      formatHeight(reading.heightMm),
      reading.material,
      formatReading(reading),
      band && BAND_LABELS[band],
    ],
    ', ',
  );
}
