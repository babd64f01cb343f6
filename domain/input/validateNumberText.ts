import { type DecimalError, type DecimalFormat, parseDecimal } from './parseDecimal';

export interface NumberRules extends DecimalFormat {
  min?: number;
  max?: number;
}

export interface NumberValidation {
  value: number | null;
  errorMessage: string | null;
}

function describeDecimalError(error: DecimalError, text: string, decimalPlaces: number): string {
  switch (error) {
    case 'malformed':
      return `Enter a number, such as ${decimalPlaces === 0 ? '12' : '12.5'}`;
    case 'ambiguous': {
      const thousands = Number(text.replace(/\D/g, ''));
      return `This could mean ${thousands / 1000} or ${thousands}. Check the ${text.includes(',') ? 'comma' : 'decimal point'}`;
    }
    case 'negative':
      return 'Enter a number without a minus sign';
    case 'tooLarge':
      return 'This number is too large';
    case 'tooPrecise':
      if (decimalPlaces === 0) return 'Enter a whole number';
      return `Use at most ${decimalPlaces} decimal ${decimalPlaces === 1 ? 'place' : 'places'}`;
  }
}

function describeRange({ min, max }: NumberRules): string {
  if (min === undefined) return `Enter ${max} or less`;
  return max === undefined ? `Enter ${min} or more` : `Enter a number from ${min} to ${max}`;
}

/** Returns the value of `text`, or the message that its field shows. Blank text has neither. */
export function validateNumberText(text: string, rules: NumberRules): NumberValidation {
  const { value, error } = parseDecimal(text, rules);
  if (error) {
    return { value: null, errorMessage: describeDecimalError(error, text, rules.decimalPlaces) };
  }

  const { min = -Infinity, max = Infinity } = rules;
  if (value !== null && (value < min || value > max)) {
    return { value: null, errorMessage: describeRange(rules) };
  }
  return { value, errorMessage: null };
}
