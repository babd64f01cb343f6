export interface DecimalFormat {
  decimalPlaces: number;
  isSigned?: boolean;
  /** Reads "1,250" as 1250. Defaults to true for integers, where the comma can't be a decimal point. */
  expectsThousands?: boolean;
  /** A symbol that may be typed before or after the number, such as "£" or "m". */
  unit?: string;
}

export type DecimalError = 'malformed' | 'ambiguous' | 'negative' | 'tooPrecise' | 'tooLarge';

/** Blank text has neither a value nor an error. */
export interface DecimalResult {
  value: number | null;
  error: DecimalError | null;
}

const MAX_INTEGER_DIGITS = 9;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([, ])\d{3}(\1\d{3})*(\.\d*)?$/;
const PLAIN_PATTERN = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

function removeUnit(text: string, unit: string): string {
  if (text.startsWith(unit)) return text.slice(unit.length).trim();
  return text.endsWith(unit) ? text.slice(0, -unit.length).trim() : text;
}

/** Parses a typed number, accepting a decimal comma, thousands separators and `format.unit`. */
export function parseDecimal(text: string, format: DecimalFormat): DecimalResult {
  const { decimalPlaces, isSigned, expectsThousands = decimalPlaces === 0, unit = '' } = format;
  const signedText = text.replace(/\s+/g, ' ').trim().toLowerCase();
  if (signedText === '') return { value: null, error: null };

  const isNegative = /^[-−–]/.test(signedText);
  const digits = removeUnit(signedText.replace(/^[-−–+] ?/, ''), unit.toLowerCase());

  // "1,250" metres and "1.250" pounds can each mean either 1.25 or 1250.
  if (SINGLE_GROUP_PATTERN.test(digits) && digits.includes(expectsThousands ? '.' : ',')) {
    return { value: null, error: 'ambiguous' };
  }

  const ungroupedDigits = GROUPED_PATTERN.test(digits) ? digits.replace(/[, ]/g, '') : digits;
  const match = PLAIN_PATTERN.exec(ungroupedDigits);
  if (!match) return { value: null, error: 'malformed' };

  const [, integerDigits, fractionDigits = ''] = match;
  const magnitude = Number(`0${integerDigits}.${fractionDigits}`);
  if (isNegative && !isSigned) return { value: null, error: 'negative' };
  if (magnitude >= 10 ** MAX_INTEGER_DIGITS) return { value: null, error: 'tooLarge' };
  if (/[1-9]/.test(fractionDigits.slice(decimalPlaces))) {
    return { value: null, error: 'tooPrecise' };
  }

  return { value: isNegative && magnitude > 0 ? -magnitude : magnitude, error: null };
}
