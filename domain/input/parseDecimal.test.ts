import * as fc from 'fast-check';
import { parseDecimal } from './parseDecimal';

const METRES = { decimalPlaces: 2, unit: 'm' };
const MILLIMETRES = { decimalPlaces: 0, unit: 'mm' };
const CELSIUS = { decimalPlaces: 1, isSigned: true, unit: '°C' };
const FUZZ_OPTIONS = { seed: 20270108, numRuns: 2000 };

test.each([
  ['4.2', 4.2],
  ['4,2', 4.2],
  [' 4.20 ', 4.2],
  ['4.200', 4.2],
  ['4.2 m', 4.2],
  ['4.2M', 4.2],
  ['.5', 0.5],
  ['12.', 12],
  ['0,250', 0.25],
  ['007', 7],
  ['1,250.5', 1250.5],
])('reads %j as %d metres', (text, expectedValue) => {
  expect(parseDecimal(text, METRES)).toEqual({ value: expectedValue, error: null });
});

test.each([
  ['1,250', 'ambiguous'],
  ['4.255', 'tooPrecise'],
  ['-4', 'negative'],
  ['1000000000', 'tooLarge'],
  ['4.2.1', 'malformed'],
  ['4 2', 'malformed'],
  ['420 mm', 'malformed'],
  ['1e3', 'malformed'],
  ['0x10', 'malformed'],
  ['Infinity', 'malformed'],
  ['.', 'malformed'],
  ['m', 'malformed'],
])('rejects %j metres as %s', (text, expectedError) => {
  expect(parseDecimal(text, METRES)).toEqual({ value: null, error: expectedError });
});

test('gives blank text neither a value nor an error', () => {
  expect(parseDecimal('  ', METRES)).toEqual({ value: null, error: null });
});

test('reads a comma as a thousands separator in a whole number', () => {
  expect(parseDecimal('1,500', MILLIMETRES).value).toBe(1500);
});

test('rejects a whole number whose point may be a thousands separator', () => {
  expect(parseDecimal('1.000', MILLIMETRES).error).toBe('ambiguous');
});

test.each(['-3.5', '−3,5', '- 3.5 °C'])('reads %j as negative in a signed field', (text) => {
  expect(parseDecimal(text, CELSIUS).value).toBe(-3.5);
});

test('never returns negative zero', () => {
  expect(parseDecimal('-0', CELSIUS).value).toBe(0);
});

test('returns a value within its format, or an error, for any text that is not blank', () => {
  const character = fc.constantFrom(...'0123456789.,-+ £me');
  const text = fc.oneof(fc.string({ unit: character }), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(
      text.filter((candidate) => candidate.trim() !== ''),
      (candidate) => {
        const { value, error } = parseDecimal(candidate, METRES);

        return error ? value === null : value >= 0 && Number(value.toFixed(2)) === value;
      },
    ),
    FUZZ_OPTIONS,
  );
});

test('reads back any signed value written with a decimal point or comma', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom('.', ','), (tenths, separator) => {
      const text = (tenths / 10).toFixed(1).replace('.', separator);

      expect(parseDecimal(text, CELSIUS).value).toBe(tenths / 10);
    }),
    FUZZ_OPTIONS,
  );
});
