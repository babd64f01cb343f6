import { calculateGuaranteeExpiry, describeGuarantee } from './guarantee';

test('ends a guarantee on the anniversary of completion', () => {
  expect(calculateGuaranteeExpiry({ completionDate: '2027-01-08', guaranteeYears: 20 })).toBe(
    '2047-01-08',
  );
});

test('ends a guarantee from a leap day on 28 February', () => {
  expect(calculateGuaranteeExpiry({ completionDate: '2028-02-29', guaranteeYears: 10 })).toBe(
    '2038-02-28',
  );
});

test('describes no guarantee unless one was entered', () => {
  expect(describeGuarantee({ completionDate: '2027-01-08', guaranteeYears: null })).toBeNull();
});

test('describes only the period without a completion date', () => {
  expect(describeGuarantee({ completionDate: null, guaranteeYears: 1 })).toBe('1 year');
});
