import { range } from 'es-toolkit';
import { createRecoveryCode, parseRecoveryCode, splitRecoveryCode } from './recoveryCode';

const CODE = '0123456789ABCDEFGHJKMNPQRSTVWX05';
const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ'];

const isAccepted = (text) => parseRecoveryCode(text).code !== null;

test('creates one character per random byte, followed by the checksum', () => {
  expect(createRecoveryCode(Uint8Array.from(range(30)))).toBe(CODE);
});

test('splits a code into groups of four', () => {
  expect(splitRecoveryCode(CODE).join(' ')).toBe('0123 4567 89AB CDEF GHJK MNPQ RSTV WX05');
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['hyphens', splitRecoveryCode(CODE).join('-')],
  ['en dashes', splitRecoveryCode(CODE).join(' – ')],
  ['line breaks and outer spaces', ` ${splitRecoveryCode(CODE).join('\n')} `],
  ['O for 0 and l for 1', CODE.replace('01', 'Ol')],
  ['I for 1', CODE.replace('1', 'I')],
])('accepts a code typed with %s', (_description, text) => {
  expect(parseRecoveryCode(text)).toEqual({ code: CODE, error: null });
});

test('asks for a code when the text is blank', () => {
  expect(parseRecoveryCode(' ').error).toBe('Enter your recovery code');
});

test('reports the length of a code that lacks a character', () => {
  expect(parseRecoveryCode(CODE.slice(1)).error).toBe(
    'A recovery code has 32 letters and numbers. This has 31',
  );
});

test('reports a wrong character as mistyped', () => {
  expect(parseRecoveryCode(CODE.replace('8', 'B')).error).toBe(
    'This code is mistyped. Check each group against your copy',
  );
});

test('rejects every substitution of one character', () => {
  const variants = range(32).flatMap((index) =>
    ALPHABET.map((character) => CODE.slice(0, index) + character + CODE.slice(index + 1)),
  );

  expect(variants.filter((text) => text !== CODE && isAccepted(text))).toEqual([]);
});

test('rejects every swap of adjacent characters', () => {
  const variants = range(31).map(
    (index) => CODE.slice(0, index) + CODE[index + 1] + CODE[index] + CODE.slice(index + 2),
  );

  expect(variants.filter((text) => text !== CODE && isAccepted(text))).toEqual([]);
});
