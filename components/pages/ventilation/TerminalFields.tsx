import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Columns } from '@/components/common/Columns';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { listOptions } from '@/domain/primitives';
import { changeInputUnit, changeTerminalRoom } from '@/domain/ventilation/editFan';
import { describePresetRate, formatMeasuredRate } from '@/domain/ventilation/formatAirflow';
import { getPresetRateLps, isContinuousSystem } from '@/domain/ventilation/requiredRates';
import {
  AIRFLOW_DIRECTION_LABELS,
  AIRFLOW_UNIT_LABELS,
  ROOM_KIND_LABELS,
  type AirflowReading,
  type FanSystem,
  type RoomKind,
} from '@/domain/ventilation/schema';
import { AirflowField, MIN_REQUIRED_RATE_LPS } from './AirflowField';

interface TerminalFieldsProps {
  terminal: AirflowReading;
  system: FanSystem;
  onChange(terminal: AirflowReading): void;
}

export function TerminalFields({ terminal, system, onChange }: TerminalFieldsProps): ReactElement {
  const { roomKind, direction, requiredLps, measuredLps, backgroundLps, inputUnit } = terminal;
  // A new terminal is stored as "other", which the user has not chosen.
  const [isRoomChosen, setIsRoomChosen] = useState(roomKind !== 'other' || requiredLps !== null);
  const isContinuous = isContinuousSystem(system);
  const presetLps = getPresetRateLps(terminal, system);

  function chooseRoom(chosenKind: RoomKind): void {
    setIsRoomChosen(true);
    onChange(changeTerminalRoom(terminal, { roomKind: chosenKind }, system));
  }

  function describeRequiredRate(): string {
    if (presetLps !== null) return describePresetRate(presetLps, requiredLps);
    return isRoomChosen || direction === 'supply' ? 'Type the design rate' : 'Set by the room';
  }

  function describeConversion(
    rateLps: number | null,
    comparedLps: number | null,
  ): string | undefined {
    return inputUnit === 'lps' || rateLps === null
      ? undefined
      : `= ${formatMeasuredRate(rateLps, comparedLps)}`;
  }

  return (
    <>
      {(system === 'heatRecovery' || direction === 'supply') && (
        <SegmentedControl
          label="Direction"
          isLabelHidden
          options={listOptions(AIRFLOW_DIRECTION_LABELS)}
          value={direction}
          onChange={(value) => onChange(changeTerminalRoom(terminal, { direction: value }, system))}
        />
      )}
      {direction === 'extract' && (
        <ChoiceChips
          label="Room"
          options={listOptions(ROOM_KIND_LABELS)}
          value={isRoomChosen ? roomKind : null}
          onChange={chooseRoom}
        />
      )}
      <Columns>
        <AirflowField
          label={isContinuous ? 'Required on boost' : 'Required'}
          min={MIN_REQUIRED_RATE_LPS}
          hint={describeRequiredRate()}
          valueLps={requiredLps}
          onChange={(valueLps) => onChange({ ...terminal, requiredLps: valueLps })}
        />
        <SegmentedControl
          label="Instrument reads in"
          options={listOptions(AIRFLOW_UNIT_LABELS)}
          value={inputUnit}
          onChange={(unit) => onChange(changeInputUnit(terminal, unit))}
        />
      </Columns>
      <Columns>
        <AirflowField
          label={isContinuous ? 'Boost' : 'Measured'}
          unit={inputUnit}
          hint={describeConversion(measuredLps, requiredLps)}
          valueLps={measuredLps}
          onChange={(valueLps) => onChange({ ...terminal, measuredLps: valueLps })}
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
