import type { Equipment } from '@/domain/equipment/schema';
import { formatDecimal } from '@/domain/format/numbers';
import type { MoistureBand, MoistureScale, Reading, Thresholds } from './schema';

export const DEFAULT_WME_THRESHOLDS: Thresholds = { atRiskFrom: 17, wetFrom: 20 };

export const MAX_READING_VALUES: Record<MoistureScale, number> = { percentWME: 100, relative: 999 };

const BANDS_BY_DESCENDING_SEVERITY: MoistureBand[] = ['wet', 'atRisk', 'dry'];

type Measurement = Pick<Reading, 'value' | 'scale' | 'equipmentId'>;

export function getThresholds(
  scale: MoistureScale,
  meter: Equipment | undefined,
): Thresholds | null {
  if (scale === 'relative') return meter?.relativeThresholds ?? null;
  return meter?.wmeThresholds ?? DEFAULT_WME_THRESHOLDS;
}

/** Returns null when the reading's meter in `equipment` has no thresholds for its scale. */
export function getReadingBand(reading: Measurement, equipment: Equipment[]): MoistureBand | null {
  const meter = equipment.find(({ id }) => id === reading.equipmentId);
  const thresholds = getThresholds(reading.scale, meter);
  if (thresholds === null) return null;
  if (reading.value >= thresholds.wetFrom) return 'wet';
  return reading.value >= thresholds.atRiskFrom ? 'atRisk' : 'dry';
}

export function getWorstBand(readings: Measurement[], equipment: Equipment[]): MoistureBand | null {
  const bands = readings.map((reading) => getReadingBand(reading, equipment));
  return BANDS_BY_DESCENDING_SEVERITY.find((band) => bands.includes(band)) ?? null;
}

/** Returns the value without its unit: "24.0" on the %WME scale, "180" on the relative scale. */
export function formatReadingValue({ value, scale }: Pick<Reading, 'value' | 'scale'>): string {
  return scale === 'percentWME' ? value.toFixed(1) : formatDecimal(value, 1);
}
