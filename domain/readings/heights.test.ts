import { buildReading } from '@/test/builders/documentBuilders';
import { suggestHeightMm } from './heights';

test.each([
  [150, 500],
  [500, 1000],
  [1000, 1500],
  [750, 1000],
])('steps from %d mm to %d mm at the same location', (heightMm, expected) => {
  expect(suggestHeightMm(buildReading({ location: 'Front wall', heightMm }), 'Front wall')).toBe(
    expected,
  );
});

test('suggests no height after the highest', () => {
  expect(
    suggestHeightMm(buildReading({ location: 'Front wall', heightMm: 1500 }), 'Front wall'),
  ).toBeNull();
});

test('restarts at 150 mm at another location', () => {
  expect(
    suggestHeightMm(buildReading({ location: 'Front wall', heightMm: 1000 }), 'Party wall'),
  ).toBe(150);
});

test('suggests no height after a reading without one', () => {
  expect(suggestHeightMm(buildReading({ heightMm: null }), 'Party wall')).toBeNull();
});

test('suggests no height for the first reading', () => {
  expect(suggestHeightMm(undefined, 'Front wall')).toBeNull();
});

test.each(['Floor', 'ceiling, by the flue'])('suggests no height for "%s"', (location) => {
  expect(suggestHeightMm(buildReading({ heightMm: 500 }), location)).toBeNull();
});
