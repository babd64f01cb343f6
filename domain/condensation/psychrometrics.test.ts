import {
  calculateDewPoint,
  calculateSurfaceHumidityPercent,
  calculateVapourPressurePa,
} from './psychrometrics';

const ROOM_AIR = { temperatureC: 20, relativeHumidityPercent: 65 };

test('calculates the vapour pressure of air at 20 °C and 65 %', () => {
  expect(calculateVapourPressurePa(ROOM_AIR)).toBeCloseTo(1519, 0);
});

test('uses the saturation pressure over ice below 0 °C', () => {
  expect(
    calculateVapourPressurePa({ temperatureC: -10, relativeHumidityPercent: 100 }),
  ).toBeCloseTo(259, 0);
});

test.each([
  [20, 65, 13.2],
  [19, 65, 12.3],
  [25, 100, 25],
  [-5, 100, -5],
  [5, 50, -4],
])(
  'gives air at %d °C and %d %% a dew point of %d °C',
  (temperatureC, relativeHumidityPercent, expected) => {
    expect(calculateDewPoint({ temperatureC, relativeHumidityPercent })).toBeCloseTo(expected, 1);
  },
);

test('calculates the humidity at a surface colder than the air', () => {
  expect(calculateSurfaceHumidityPercent(ROOM_AIR, 16.5)).toBeCloseTo(81, 0);
});
