import { buildEquipment } from '@/test/builders/catalogBuilders';
import { buildReading } from '@/test/builders/documentBuilders';
import { getReadingBand, getWorstBand } from './bands';

test.each([
  [16.9, 'dry'],
  [17, 'atRisk'],
  [19.9, 'atRisk'],
  [20, 'wet'],
])('bands %d %%WME as %s by default', (value, expectedBand) => {
  expect(getReadingBand(buildReading({ value }), [])).toBe(expectedBand);
});

test('uses the thresholds of the meter that took the reading', () => {
  const meter = buildEquipment({ relativeThresholds: { atRiskFrom: 36, wetFrom: 52 } });

  expect(
    getReadingBand(buildReading({ scale: 'relative', value: 40, equipmentId: meter.id }), [meter]),
  ).toBe('atRisk');
});

test('gives no band to a relative reading from a meter without thresholds', () => {
  const reading = buildReading({ scale: 'relative', value: 900, equipmentId: 'meter-1' });

  expect(getReadingBand(reading, [buildEquipment()])).toBeNull();
});

test('returns the most severe band of several readings', () => {
  expect(
    getWorstBand(
      [12, 25, 18].map((value) => buildReading({ value })),
      [],
    ),
  ).toBe('wet');
});
