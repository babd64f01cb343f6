import type { AirflowUnit } from './schema';

const UNITS_PER_LPS: Record<AirflowUnit, number> = { lps: 1, m3h: 3.6 };
const SECONDS_PER_HOUR = 3600;

/** The precision of every typed rate, in either unit. */
export const AIRFLOW_DECIMAL_PLACES = 2;

export function convertToLps(rate: number, unit: AirflowUnit): number {
  return rate / UNITS_PER_LPS[unit];
}

export function convertFromLps(rateLps: number, unit: AirflowUnit): number {
  return rateLps * UNITS_PER_LPS[unit];
}

/**
 * Returns whether `measuredLps` ≥ `requiredLps`. Every typed rate is a whole number of litres per
 * hour, so comparing in that unit removes floating-point error and adds no tolerance.
 */
export function isRateMet(measuredLps: number, requiredLps: number): boolean {
  return Math.round(measuredLps * SECONDS_PER_HOUR) >= Math.round(requiredLps * SECONDS_PER_HOUR);
}
