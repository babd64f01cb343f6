import { formatDecimal } from '@/domain/format/numbers';
import { isBlank } from '@/domain/format/text';
import { AIRFLOW_DECIMAL_PLACES } from './airflowUnits';
import { hasTerminalList } from './requiredRates';
import { getAirflowResult } from './results';
import { ROOM_KIND_LABELS, type AirflowReading, type Fan } from './schema';

/** Five places resolve the one litre per hour in which rates are compared. */
const MAX_DECIMAL_PLACES = 5;

/** Returns, for example, "15 l/s", or "–" when the rate is blank. */
export function formatRequiredRate(requiredLps: number | null): string {
  return requiredLps === null ? '–' : `${formatDecimal(requiredLps, AIRFLOW_DECIMAL_PLACES)} l/s`;
}

/**
 * Returns, for example, "12.0 l/s", or "–" when the rate is blank. It keeps a typed second decimal
 * place, and adds places until the text has the result of the exact rate: 14.97 against 15 is not "15.0".
 */
export function formatMeasuredRate(
  measuredLps: number | null,
  requiredLps: number | null = null,
): string {
  if (measuredLps === null) return '–';
  const roundRate = (decimalPlaces: number): number => Number(measuredLps.toFixed(decimalPlaces));
  const result = getAirflowResult({ measuredLps, requiredLps });

  const hasTwoDecimalPlaces = roundRate(2) === measuredLps && roundRate(1) !== measuredLps;
  let decimalPlaces = hasTwoDecimalPlaces ? 2 : 1;
  while (
    decimalPlaces < MAX_DECIMAL_PLACES &&
    getAirflowResult({ measuredLps: roundRate(decimalPlaces), requiredLps }) !== result
  ) {
    decimalPlaces += 1;
  }
  return `${measuredLps.toFixed(decimalPlaces)} l/s`;
}

/** Returns the typed location of a terminal, or else the name of its kind of room. */
export function formatTerminalName({
  location,
  roomKind,
}: Pick<AirflowReading, 'location' | 'roomKind'>): string {
  return location.trim() || ROOM_KIND_LABELS[roomKind === 'kitchenWithHood' ? 'kitchen' : roomKind];
}

/** Returns the typed location of `fan`, or else the one room that it serves. */
export function formatFanName(fan: Fan): string {
  if (!isBlank(fan.location)) return fan.location.trim();
  return hasTerminalList(fan) ? 'Central unit' : formatTerminalName(fan.airflowReadings[0]);
}

/** Returns the hint of a required-rate field: where its value came from, or the preset that it replaces. */
export function describePresetRate(presetLps: number, requiredLps: number | null): string {
  return presetLps === requiredLps
    ? 'Approved Document F'
    : `Approved Document F: ${formatRequiredRate(presetLps)}`;
}
