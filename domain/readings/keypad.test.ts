import { applyKey } from './keypad';

test.each([
  ['appends a digit', '2', '6', '26'],
  ['replaces a leading zero', '0', '7', '7'],
  ['puts a zero before a leading decimal point', '', '.', '0.'],
  ['ignores a second decimal point', '2.5', '.', '2.5'],
  ['removes the last character', '26.', 'backspace', '26'],
  ['keeps a fourth digit so that validation can report it', '100', '0', '1000'],
  ['stops at six characters', '123456', '7', '123456'],
])('%s', (_title, text, key, expected) => {
  expect(applyKey(text, key)).toBe(expected);
});
