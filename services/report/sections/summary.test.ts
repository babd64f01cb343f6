import {
  buildCostLine,
  buildAirflowReading,
  buildDefect,
  buildFan,
  buildReading,
  buildRoom,
} from '@/test/builders/documentBuilders';
import { getReportText } from '@/test/support/reportText';

const ROOMS = [buildRoom()];
const DEFECTS = [
  buildDefect({ id: 'a', roomId: 'room-1', cause: 'salts', severity: 'low' }),
  buildDefect({ id: 'b', exteriorElement: 'gutters', cause: 'leak', severity: 'high' }),
];

test('lists what is wrong and where, most urgent first', () => {
  expect(getReportText({ rooms: ROOMS, defects: DEFECTS })).toContain(
    '1 Gutters Leak Urgent 2 Living room Salt contamination Routine',
  );
});

test('counts the defects of a condition report by severity', () => {
  expect(getReportText({ type: 'conditionReport', rooms: ROOMS, defects: DEFECTS })).toContain(
    'High 1 defect Medium 0 defects Low 1 defect',
  );
});

test('leaves out a finding that has no content', () => {
  expect(getReportText({ defects: [buildDefect({ description: '' })] })).not.toContain('Summary');
});

test('names a fan that failed', () => {
  const fans = [
    buildFan({ airflowReadings: [buildAirflowReading({ measuredLps: 4 })] }),
    buildFan({ id: 'fan-2', location: 'Kitchen' }),
  ];

  expect(getReportText({ fans })).toContain('Summary Fan tests: Bathroom Fail');
});

test('states the total cost', () => {
  expect(getReportText({ costLines: [buildCostLine()] })).toContain(
    'Summary Estimated cost, including VAT £120.00',
  );
});

test('does not claim that a total with no VAT includes it', () => {
  expect(getReportText({ costLines: [buildCostLine()], vatRatePercent: 0 })).toContain(
    'Summary Estimated cost £100.00',
  );
});

test('puts the table before text that would push it off the first page', () => {
  expect(
    getReportText({ rooms: ROOMS, defects: DEFECTS, findings: 'Long text. '.repeat(300) }),
  ).toContain('Routine Long text.');
});

test('gives each scale its own highest reading in a room', () => {
  const readings = [
    buildReading({ id: 'a', value: 12 }),
    buildReading({ id: 'b', value: 24 }),
    buildReading({ id: 'c', value: 150, scale: 'relative' }),
  ];

  expect(getReportText({ rooms: ROOMS, readings })).toContain(
    'Living room Ground floor 24.0 %WME 150 REL Wet',
  );
});
