import { buildPlan, buildReading, buildRoom } from '@/test/builders/documentBuilders';
import { getReportHtml, getReportText, listSectionTitles } from '@/test/support/reportText';

const PROFILE_READINGS = [
  buildReading({ id: 'a', heightMm: 150, value: 30, material: 'Brick' }),
  buildReading({ id: 'b', heightMm: 1000, value: 12, material: 'Plaster' }),
];

test('prints one plan for each storey, lowest first', () => {
  const rooms = [
    buildRoom({ id: 'a', storey: 1, plan: buildPlan() }),
    buildRoom({ id: 'b', plan: buildPlan() }),
    buildRoom({ id: 'c', plan: buildPlan() }),
  ];

  expect(listSectionTitles(getReportHtml({ rooms })).slice(0, 3)).toEqual([
    'Ground floor plan',
    'First floor plan',
    'Rooms',
  ]);
});

test('prints the dimensions of a room that has only a plan', () => {
  expect(getReportText({ rooms: [buildRoom({ plan: buildPlan() })] })).toContain('4.00 m');
});

test('prints the length of a lone damp segment', () => {
  const plan = buildPlan({ dampSegments: [{ wallIndex: 0, offset: 0, length: 2.35 }] });

  expect(getReportText({ rooms: [buildRoom({ plan })] })).toContain('2.35 m');
});

test('prints the length of each damp segment, in wall order', () => {
  const dampSegments = [
    { wallIndex: 3, offset: 0, length: 1.5 },
    { wallIndex: 0, offset: 0, length: 2 },
  ];

  expect(getReportText({ rooms: [buildRoom({ plan: buildPlan({ dampSegments }) })] })).toContain(
    'Damp by wall: A 2.00 m, D 1.50 m',
  );
});

test('prints a reading with its location, material, height and band', () => {
  const readings = [buildReading({ value: 18, heightMm: 500, material: 'Plaster' })];

  expect(getReportText({ rooms: [buildRoom()], readings })).toContain(
    '1 Front wall Plaster · 500 mm 18.0 %WME At risk',
  );
});

test('prints every reading of a profile, from the top of the wall down', () => {
  expect(getReportText({ rooms: [buildRoom()], readings: PROFILE_READINGS })).toContain(
    '1,000 mm Plaster 12.0 %WME Dry 150 mm Brick 30.0 %WME Wet',
  );
});

test('prints a reading that shares the location of a profile but not its scale', () => {
  const readings = [...PROFILE_READINGS, buildReading({ id: 'c', scale: 'relative', value: 180 })];

  expect(getReportText({ rooms: [buildRoom()], readings })).toContain('1 Front wall 180 REL');
});

test('prints the condensation figures and their result', () => {
  const air = { temperatureC: 20, relativeHumidityPercent: 65, surfaceTemperatureC: 16.5 };

  const text = getReportText({
    rooms: [buildRoom({ air })],
    outsideAir: { temperatureC: 5, relativeHumidityPercent: 85 },
  });

  expect(text).toMatch(/Dew point 13\.2 °C .* 3\.3 °C .* 81 % .* 778 Pa Mould risk/);
});

test('prints a lone air measurement without a result', () => {
  const air = { temperatureC: 0, relativeHumidityPercent: null, surfaceTemperatureC: null };

  expect(getReportText({ rooms: [buildRoom({ air })] })).toContain(
    'Air 0.0 °C Equipment and method',
  );
});

test.each(['dampSurvey', 'dampCert'])('prints the outside air of a %s', (type) => {
  expect(
    getReportText({ type, outsideAir: { temperatureC: -2, relativeHumidityPercent: 85 } }),
  ).toContain('Air −2.0 °C · Humidity 85 %');
});
