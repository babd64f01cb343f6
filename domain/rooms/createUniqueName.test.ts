import { createUniqueName } from './createUniqueName';

test.each([
  [[], 'Bedroom'],
  [['bedroom '], 'Bedroom 2'],
  [['Bedroom', 'Bedroom 2'], 'Bedroom 3'],
])('after %j the name is "%s"', (existingNames, expected) => {
  expect(createUniqueName('Bedroom', existingNames)).toBe(expected);
});
