import { validateNumberText } from './validateNumberText';

test.each([
  ['1,250', { decimalPlaces: 2 }, 'This could mean 1.25 or 1250. Check the comma'],
  ['abc', { decimalPlaces: 1 }, 'Enter a number, such as 12.5'],
  ['1.5', { decimalPlaces: 0 }, 'Enter a whole number'],
  ['1.55', { decimalPlaces: 1 }, 'Use at most 1 decimal place'],
  ['101', { decimalPlaces: 1, min: 0, max: 100 }, 'Enter a number from 0 to 100'],
  ['0', { decimalPlaces: 0, min: 1 }, 'Enter 1 or more'],
])('explains why %j is invalid', (text, rules, expectedMessage) => {
  expect(validateNumberText(text, rules)).toEqual({ value: null, errorMessage: expectedMessage });
});

test('accepts a value at the end of its range', () => {
  expect(validateNumberText('100', { decimalPlaces: 1, max: 100 }).value).toBe(100);
});
