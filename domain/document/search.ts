import { deburr } from 'es-toolkit';
import type { Document } from './schema';

const IGNORED_CHARACTERS = /[\s'‘’‛ʼ`´"“”.,\-‐‑–—/()]/g;

/** Removes case, accents, spacing and punctuation. `%` and `_` are kept as plain characters. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Splits `query` into normalised terms, all of which a match contains in any order. */
export function parseSearchTerms(query: string): string[] {
  return query
    .split(/[\s,]+/)
    .map(normalizeSearchText)
    .filter((term) => term !== '');
}

/** `terms` is the result of `parseSearchTerms`. */
export function includesSearchTerms(text: string, terms: string[]): boolean {
  const searchText = normalizeSearchText(text);
  return terms.every((term) => searchText.includes(term));
}

/** Returns the searchable fields, normalised and separated by spaces so that no term spans two. */
export function buildSearchText(document: Document): string {
  const { customerName, propertyLine1, propertyLine2, town, postcode, reference } = document;
  const unpaddedReference = reference.replace(/-0+/, '-');
  return [customerName, propertyLine1, propertyLine2, town, postcode, reference, unpaddedReference]
    .map(normalizeSearchText)
    .join(' ');
}
