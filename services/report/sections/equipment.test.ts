import { buildEquipment } from '@/test/builders/catalogBuilders';
import { buildReading, buildRoom } from '@/test/builders/documentBuilders';
import { getReportText } from '@/test/support/reportText';

function getSurveyText(meter = {}, reading = {}) {
  return getReportText({
    rooms: [buildRoom()],
    equipment: [buildEquipment(meter)],
    readings: [buildReading({ equipmentId: 'meter-1', ...reading })],
  });
}

test('prints the meter with its calibration', () => {
  expect(getSurveyText()).toContain('Example Pin meter 40417 3 June 2026 CAL-1');
});

test('discloses a calibration that was overdue on the inspection date', () => {
  expect(getSurveyText({ calibrationDate: '2025-12-01' })).toContain(
    '1 December 2025 Over 12 months before the visit',
  );
});

test('prints the thresholds of the meter that was used', () => {
  expect(getSurveyText({ wmeThresholds: { atRiskFrom: 16, wetFrom: 22 } })).toContain(
    'Dry below 16, At risk from 16 and Wet from 22',
  );
});

test('explains why a relative reading has no band', () => {
  expect(getSurveyText({}, { scale: 'relative' })).toContain('no thresholds were set');
});

test('explains the limits of the %WME scale', () => {
  expect(getSurveyText()).toContain(
    'it is not the moisture content, only a comparison, and salts raise it',
  );
});
