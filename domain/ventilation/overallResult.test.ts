import { buildAirflowReading, buildFan } from '@/test/builders/documentBuilders';
import { getOverallResult } from './overallResult';

function getCertificateResult(fans, ventilation = {}) {
  return getOverallResult({
    fans,
    ventilation: { wholeDwellingRateLps: 25, checklist: {}, ...ventilation },
  });
}

function buildMeasuredFan(measuredLps) {
  return buildFan({ airflowReadings: [buildAirflowReading({ requiredLps: 15, measuredLps })] });
}

/** The fan passes on boost. */
function buildContinuousFan(backgroundLps) {
  return buildFan({
    system: 'continuous',
    airflowReadings: [buildAirflowReading({ backgroundLps })],
  });
}

test.each([
  [[], 'incomplete', 'No fans have been recorded.'],
  [[18], 'pass', 'The fan meets its required rate.'],
  [[12], 'fail', 'The fan is below its required rate.'],
  [[18, 15], 'pass', 'Both fans meet their required rates.'],
  [[18, 15, 16], 'pass', 'All 3 fans meet their required rates.'],
  [[18, 12, 16], 'fail', '1 of 3 fans is below its required rate.'],
  [[11, 12, null], 'fail', '2 of 3 fans are below their required rates.'],
  [[18, null], 'incomplete', '1 of 2 fans is missing a measured or required rate.'],
])('judges fans that measure %j against 15 l/s as %s', (ratesLps, result, summary) => {
  expect(getCertificateResult(ratesLps.map(buildMeasuredFan))).toEqual({ result, summary });
});

test('fails when every boost rate passes but the background total is too low', () => {
  expect(getCertificateResult([8, 6, 5].map(buildContinuousFan))).toEqual({
    result: 'fail',
    summary: 'The background rates add up to less than the whole-dwelling rate.',
  });
});

test('passes a background total that is below the rate only through floating-point error', () => {
  expect(getCertificateResult([6.6, 9.7, 8.7].map(buildContinuousFan)).result).toBe('pass');
});

test('is incomplete while a background reading is blank', () => {
  expect(getCertificateResult([30, null].map(buildContinuousFan)).result).toBe('incomplete');
});

test('is incomplete while a continuous system has no whole-dwelling rate', () => {
  expect(
    getCertificateResult([buildContinuousFan(30)], { wholeDwellingRateLps: null }).result,
  ).toBe('incomplete');
});

test('does not add supply and extract together', () => {
  const airflowReadings = [
    buildAirflowReading({ direction: 'extract', backgroundLps: 26 }),
    buildAirflowReading({ direction: 'supply', backgroundLps: 20 }),
  ];

  expect(getCertificateResult([buildFan({ system: 'heatRecovery', airflowReadings })]).result).toBe(
    'fail',
  );
});

test('is incomplete while a heat recovery unit has no supply terminal', () => {
  expect(getCertificateResult([{ ...buildContinuousFan(30), system: 'heatRecovery' }])).toEqual({
    result: 'incomplete',
    summary: 'Background supply rates are missing.',
  });
});

test('leaves an intermittent fan out of the background total', () => {
  const intermittentFan = { ...buildContinuousFan(10), system: 'intermittent' };

  expect(getCertificateResult([buildContinuousFan(20), intermittentFan]).result).toBe('fail');
});

test('fails when an installation check failed', () => {
  expect(
    getCertificateResult([buildFan()], { checklist: { noise: 'fail', controls: 'notApplicable' } }),
  ).toEqual({
    result: 'fail',
    summary: '1 installation check failed.',
  });
});
