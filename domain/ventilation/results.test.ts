import { range } from 'es-toolkit';
import { buildAirflowReading, buildFan } from '@/test/builders/documentBuilders';
import { convertToLps } from './airflowUnits';
import { getAirflowResult, getFanResult } from './results';

/** Returns the results of each rate from 0.1 to 99.9 l/s, measured in m³/h with `errorM3h` added. */
function listConvertedResults(errorM3h) {
  const results = range(1, 1000).map((tenths) => {
    const typedM3h = Number((tenths * 0.36 + errorM3h).toFixed(2));
    return getAirflowResult({
      requiredLps: tenths / 10,
      measuredLps: convertToLps(typedM3h, 'm3h'),
    });
  });
  return [...new Set(results)];
}

test.each([
  [12, 'fail'],
  [14.99, 'fail'],
  [0, 'fail'],
  [15, 'pass'],
  [null, 'incomplete'],
])('judges %s l/s against 15 l/s as %s', (measuredLps, expected) => {
  expect(getAirflowResult({ requiredLps: 15, measuredLps })).toBe(expected);
});

test('leaves a reading with no required rate incomplete', () => {
  expect(getAirflowResult({ requiredLps: null, measuredLps: 20 })).toBe('incomplete');
});

test('passes every rate in m³/h that equals the required rate', () => {
  expect(listConvertedResults(0)).toEqual(['pass']);
});

test('fails every rate that is 0.01 m³/h below the required rate', () => {
  expect(listConvertedResults(-0.01)).toEqual(['fail']);
});

test('fails a unit with a failed terminal while another is blank', () => {
  const airflowReadings = [
    buildAirflowReading({ measuredLps: 1 }),
    buildAirflowReading({ measuredLps: null }),
  ];

  expect(getFanResult(buildFan({ airflowReadings }))).toBe('fail');
});

test('leaves a continuous fan incomplete without its background reading', () => {
  expect(getFanResult(buildFan({ system: 'continuous' }))).toBe('incomplete');
});

test('leaves a fan with no terminals incomplete', () => {
  expect(getFanResult(buildFan({ airflowReadings: [] }))).toBe('incomplete');
});
