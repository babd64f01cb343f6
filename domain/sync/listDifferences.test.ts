import { companySchema } from '@/domain/company/schema';
import { buildCompany } from '@/test/builders/catalogBuilders';
import { listDifferences } from './listDifferences';

const buildCompanyRecord = (overrides) => ({ kind: 'company', value: buildCompany(overrides) });
const buildTemplateRecord = (terms) => ({
  kind: 'template',
  value: { id: 'dampCert', wording: '', terms },
});

test('lists only the fields that differ', () => {
  expect(
    listDifferences(
      buildCompanyRecord({ phone: '07700 900123' }),
      buildCompanyRecord({ phone: '' }),
    ),
  ).toEqual([
    [
      { label: 'Phone', text: '07700 900123' },
      { label: 'Phone', text: '' },
    ],
  ]);
});

test('compares every field of a company except its id', () => {
  const otherCompany = buildCompanyRecord({
    name: '',
    address: '',
    phone: '',
    email: '',
    isVatRegistered: false,
    vatNumber: '',
    showVatNumber: false,
    defaultVatRatePercent: 0,
    logoPath: 'branding/logo.png',
    accreditations: [{ name: 'Example Scheme', badgePath: null }],
    brandColor: '#000000',
  });

  expect(listDifferences(buildCompanyRecord({}), otherCompany)).toHaveLength(
    Object.keys(companySchema.shape).length - 1,
  );
});

test('omits the lines that both versions of the terms share', () => {
  const first = buildTemplateRecord('No guarantee.\nPay in 14 days.');
  const second = buildTemplateRecord('No guarantee.\nPay in 30 days.');

  expect(listDifferences(first, second)).toMatchObject([
    [{ text: 'Pay in 14 days.' }, { text: 'Pay in 30 days.' }],
  ]);
});
