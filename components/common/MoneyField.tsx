import type { ReactElement } from 'react';
import { convertPoundsToPence, POUNDS_FORMAT } from '@/domain/input/parsePence';
import type { NumberRules } from '@/domain/input/validateNumberText';
import { NumberField, type NumberFieldProps } from './NumberField';

interface MoneyFieldProps extends Omit<NumberFieldProps, keyof NumberRules> {
  maxPence?: number;
}

/** Shows pounds. `value` and the argument of `onChange` are integer pence. */
export function MoneyField({
  value,
  onChange,
  maxPence,
  ...fieldProps
}: MoneyFieldProps): ReactElement {
  return (
    <NumberField
      {...fieldProps}
      {...POUNDS_FORMAT}
      prefix="£"
      hasTrailingZeros
      max={maxPence === undefined ? undefined : maxPence / 100}
      value={value === null ? null : value / 100}
      onChange={(pounds, isValid) => onChange(convertPoundsToPence(pounds), isValid)}
    />
  );
}
