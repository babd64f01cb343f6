import { type DecimalFormat, parseDecimal } from './parseDecimal';

export const POUNDS_FORMAT: DecimalFormat = { decimalPlaces: 2, expectsThousands: true, unit: '£' };

export function convertPoundsToPence(pounds: number | null): number | null {
  return pounds === null ? null : Math.round(pounds * 100);
}

/** Returns the pence in a typed amount of pounds, or null when `text` is blank or invalid. */
export function parsePence(text: string): number | null {
  return convertPoundsToPence(parseDecimal(text, POUNDS_FORMAT).value);
}
