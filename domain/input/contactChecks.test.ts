import { getEmailError, getPhoneError, getPostcodeError } from './contactChecks';

test.each(['', ' j@example.com ', "o'brien+jobs@mail.example.co.uk", 'siân@example.com'])(
  'accepts the email %j',
  (text) => {
    expect(getEmailError(text)).toBeNull();
  },
);

test.each(['j', 'j@example', 'j@example,com', 'j example@example.com', 'j@example..com'])(
  'rejects the email %j',
  (text) => {
    expect(getEmailError(text)).toBe('Enter an email address, such as name@example.com');
  },
);

test.each([
  '',
  '07700 900123',
  '+44 (0)7700-900123',
  '01632 960123 ext. 12',
  '\u202a07700 900123\u202c',
])('accepts the phone number %j', (text) => {
  expect(getPhoneError(text)).toBeNull();
});

test.each(['077', 'call me', '--'])('rejects the phone number %j', (text) => {
  expect(getPhoneError(text)).toBe('Enter a phone number, such as 07700 900123');
});

test('accepts a blank postcode', () => {
  expect(getPostcodeError(' ')).toBeNull();
});

test('asks for the rest of a partial postcode', () => {
  expect(getPostcodeError('YO10')).toBe('Enter a full postcode, such as YO10 4AB');
});
