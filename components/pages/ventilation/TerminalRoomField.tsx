import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import type { Option } from '@/components/common/types';
import { changeTerminalRoom } from '@/domain/ventilation/editFan';
import { isMultiRoomSystem } from '@/domain/ventilation/requiredRates';
import type { AirflowReading, FanSystem, RoomKind } from '@/domain/ventilation/schema';

/** Most often tested first. */
const EXTRACT_ROOM_OPTIONS: Option<RoomKind>[] = [
  { value: 'bathroom', label: 'Bathroom' },
  { value: 'kitchen', label: 'Kitchen' },
  { value: 'utility', label: 'Utility' },
  { value: 'wc', label: 'WC' },
  { value: 'kitchenWithHood', label: 'Kitchen, hood ducted outside' },
  { value: 'other', label: 'Other' },
];

const SUPPLY_ROOM_OPTIONS = [
  'Living room',
  'Bedroom 1',
  'Bedroom 2',
  'Bedroom 3',
  'Dining room',
  'Study',
].map((name) => ({ value: name, label: name }));

export interface TerminalFieldsProps {
  terminal: AirflowReading;
  system: FanSystem;
  onChange(terminal: AirflowReading): void;
}

/** The room of an extract terminal sets its required rate. That of a supply terminal only names it. */
export function TerminalRoomField({
  terminal,
  system,
  onChange,
}: TerminalFieldsProps): ReactElement {
  // A new terminal is stored as "other", which the user has not chosen.
  const [isChosen, setIsChosen] = useState(
    terminal.roomKind !== 'other' || terminal.requiredLps !== null,
  );

  function chooseRoom(roomKind: RoomKind): void {
    setIsChosen(true);
    onChange(changeTerminalRoom(terminal, { roomKind }, system));
  }

  if (terminal.direction === 'supply') {
    return (
      <ChoiceChips
        label="Room"
        isScrollable
        options={SUPPLY_ROOM_OPTIONS}
        value={terminal.location}
        onChange={(location) => onChange({ ...terminal, location })}
      />
    );
  }

  return (
    <ChoiceChips
      label="Room"
      isScrollable={isMultiRoomSystem(system)}
      options={EXTRACT_ROOM_OPTIONS}
      value={isChosen ? terminal.roomKind : null}
      onChange={chooseRoom}
    />
  );
}
