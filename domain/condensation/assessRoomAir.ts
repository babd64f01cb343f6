import { round } from 'es-toolkit';
import type { Tone } from '@/constants/theme';
import {
  calculateDewPoint,
  calculateSurfaceHumidityPercent,
  calculateVapourPressurePa,
  type AirState,
} from './psychrometrics';
import type { OutsideAir, RoomAir } from './schema';

export const MOULD_HUMIDITY_PERCENT = 80;
const SATURATION_PERCENT = 100;

/** In ascending order of severity. */
export const CONDENSATION_RESULT_LABELS = {
  lowRisk: 'Low risk',
  mouldRisk: 'Mould risk',
  condensing: 'Condensing',
} as const;
export type CondensationResult = keyof typeof CONDENSATION_RESULT_LABELS;

export const CONDENSATION_TONES: Record<CondensationResult, Tone> = {
  lowRisk: 'success',
  mouldRisk: 'warning',
  condensing: 'error',
};

/** The highest whole surface humidity that agrees with each result. */
const MAX_HUMIDITY_PERCENT: Record<CondensationResult, number> = {
  lowRisk: MOULD_HUMIDITY_PERCENT - 1,
  mouldRisk: SATURATION_PERCENT - 1,
  condensing: SATURATION_PERCENT,
};

/** The smallest margin that prints as above the dew point. */
const MIN_POSITIVE_MARGIN_C = 0.1;

interface SurfaceAssessment {
  result: CondensationResult;
  /** The surface temperature minus the dew point. */
  marginC: number;
  humidityPercent: number;
}

/** The figures are rounded for display, and never across the threshold that decided the result. */
export interface AirAssessment {
  dewPointC: number;
  /** Null without a surface temperature. */
  surface: SurfaceAssessment | null;
  /** The vapour pressure inside minus that outside. Null without both outside measurements. */
  vapourPressureExcessPa: number | null;
}

function getAirState({ temperatureC, relativeHumidityPercent }: OutsideAir): AirState | null {
  if (temperatureC === null || relativeHumidityPercent === null) return null;
  return relativeHumidityPercent > 0 ? { temperatureC, relativeHumidityPercent } : null;
}

function getResult(surfaceHumidityPercent: number): CondensationResult {
  if (surfaceHumidityPercent >= SATURATION_PERCENT) return 'condensing';
  return surfaceHumidityPercent >= MOULD_HUMIDITY_PERCENT ? 'mouldRisk' : 'lowRisk';
}

function assessSurface(air: AirState, surfaceTemperatureC: number): SurfaceAssessment {
  const humidityPercent = calculateSurfaceHumidityPercent(air, surfaceTemperatureC);
  const result = getResult(humidityPercent);
  const marginC = round(surfaceTemperatureC - round(calculateDewPoint(air), 1), 1);
  return {
    result,
    marginC: result === 'condensing' ? marginC : Math.max(marginC, MIN_POSITIVE_MARGIN_C),
    humidityPercent: Math.min(Math.round(humidityPercent), MAX_HUMIDITY_PERCENT[result]),
  };
}

export function hasAirMeasurement(air: OutsideAir | RoomAir): boolean {
  return Object.values(air).some((value) => value !== null);
}

/** Returns null unless `roomAir` has both a temperature and a humidity. */
export function assessRoomAir(roomAir: RoomAir, outsideAir: OutsideAir): AirAssessment | null {
  const inside = getAirState(roomAir);
  if (inside === null) return null;
  const outside = getAirState(outsideAir);
  const vapourPressureExcessPa =
    outside && Math.round(calculateVapourPressurePa(inside) - calculateVapourPressurePa(outside));

  const { surfaceTemperatureC } = roomAir;
  if (surfaceTemperatureC === null) {
    return {
      dewPointC: round(calculateDewPoint(inside), 1),
      surface: null,
      vapourPressureExcessPa,
    };
  }
  const surface = assessSurface(inside, surfaceTemperatureC);
  // Derived from the rounded margin, so that the three printed temperatures add up.
  const dewPointC = round(surfaceTemperatureC - surface.marginC, 1);
  return { dewPointC, surface, vapourPressureExcessPa };
}
