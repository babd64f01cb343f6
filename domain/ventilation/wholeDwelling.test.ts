import { changeDwellingSize } from './wholeDwelling';

const TWO_BEDROOM_FLAT = { bedroomCount: 2, floorAreaM2: 70, wholeDwellingRateLps: 25 };

test('recalculates a preset rate when the size changes', () => {
  expect(changeDwellingSize(TWO_BEDROOM_FLAT, { bedroomCount: 3 }).wholeDwellingRateLps).toBe(31);
});

test('clears a preset rate while the floor area is blank', () => {
  expect(
    changeDwellingSize(TWO_BEDROOM_FLAT, { floorAreaM2: null }).wholeDwellingRateLps,
  ).toBeNull();
});

test('keeps a typed rate when the size changes', () => {
  const ventilation = { ...TWO_BEDROOM_FLAT, wholeDwellingRateLps: 21 };

  expect(changeDwellingSize(ventilation, { bedroomCount: 3 }).wholeDwellingRateLps).toBe(21);
});
