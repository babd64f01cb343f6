import { buildDefect } from '@/test/builders/documentBuilders';
import { groupDefectsBySeverity, sortDefectsBySeverity } from './severity';

const FIRST_LOW = buildDefect({ id: 'first-low', severity: 'low' });
const SECOND_LOW = buildDefect({ id: 'second-low', severity: 'low' });
const HIGH = buildDefect({ id: 'high', severity: 'high' });

test('includes a group for a severity that no defect has', () => {
  expect(groupDefectsBySeverity([FIRST_LOW, HIGH])).toEqual([
    { severity: 'high', defects: [HIGH] },
    { severity: 'medium', defects: [] },
    { severity: 'low', defects: [FIRST_LOW] },
  ]);
});

test('sorts the most severe first and keeps the order of equals', () => {
  expect(sortDefectsBySeverity([FIRST_LOW, HIGH, SECOND_LOW])).toEqual([
    HIGH,
    FIRST_LOW,
    SECOND_LOW,
  ]);
});
