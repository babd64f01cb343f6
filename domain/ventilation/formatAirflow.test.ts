import * as fc from 'fast-check';
import { buildAirflowReading, buildFan } from '@/test/builders/documentBuilders';
import { convertToLps } from './airflowUnits';
import { formatFanName, formatMeasuredRate, formatRequiredRate } from './formatAirflow';
import { getAirflowResult } from './results';

test.each([
  [12, '12.0 l/s'],
  [12.46, '12.46 l/s'],
  [50 / 3.6, '13.9 l/s'],
  [53.9 / 3.6, '14.97 l/s'],
  [53.99 / 3.6, '14.997 l/s'],
  [null, '–'],
])('formats %s l/s against 15 l/s as %s', (measuredLps, expected) => {
  expect(formatMeasuredRate(measuredLps, 15)).toBe(expected);
});

test('never prints rates that contradict their result', () => {
  const property = fc.property(
    fc.integer({ min: 100, max: 9999 }),
    fc.integer({ min: -30, max: 30 }),
    (requiredHundredths, errorHundredths) => {
      const requiredLps = requiredHundredths / 100;
      const measuredLps = convertToLps(
        Math.round(requiredHundredths * 3.6 + errorHundredths) / 100,
        'm3h',
      );

      const readsAsPass =
        parseFloat(formatMeasuredRate(measuredLps, requiredLps)) >=
        parseFloat(formatRequiredRate(requiredLps));

      expect(readsAsPass).toBe(getAirflowResult({ measuredLps, requiredLps }) === 'pass');
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('names a fan with no location after its room', () => {
  const airflowReadings = [buildAirflowReading({ roomKind: 'kitchenWithHood' })];

  expect(formatFanName(buildFan({ location: ' ', airflowReadings }))).toBe('Kitchen');
});

test('does not name a central unit after its first terminal', () => {
  expect(formatFanName(buildFan({ location: '', system: 'heatRecovery' }))).toBe('Central unit');
});
