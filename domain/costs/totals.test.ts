import { buildCostLine } from '@/test/builders/documentBuilders';
import { calculateCostTotals, calculateLineNetPence } from './totals';

test('rounds half a penny of a line up', () => {
  expect(calculateLineNetPence({ quantityThousandths: 7350, unitPricePence: 8550 })).toBe(62843);
});

test('rounds less than half a penny of a line down', () => {
  expect(calculateLineNetPence({ quantityThousandths: 333, unitPricePence: 100 })).toBe(33);
});

test('charges VAT only on the lines that it applies to', () => {
  const costLines = [
    buildCostLine({ unitPricePence: 78000 }),
    buildCostLine({ unitPricePence: 4500, vatApplies: false }),
  ];

  expect(calculateCostTotals({ costLines, vatRatePercent: 20 })).toEqual({
    netPence: 82500,
    vatableNetPence: 78000,
    vatPence: 15600,
    totalPence: 98100,
  });
});

test('rounds VAT once instead of on each line', () => {
  const costLines = Array(50).fill(buildCostLine({ unitPricePence: 24167 }));

  expect(calculateCostTotals({ costLines, vatRatePercent: 20 }).vatPence).toBe(241670);
});

test('rounds half a penny of VAT up at a rate that has no exact binary form', () => {
  const costLines = [buildCostLine({ unitPricePence: 1500 })];

  expect(calculateCostTotals({ costLines, vatRatePercent: 4.1 }).vatPence).toBe(62);
});

test('charges no VAT at a rate of 0', () => {
  expect(calculateCostTotals({ costLines: [buildCostLine()], vatRatePercent: 0 }).vatPence).toBe(0);
});
