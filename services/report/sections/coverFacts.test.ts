import { buildSignature } from '@/test/builders/documentBuilders';
import { getReportText } from '@/test/support/reportText';

const BRANDING = { engineer: { name: 'S. Sample', qualification: 'Example Diploma' } };

test('prints the qualification of the engineer in the profile', () => {
  const signatures = [buildSignature({ signerName: 'S. Sample' })];

  expect(getReportText({ signatures }, BRANDING)).toContain('Surveyor S. Sample Example Diploma');
});

test('names a colleague who signed, without the qualification in the profile', () => {
  const signatures = [buildSignature({ signerName: 'C. Example' })];

  expect(getReportText({ signatures }, BRANDING)).toContain('Surveyor C. Example Property');
});
