import { getLegibleColor } from './brandColor';

test('keeps a colour that is legible on white', () => {
  expect(getLegibleColor('#134686')).toBe('rgb(19, 70, 134)');
});

test('keeps the lightest grey that has a contrast of 4.5', () => {
  expect(getLegibleColor('#767676')).toBe('rgb(118, 118, 118)');
});

test('darkens the darkest grey that has a contrast below 4.5', () => {
  expect(getLegibleColor('#777777')).toBe('rgb(114, 114, 114)');
});

test('darkens yellow without changing its hue', () => {
  expect(getLegibleColor('#FFFF00')).toMatch(/^rgb\((1[12]\d), \1, 0\)$/);
});
