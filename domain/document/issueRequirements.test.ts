import { buildEquipment } from '@/test/builders/catalogBuilders';
import { buildDocument } from '@/test/builders/documentBuilders';
import { ISSUABLE_CONTENT } from '@/test/builders/storedDocuments';
import { listMissingRequirements, listOverdueEquipment } from './issueRequirements';

test.each([
  ['dampSurvey', ['room', 'engineerSignature']],
  ['dampCert', ['engineerSignature', 'customerSignature']],
  ['ventCert', ['engineerSignature']],
  ['conditionReport', ['engineerSignature', 'customerSignature']],
])('requires the address, the customer and the items of an empty %s', (type, expectedNames) => {
  expect(listMissingRequirements(buildDocument({ type }))).toEqual([
    'propertyLine1',
    'postcode',
    'customerName',
    ...expectedNames,
  ]);
});

test('treats an invalid postcode as missing', () => {
  expect(listMissingRequirements(buildDocument({ ...ISSUABLE_CONTENT, postcode: 'YO10' }))).toEqual(
    ['postcode'],
  );
});

test('treats a name of spaces as missing', () => {
  expect(
    listMissingRequirements(buildDocument({ ...ISSUABLE_CONTENT, customerName: '  ' })),
  ).toEqual(['customerName']);
});

test.each([
  ['2026-01-08', 0],
  ['2026-01-07', 1],
])(
  'counts a calibration of %s as %i overdue on an inspection date of 2027-01-08',
  (calibrationDate, expectedCount) => {
    const document = buildDocument({
      inspectionDate: '2027-01-08',
      equipment: [buildEquipment({ calibrationDate })],
    });

    expect(listOverdueEquipment(document)).toHaveLength(expectedCount);
  },
);
