import { buildCompany } from '@/test/builders/catalogBuilders';
import { buildCostLine } from '@/test/builders/documentBuilders';
import { getReportText } from '@/test/support/reportText';

const COST_LINES = [
  buildCostLine({ id: 'a', quantityThousandths: 7350, unit: 'm²', unitPricePence: 8550 }),
  buildCostLine({ id: 'b', description: 'Permit', unitPricePence: 4500, vatApplies: false }),
];

test('prints each line with its VAT treatment', () => {
  expect(getReportText({ costLines: COST_LINES })).toContain(
    'Replastering 7.35 m² £85.50 20 % £628.43 Permit 1 £45.00 None £45.00',
  );
});

test('states the amount that VAT is charged on when a line is exempt', () => {
  expect(getReportText({ costLines: COST_LINES })).toContain(
    'Net £673.43 VAT at 20 % on £628.43 £125.69 Total £799.12',
  );
});

test('prints the VAT number nowhere when the company hides it', () => {
  expect(
    getReportText({ costLines: COST_LINES }, { company: buildCompany({ showVatNumber: false }) }),
  ).not.toContain('GB 999');
});
