import { buildCostLine } from '@/test/builders/documentBuilders';
import {
  createPriceItem,
  extractPriceItem,
  findMatchingPriceItem,
  searchPriceItems,
} from './priceList';

const ITEMS = [
  { ...createPriceItem('tanking'), description: 'Tanking slurry', unit: 'm²' },
  { ...createPriceItem('lime'), description: 'replaster in lime', unit: 'm²' },
];

test('lists prices alphabetically, in any case', () => {
  expect(searchPriceItems(ITEMS, '').map(({ id }) => id)).toEqual(['lime', 'tanking']);
});

test('finds a price by its words in any order', () => {
  expect(searchPriceItems(ITEMS, 'LIME replas').map(({ id }) => id)).toEqual(['lime']);
});

test('matches a line to the price with its description, in any case', () => {
  const line = buildCostLine({ description: ' tanking SLURRY', unit: 'm²' });

  expect(findMatchingPriceItem(ITEMS, line)?.id).toBe('tanking');
});

test('does not match a line to a price in another unit', () => {
  const line = buildCostLine({ description: 'Tanking slurry', unit: 'm' });

  expect(findMatchingPriceItem(ITEMS, line)).toBeUndefined();
});

test('leaves the quantity out of a price made from a line', () => {
  expect(extractPriceItem('price-1', buildCostLine())).not.toHaveProperty('quantityThousandths');
});
