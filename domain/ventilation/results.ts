import type { Tone } from '@/constants/theme';
import { isRateMet } from './airflowUnits';
import { isContinuousSystem } from './requiredRates';
import type { AirflowReading, CheckResult, Fan } from './schema';

export const AIRFLOW_RESULT_LABELS = {
  pass: 'Pass',
  fail: 'Fail',
  incomplete: 'Incomplete',
} as const;
export type AirflowResult = keyof typeof AIRFLOW_RESULT_LABELS;

export const AIRFLOW_RESULT_TONES: Record<AirflowResult, Tone> = {
  pass: 'success',
  fail: 'error',
  incomplete: 'warning',
};

export const CHECK_RESULT_TONES: Record<CheckResult, Tone> = {
  pass: 'success',
  fail: 'error',
  notApplicable: 'neutral',
};

/** A measured rate and the rate that it must reach. Null is a blank value. */
export type AirflowTest = Pick<AirflowReading, 'measuredLps' | 'requiredLps'>;

export function getAirflowResult({ measuredLps, requiredLps }: AirflowTest): AirflowResult {
  if (measuredLps === null || requiredLps === null) return 'incomplete';
  return isRateMet(measuredLps, requiredLps) ? 'pass' : 'fail';
}

/** One failure decides the result whatever is still blank. An empty list never passes. */
export function combineResults(results: AirflowResult[]): AirflowResult {
  if (results.includes('fail')) return 'fail';
  return results.length === 0 || results.includes('incomplete') ? 'incomplete' : 'pass';
}

/** A continuous fan is incomplete until each terminal also has its background reading. */
export function getFanResult({ system, airflowReadings }: Fan): AirflowResult {
  const result = combineResults(airflowReadings.map(getAirflowResult));
  const lacksBackgroundReading =
    isContinuousSystem(system) &&
    airflowReadings.some(({ backgroundLps }) => backgroundLps === null);
  return result === 'pass' && lacksBackgroundReading ? 'incomplete' : result;
}
