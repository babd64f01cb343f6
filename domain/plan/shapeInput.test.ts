import { calculateArea } from './measurements';
import { createShapePlan, getShapeFieldError } from './shapeInput';

const ROOM_SIZE = { widthM: 4, lengthM: 3 };

test.each([
  ['rectangle', {}, 12],
  ['lShape', { cutoutWidthM: 2, cutoutLengthM: 1 }, 10],
  ['bay', { bayWidthM: 2, bayDepthM: 0.5 }, 12.75],
])('creates a closed %s', (shape, lengths, expectedAreaM2) => {
  expect(calculateArea(createShapePlan(shape, { ...ROOM_SIZE, ...lengths }))).toBe(expectedAreaM2);
});

test('creates no plan while a length is missing', () => {
  expect(createShapePlan('lShape', { ...ROOM_SIZE, cutoutWidthM: 2 })).toBeNull();
});

test('creates no plan from a bay wider than the room', () => {
  expect(createShapePlan('bay', { ...ROOM_SIZE, bayWidthM: 5, bayDepthM: 1 })).toBeNull();
});

test('states the largest cut-out that fits', () => {
  expect(getShapeFieldError('cutoutWidthM', { ...ROOM_SIZE, cutoutWidthM: 4 })).toBe(
    'Enter 3.90 m or less to fit the room',
  );
});
