import { buildSignaturePathData, isSignatureEmpty } from './strokes';

const createPoint = (x, y) => ({ x, y });

test('treats a pad with no strokes as empty', () => {
  expect(isSignatureEmpty([])).toBe(true);
});

test('treats an accidental tap as empty', () => {
  expect(isSignatureEmpty([[createPoint(50, 50), createPoint(53, 52)]])).toBe(true);
});

test('accepts a single straight stroke', () => {
  expect(isSignatureEmpty([[createPoint(10, 50), createPoint(90, 50)]])).toBe(false);
});

test('smooths a stroke between its first and last points', () => {
  const stroke = [createPoint(0, 0), createPoint(10, 20), createPoint(30, 0)];

  expect(buildSignaturePathData([stroke, []])).toBe('M0 0Q0 0 5 10Q10 20 20 10Q30 0 30 0');
});
