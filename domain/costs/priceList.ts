import { sortBy } from 'es-toolkit';
import {
  includesSearchTerms,
  normalizeSearchText,
  parseSearchTerms,
} from '@/domain/document/search';
import type { CostLine, PriceItem } from './schema';

export function createPriceItem(id: string): PriceItem {
  return { id, description: '', unit: '', unitPricePence: 0, vatApplies: true };
}

/** Returns a line for one unit of `item`. */
export function createCostLine(id: string, item = createPriceItem(id)): CostLine {
  return { ...item, id, quantityThousandths: 1000 };
}

/** Returns the price item that `source` describes, with its text trimmed and no quantity. */
export function extractPriceItem(id: string, source: PriceItem): PriceItem {
  const { description, unit, unitPricePence, vatApplies } = source;
  return { id, description: description.trim(), unit: unit.trim(), unitPricePence, vatApplies };
}

/** Returns the item that has the description and unit of `line`, in any case. */
export function findMatchingPriceItem(items: PriceItem[], line: PriceItem): PriceItem | undefined {
  const getKey = ({ description, unit }: PriceItem): string =>
    `${description.trim()}\n${unit.trim()}`.toLowerCase();
  return items.find((item) => getKey(item) === getKey(line));
}

/** Returns the items whose description holds every word of `query`, in alphabetical order. */
export function searchPriceItems(items: PriceItem[], query: string): PriceItem[] {
  const terms = parseSearchTerms(query);
  const matches = items.filter(({ description }) => includesSearchTerms(description, terms));
  return sortBy(matches, [({ description }) => normalizeSearchText(description)]);
}
