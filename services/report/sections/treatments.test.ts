import { buildRoom, buildTreatment } from '@/test/builders/documentBuilders';
import { getReportText } from '@/test/support/reportText';

function getCertificateText(guaranteeYears) {
  const certificate = {
    completionDate: '2027-01-05',
    guaranteeYears,
    aftercare: '',
    surveyReference: '',
  };
  return getReportText({ type: 'dampCert', certificate, treatments: [buildTreatment()] });
}

test('prints each treatment with its extent', () => {
  expect(getCertificateText(null)).toContain(
    'Front wall Injected damp-proof course Example cream 4 m 1.2 m',
  );
});

test('names the room of a treatment whose area does not', () => {
  const treatments = [buildTreatment({ roomId: 'room-1' })];

  expect(getReportText({ type: 'dampCert', rooms: [buildRoom()], treatments })).toContain(
    'Front wall Living room',
  );
});

test('prints the completion date', () => {
  expect(getCertificateText(null)).toContain('Work completed 5 January 2027');
});

test('prints a guarantee with its expiry', () => {
  expect(getCertificateText(20)).toContain('Guarantee 20 years, until 5 January 2047');
});

test('claims no guarantee when none was entered', () => {
  expect(getCertificateText(null)).not.toContain('Guarantee');
});
