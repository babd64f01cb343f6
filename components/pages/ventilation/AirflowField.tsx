import type { ReactElement } from 'react';
import { NumberField } from '@/components/common/NumberField';
import { LIMITS } from '@/constants/limits';
import {
  AIRFLOW_DECIMAL_PLACES,
  convertFromLps,
  convertToLps,
} from '@/domain/ventilation/airflowUnits';
import { AIRFLOW_UNIT_LABELS, type AirflowUnit } from '@/domain/ventilation/schema';

/** A required rate of 0 would pass a fan that does not turn. */
export const MIN_REQUIRED_RATE_LPS = 0.1;

interface AirflowFieldProps {
  label: string;
  /** The unit that the user types in. `valueLps` and `onChange` are always in l/s. */
  unit?: AirflowUnit;
  valueLps: number | null;
  onChange(valueLps: number | null): void;
  min?: number;
  hint?: string;
}

export function AirflowField({
  unit = 'lps',
  valueLps,
  onChange,
  ...fieldProps
}: AirflowFieldProps): ReactElement {
  return (
    <NumberField
      {...fieldProps}
      suffix={AIRFLOW_UNIT_LABELS[unit]}
      decimalPlaces={AIRFLOW_DECIMAL_PLACES}
      max={convertFromLps(LIMITS.airflowLps, unit)}
      value={valueLps === null ? null : convertFromLps(valueLps, unit)}
      onChange={(rate) => onChange(rate === null ? null : convertToLps(rate, unit))}
    />
  );
}
