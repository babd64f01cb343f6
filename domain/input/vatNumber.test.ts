import { getVatNumberWarning } from './vatNumber';

test.each(['', '123456789', 'GB 123 4567 89', 'xi123456789', '123456789001'])(
  'accepts %j',
  (text) => {
    expect(getVatNumberWarning(text)).toBeNull();
  },
);

test.each(['12345678', '1234567890', 'FR123456789'])('warns about %j', (text) => {
  expect(getVatNumberWarning(text)).toBe('A UK VAT number has 9 or 12 digits');
});
