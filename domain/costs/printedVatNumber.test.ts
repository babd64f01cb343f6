import { getPrintedVatNumber } from './printedVatNumber';

test('prints a VAT number that is set and shown', () => {
  expect(getPrintedVatNumber({ showVatNumber: true, vatNumber: ' GB999999973 ' })).toBe(
    'GB999999973',
  );
});

test('prints no VAT number when it is hidden', () => {
  expect(getPrintedVatNumber({ showVatNumber: false, vatNumber: 'GB999999973' })).toBeNull();
});

test('prints no VAT number when it is blank', () => {
  expect(getPrintedVatNumber({ showVatNumber: true, vatNumber: ' ' })).toBeNull();
});
