import { calculateWholeDwellingRate, getPresetRateLps } from './requiredRates';

test.each([
  ['kitchenWithHood', 'intermittent', 30],
  ['kitchen', 'intermittent', 60],
  ['utility', 'intermittent', 30],
  ['bathroom', 'intermittent', 15],
  ['wc', 'intermittent', 6],
  ['kitchenWithHood', 'continuous', 13],
  ['kitchen', 'heatRecovery', 13],
  ['utility', 'centralExtract', 8],
  ['bathroom', 'continuous', 8],
  ['wc', 'continuous', 6],
  ['other', 'intermittent', null],
])('presets the extract rate of %s with a %s system to %s', (roomKind, system, expected) => {
  expect(getPresetRateLps({ roomKind, direction: 'extract' }, system)).toBe(expected);
});

test('has no preset for a supply terminal', () => {
  expect(getPresetRateLps({ roomKind: 'kitchen', direction: 'supply' }, 'heatRecovery')).toBeNull();
});

test.each([
  [0, 13],
  [1, 19],
  [2, 25],
  [3, 31],
  [4, 37],
  [5, 43],
  [7, 55],
])('sets the whole-dwelling rate of %i bedrooms to %i l/s', (bedroomCount, expected) => {
  expect(calculateWholeDwellingRate({ bedroomCount, floorAreaM2: 40 })).toBe(expected);
});

test.each([
  [100, 30],
  [85.5, 25.65],
  [101, 30.3],
  [90.01, 27.01],
])('raises the whole-dwelling rate of %d m² to %d l/s', (floorAreaM2, expected) => {
  expect(calculateWholeDwellingRate({ bedroomCount: 2, floorAreaM2 })).toBe(expected);
});
