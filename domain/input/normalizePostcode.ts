import { toNormalised } from 'postcode';

/** Returns `text` as an uppercase UK postcode with a single space, or null when it is invalid. */
export function normalizePostcode(text: string): string | null {
  return toNormalised(text.replace(/\s+/g, ''));
}
