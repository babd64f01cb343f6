import type { NumberRules } from '@/domain/input/validateNumberText';

export const TEMPERATURE_RULES: NumberRules = {
  decimalPlaces: 1,
  isSigned: true,
  min: -40,
  max: 60,
};

/** Air with no humidity has no dew point. */
export const HUMIDITY_RULES: NumberRules = { decimalPlaces: 1, min: 1, max: 100 };
