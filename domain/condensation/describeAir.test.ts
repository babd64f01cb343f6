import { describeAirAssessment, listCalculatedFigures, listMeasuredFigures } from './describeAir';

function buildAssessment(surface, vapourPressureExcessPa = null) {
  return { dewPointC: 13.2, surface, vapourPressureExcessPa };
}

test('leaves a blank measurement out of the figures', () => {
  expect(listMeasuredFigures({ temperatureC: -2, relativeHumidityPercent: null })).toEqual([
    { label: 'Air', value: '−2.0 °C' },
  ]);
});

test('lists each calculated figure with its unit', () => {
  const surface = { result: 'mouldRisk', marginC: 3.3, humidityPercent: 81 };

  expect(listCalculatedFigures(buildAssessment(surface, 1079))).toEqual([
    { label: 'Dew point', value: '13.2 °C' },
    { label: 'Margin', value: '3.3 °C' },
    { label: 'Surface humidity', value: '81 %' },
    { label: 'Vapour pressure excess', value: '1,079 Pa' },
  ]);
});

test.each([
  [null, 'Water condenses on any surface at or below 13.2 °C.'],
  [
    { result: 'lowRisk', marginC: 5.8, humidityPercent: 69 },
    'The coldest surface is 5.8 °C above dew point and the humidity there is 69 %, below the 80 % that mould needs.',
  ],
  [
    { result: 'mouldRisk', marginC: 3.3, humidityPercent: 81 },
    'The coldest surface is 3.3 °C above dew point, but the humidity there is 81 %, enough for mould to grow.',
  ],
  [
    { result: 'condensing', marginC: 0, humidityPercent: 100 },
    'The coldest surface is at dew point, so water condenses on it.',
  ],
  [
    { result: 'condensing', marginC: -1.2, humidityPercent: 100 },
    'The coldest surface is 1.2 °C below dew point, so water condenses on it.',
  ],
])('describes the surface %j in one sentence', (surface, expected) => {
  expect(describeAirAssessment(buildAssessment(surface))).toBe(expected);
});
