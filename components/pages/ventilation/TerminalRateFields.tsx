import type { ReactElement } from 'react';
import { Columns } from '@/components/common/Columns';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { listOptions } from '@/domain/primitives';
import { changeInputUnit } from '@/domain/ventilation/editFan';
import { describePresetRate, formatMeasuredRate } from '@/domain/ventilation/formatAirflow';
import { getPresetRateLps, isContinuousSystem } from '@/domain/ventilation/requiredRates';
import { AIRFLOW_UNIT_LABELS } from '@/domain/ventilation/schema';
import { AirflowField, MIN_REQUIRED_RATE_LPS } from './AirflowField';
import type { TerminalFieldsProps } from './TerminalRoomField';

export function TerminalRateFields({
  terminal,
  system,
  onChange,
}: TerminalFieldsProps): ReactElement {
  const { requiredLps, measuredLps, backgroundLps, inputUnit } = terminal;
  const isContinuous = isContinuousSystem(system);
  const presetLps = getPresetRateLps(terminal, system);

  function describeConversion(
    rateLps: number | null,
    comparedLps: number | null,
  ): string | undefined {
    if (inputUnit === 'lps' || rateLps === null) return undefined;
    return `= ${formatMeasuredRate(rateLps, comparedLps)}`;
  }

  return (
    <>
      <Columns>
        <AirflowField
          label={isContinuous ? 'Required on boost' : 'Required'}
          min={MIN_REQUIRED_RATE_LPS}
          hint={presetLps === null ? 'The design rate' : describePresetRate(presetLps, requiredLps)}
          valueLps={requiredLps}
          onChange={(valueLps) => onChange({ ...terminal, requiredLps: valueLps })}
        />
        <AirflowField
          label={isContinuous ? 'Measured on boost' : 'Measured'}
          unit={inputUnit}
          hint={describeConversion(measuredLps, requiredLps)}
          valueLps={measuredLps}
          onChange={(valueLps) => onChange({ ...terminal, measuredLps: valueLps })}
        />
      </Columns>
      <Columns>
        <SegmentedControl
          label="Instrument reads in"
          isTall={isContinuous}
          options={listOptions(AIRFLOW_UNIT_LABELS)}
          value={inputUnit}
          onChange={(unit) => onChange(changeInputUnit(terminal, unit))}
        />
        {isContinuous && (
          <AirflowField
            label="Background"
            unit={inputUnit}
            hint={describeConversion(backgroundLps, null)}
            valueLps={backgroundLps}
            onChange={(valueLps) => onChange({ ...terminal, backgroundLps: valueLps })}
          />
        )}
      </Columns>
    </>
  );
}
