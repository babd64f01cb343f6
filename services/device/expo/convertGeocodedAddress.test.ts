import { convertGeocodedAddress } from './convertGeocodedAddress';

const ADDRESS = {
  streetNumber: '12',
  street: 'Example Street',
  city: 'Leeds',
  district: 'Holbeck',
  subregion: 'West Yorkshire',
  postalCode: 'LS1 4AB',
  formattedAddress: null,
};

test('builds the first line from the street number and the street', () => {
  expect(convertGeocodedAddress(ADDRESS)).toEqual({
    line1: '12 Example Street',
    town: 'Leeds',
    postcode: 'LS1 4AB',
  });
});

test('takes a missing city from the formatted address', () => {
  const formattedAddress = '12 Example Street, Holbeck, Leeds LS1 4AB, UK';

  expect(convertGeocodedAddress({ ...ADDRESS, city: null, formattedAddress }).town).toBe('Leeds');
});

test('falls back on the district without a city or a formatted address', () => {
  expect(convertGeocodedAddress({ ...ADDRESS, city: null }).town).toBe('Holbeck');
});

test('omits a partial postcode', () => {
  expect(convertGeocodedAddress({ ...ADDRESS, postalCode: 'LS1' }).postcode).toBe('');
});
