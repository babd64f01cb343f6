import { parseExifTime } from './parseExifTime';

test('reads a capture time as local time', () => {
  expect(parseExifTime('2026:07:14 16:05:09')).toBe(new Date(2026, 6, 14, 16, 5, 9).toISOString());
});

test.each([undefined, '', '0000:00:00 00:00:00', '    :  :     :  :  '])(
  'returns null for the capture time %p',
  (value) => {
    expect(parseExifTime(value)).toBeNull();
  },
);
