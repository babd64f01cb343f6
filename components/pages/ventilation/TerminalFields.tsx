import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { listOptions } from '@/domain/primitives';
import { changeTerminalRoom } from '@/domain/ventilation/editFan';
import { formatTerminalName } from '@/domain/ventilation/formatAirflow';
import { AIRFLOW_DIRECTION_LABELS } from '@/domain/ventilation/schema';
import { TerminalRateFields } from './TerminalRateFields';
import { TerminalRoomField, type TerminalFieldsProps } from './TerminalRoomField';

export function TerminalFields({
  hasName,
  ...fieldProps
}: TerminalFieldsProps & { hasName: boolean }): ReactElement {
  const { terminal, system, onChange } = fieldProps;

  return (
    <>
      {(system === 'heatRecovery' || terminal.direction === 'supply') && (
        <SegmentedControl
          label="Direction"
          isLabelHidden
          options={listOptions(AIRFLOW_DIRECTION_LABELS)}
          value={terminal.direction}
          onChange={(direction) => onChange(changeTerminalRoom(terminal, { direction }, system))}
        />
      )}
      <TerminalRoomField {...fieldProps} />
      {hasName && (
        <TextField
          label="Terminal name"
          placeholder={formatTerminalName(terminal)}
          value={terminal.location}
          onChangeText={(location) => onChange({ ...terminal, location })}
        />
      )}
      <TerminalRateFields {...fieldProps} />
    </>
  );
}
