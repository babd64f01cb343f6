import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Columns } from '@/components/common/Columns';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { SelectField } from '@/components/common/SelectField';
import { TextField } from '@/components/common/TextField';
import { useDocument } from '@/components/pages/editor/useDocument';
import type { Room } from '@/domain/document/schema';
import { formatStorey } from '@/domain/format/storey';
import { isBlank } from '@/domain/format/text';
import { createUniqueName } from '@/domain/rooms/createUniqueName';

const CELLAR_STOREY = -1;
const TOP_STOREY = 30;
const STOREY_OPTIONS = range(CELLAR_STOREY, TOP_STOREY + 1).map((storey) => ({
  value: storey,
  label: formatStorey(storey),
}));

const COMMON_NAMES = [
  'Living room',
  'Dining room',
  'Kitchen',
  'Bedroom',
  'Bathroom',
  'Hall',
  'WC',
  'Landing',
  'Utility room',
  'Cellar',
];

export type RoomDetails = Pick<Room, 'name' | 'storey'>;

interface RoomFieldsProps {
  value: RoomDetails;
  /** The room being edited. Its own name does not count as taken. */
  roomId?: string;
  onChange(value: RoomDetails): void;
}

export function RoomFields({ value, roomId, onChange }: RoomFieldsProps): ReactElement {
  const usedNames = useDocument(({ rooms }) =>
    rooms.filter(({ id }) => id !== roomId).map(({ name }) => name),
  );

  return (
    <>
      <PillRow>
        {COMMON_NAMES.map((baseName) => {
          const name = createUniqueName(baseName, usedNames);
          const storey = baseName === 'Cellar' ? CELLAR_STOREY : value.storey;
          return (
            <Pill
              key={baseName}
              role="radio"
              label={baseName}
              isSelected={name === value.name}
              onPress={() => onChange({ name, storey })}
            />
          );
        })}
      </PillRow>
      <Columns minColumnWidth={136}>
        <TextField
          label="Room name"
          placeholder="Or type one"
          value={value.name}
          onChangeText={(name) => onChange({ ...value, name })}
          error={isBlank(value.name) ? 'Choose or type a name' : null}
        />
        <SelectField
          label="Floor"
          options={STOREY_OPTIONS}
          value={value.storey}
          onChange={(storey) => onChange({ ...value, storey })}
        />
      </Columns>
    </>
  );
}
