import { isNil } from 'es-toolkit';
import { formatDecimal } from '@/domain/format/numbers';
import { formatThousands } from '@/domain/format/text';
import { MOULD_HUMIDITY_PERCENT, type AirAssessment } from './assessRoomAir';
import type { OutsideAir, RoomAir } from './schema';

export interface AirFigure {
  label: string;
  value: string;
}

function formatTemperature(temperatureC: number): string {
  return `${temperatureC.toFixed(1).replace('-', '−')} °C`;
}

function formatHumidity(humidityPercent: number): string {
  return `${formatDecimal(humidityPercent, 1)} %`;
}

function formatPressure(pressurePa: number): string {
  return `${formatThousands(pressurePa).replace('-', '−')} Pa`;
}

function buildFigure(
  label: string,
  value: number | null | undefined,
  formatValue: (value: number) => string,
): AirFigure | null {
  return isNil(value) ? null : { label, value: formatValue(value) };
}

/** Returns the measurements of a room or of the outside, without the blank ones. */
export function listMeasuredFigures(air: OutsideAir & Partial<RoomAir>): AirFigure[] {
  return [
    buildFigure('Air', air.temperatureC, formatTemperature),
    buildFigure('Humidity', air.relativeHumidityPercent, formatHumidity),
    buildFigure('Coldest surface', air.surfaceTemperatureC, formatTemperature),
  ].filter((figure) => figure !== null);
}

export function listCalculatedFigures({
  dewPointC,
  surface,
  vapourPressureExcessPa,
}: AirAssessment): AirFigure[] {
  return [
    buildFigure('Dew point', dewPointC, formatTemperature),
    buildFigure('Margin', surface?.marginC, formatTemperature),
    buildFigure('Surface humidity', surface?.humidityPercent, formatHumidity),
    buildFigure('Vapour pressure excess', vapourPressureExcessPa, formatPressure),
  ].filter((figure) => figure !== null);
}

/** Returns one sentence on what the figures indicate. It names no cause: the surveyor diagnoses. */
export function describeAirAssessment({ dewPointC, surface }: AirAssessment): string {
  if (surface === null) {
    return `Water condenses on any surface at or below ${formatTemperature(dewPointC)}.`;
  }
  const margin = formatTemperature(Math.abs(surface.marginC));
  const humidity = formatHumidity(surface.humidityPercent);
  switch (surface.result) {
    case 'condensing':
      return `The coldest surface is ${surface.marginC === 0 ? 'at' : `${margin} below`} dew point, so water condenses on it.`;
    case 'mouldRisk':
      return `The coldest surface is ${margin} above dew point, but the humidity there is ${humidity}, enough for mould to grow.`;
    case 'lowRisk':
      return `The coldest surface is ${margin} above dew point and the humidity there is ${humidity}, below the ${formatHumidity(MOULD_HUMIDITY_PERCENT)} that mould needs.`;
  }
}
