import type { NumberRules } from '@/domain/input/validateNumberText';

export const VAT_RATE_RULES: NumberRules = { decimalPlaces: 2, min: 0, max: 100 };
