import * as fc from 'fast-check';
import { assessRoomAir, hasAirMeasurement } from './assessRoomAir';

const NO_OUTSIDE_AIR = { temperatureC: null, relativeHumidityPercent: null };

function assessAir(overrides, outsideAir = NO_OUTSIDE_AIR) {
  const air = { temperatureC: 20, relativeHumidityPercent: 65, surfaceTemperatureC: 16.5 };
  return assessRoomAir({ ...air, ...overrides }, outsideAir);
}

test('finds a mould risk at 20 °C and 65 % with a 16.5 °C surface', () => {
  expect(assessAir({})).toEqual({
    dewPointC: 13.2,
    surface: { result: 'mouldRisk', marginC: 3.3, humidityPercent: 81 },
    vapourPressureExcessPa: null,
  });
});

test('calculates the vapour pressure excess over the outside air', () => {
  expect(
    assessAir({}, { temperatureC: 5, relativeHumidityPercent: 85 }).vapourPressureExcessPa,
  ).toBe(778);
});

test('finds condensation on a surface below the dew point', () => {
  expect(assessAir({ surfaceTemperatureC: 12 }).surface).toEqual({
    result: 'condensing',
    marginC: -1.2,
    humidityPercent: 100,
  });
});

test('finds condensation on a surface exactly at the dew point', () => {
  expect(assessAir({ relativeHumidityPercent: 100, surfaceTemperatureC: 20 }).surface.result).toBe(
    'condensing',
  );
});

test('finds a mould risk at a surface humidity of exactly 80 %', () => {
  expect(assessAir({ relativeHumidityPercent: 80, surfaceTemperatureC: 20 }).surface.result).toBe(
    'mouldRisk',
  );
});

test('does not round a low-risk surface humidity up to the mould threshold', () => {
  expect(
    assessAir({ relativeHumidityPercent: 79.8, surfaceTemperatureC: 20 }).surface,
  ).toMatchObject({ result: 'lowRisk', humidityPercent: 79 });
});

test('gives a dew point but no result without a surface temperature', () => {
  expect(assessAir({ surfaceTemperatureC: null })).toMatchObject({
    dewPointC: 13.2,
    surface: null,
  });
});

test.each([
  { temperatureC: null },
  { relativeHumidityPercent: null },
  { relativeHumidityPercent: 0 },
])('gives no assessment for %j', (overrides) => {
  expect(assessAir(overrides)).toBeNull();
});

test('counts 0 °C as a measurement', () => {
  expect(hasAirMeasurement({ ...NO_OUTSIDE_AIR, temperatureC: 0 })).toBe(true);
});

test('never rounds a figure so that it contradicts the result', () => {
  const createTenths = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  const airArbitrary = fc.record({
    temperatureC: createTenths(-5, 25),
    relativeHumidityPercent: createTenths(40, 100),
    surfaceTemperatureC: createTenths(-10, 25),
  });

  fc.assert(
    fc.property(airArbitrary, (air) => {
      const { dewPointC, surface } = assessAir(air);
      const isCondensing = surface.result === 'condensing';
      expect(air.surfaceTemperatureC <= dewPointC).toBe(isCondensing);
      expect(surface.marginC <= 0).toBe(isCondensing);
      expect(surface.humidityPercent === 100).toBe(isCondensing);
      expect(surface.humidityPercent < 80).toBe(surface.result === 'lowRisk');
    }),
    { seed: 13788, numRuns: 5000 },
  );
});
