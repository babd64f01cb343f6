import { buildEquipment } from '@/test/builders/catalogBuilders';
import {
  convertToEquipment,
  convertToFormValues,
  getThresholdsError,
  hasSameDetails,
} from './equipmentForm';

test('clears the calibration and thresholds of a fan', () => {
  const values = { ...convertToFormValues(buildEquipment()), kind: 'fan' };

  expect(convertToEquipment(values)).toMatchObject({
    calibrationDate: null,
    calibrationCertRef: '',
    wmeThresholds: null,
  });
});

test.each([
  [null, null, null],
  [17, 20, null],
  [17, null, 'Enter both thresholds'],
  [17, 17, 'Enter more than 17'],
])('checks the thresholds %j and %j', (atRiskFrom, wetFrom, expectedError) => {
  expect(getThresholdsError({ atRiskFrom, wetFrom })).toBe(expectedError);
});

test('does not count archiving as an edit', () => {
  expect(hasSameDetails(buildEquipment(), buildEquipment({ archived: true }))).toBe(true);
});

test('does not count storing the default thresholds as an edit', () => {
  const savedMeter = buildEquipment({ wmeThresholds: { atRiskFrom: 17, wetFrom: 20 } });

  expect(hasSameDetails(buildEquipment({ wmeThresholds: null }), savedMeter)).toBe(true);
});

test('counts a new serial number as an edit', () => {
  expect(hasSameDetails(buildEquipment(), buildEquipment({ serial: '999' }))).toBe(false);
});
