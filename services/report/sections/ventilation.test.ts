import { buildAirflowReading, buildDocument, buildFan } from '@/test/builders/documentBuilders';
import { getReportText } from '@/test/support/reportText';

function getCertificateText(fans, ventilation = {}) {
  return getReportText({
    type: 'ventCert',
    fans,
    ventilation: { ...buildDocument().ventilation, ...ventilation },
  });
}

function buildFanWithReading(reading, fan = {}) {
  return buildFan({ airflowReadings: [buildAirflowReading(reading)], ...fan });
}

test('opens with the overall result', () => {
  expect(getCertificateText([buildFanWithReading({ measuredLps: 12 })])).toContain(
    'Ventilation certificate Fail',
  );
});

test('is incomplete without fans', () => {
  expect(getCertificateText([])).toContain('Ventilation certificate Incomplete');
});

test('does not round a failing rate up to the required rate', () => {
  expect(getCertificateText([buildFanWithReading({ measuredLps: 14.97 })])).toContain(
    '15 l/s 14.97 l/s Fail',
  );
});

test('also prints a rate in the unit that it was typed in', () => {
  expect(
    getCertificateText([buildFanWithReading({ measuredLps: 20, inputUnit: 'm3h' })]),
  ).toContain('20.0 l/s 72 m³/h Pass');
});

test('prints a row for each terminal of a central unit', () => {
  const airflowReadings = [
    buildAirflowReading({ id: 'a', requiredLps: 8, measuredLps: 9, backgroundLps: 6 }),
    buildAirflowReading({
      id: 'b',
      location: 'Lounge',
      roomKind: 'other',
      direction: 'supply',
      requiredLps: 10,
      measuredLps: 7,
      backgroundLps: 5,
    }),
  ];

  expect(getCertificateText([buildFan({ system: 'heatRecovery', airflowReadings })])).toContain(
    'Bathroom Extract 6.0 l/s 8 l/s 9.0 l/s Pass Lounge Supply 5.0 l/s 10 l/s 7.0 l/s Fail',
  );
});

test('prints the whole-dwelling test with the dwelling that it applies to', () => {
  const fan = buildFanWithReading({ backgroundLps: 19 }, { system: 'continuous' });

  const text = getCertificateText([fan], {
    bedroomCount: 2,
    floorAreaM2: 70,
    wholeDwellingRateLps: 25,
  });

  expect(text).toMatch(/2 bedrooms · 70 m² floor area .* Extract 25 l\/s 19\.0 l\/s Fail/);
});

test('prints only the answered installation checks', () => {
  expect(
    getCertificateText([], { checklist: { controls: 'notApplicable', noise: 'fail' } }),
  ).toContain('Installation checklist Controls N/A Noise Fail Declaration');
});

test('names the standard that the engineer typed', () => {
  expect(getCertificateText([buildFan()], { standard: 'Technical Booklet K' })).toContain(
    'Required rates from Technical Booklet K',
  );
});

test('prints a failed fan test in a survey', () => {
  expect(getReportText({ fans: [buildFanWithReading({ measuredLps: 4 })] })).toMatch(
    /Fan tests .* 15 l\/s 4\.0 l\/s Fail/,
  );
});
