export interface AirState {
  temperatureC: number;
  relativeHumidityPercent: number;
}

// The constants of the saturation pressure formula in ISO 13788.
const FREEZING_PRESSURE_PA = 610.5;
const OVER_WATER = { coefficient: 17.269, offsetC: 237.3 };
const OVER_ICE = { coefficient: 21.875, offsetC: 265.5 };

function calculateSaturationPressurePa(temperatureC: number): number {
  const { coefficient, offsetC } = temperatureC >= 0 ? OVER_WATER : OVER_ICE;
  return FREEZING_PRESSURE_PA * Math.exp((coefficient * temperatureC) / (offsetC + temperatureC));
}

export function calculateVapourPressurePa({
  temperatureC,
  relativeHumidityPercent,
}: AirState): number {
  return (relativeHumidityPercent / 100) * calculateSaturationPressurePa(temperatureC);
}

/** Returns the temperature in °C at which `air` is saturated. Its humidity must be above 0. */
export function calculateDewPoint(air: AirState): number {
  const exponent = Math.log(calculateVapourPressurePa(air) / FREEZING_PRESSURE_PA);
  const { coefficient, offsetC } = exponent >= 0 ? OVER_WATER : OVER_ICE;
  return (offsetC * exponent) / (coefficient - exponent);
}

/** Returns the relative humidity of `air` at `surfaceTemperatureC`. It exceeds 100 below dew point. */
export function calculateSurfaceHumidityPercent(
  air: AirState,
  surfaceTemperatureC: number,
): number {
  const saturationRatio =
    calculateSaturationPressurePa(air.temperatureC) /
    calculateSaturationPressurePa(surfaceTemperatureC);
  return air.relativeHumidityPercent * saturationRatio;
}
