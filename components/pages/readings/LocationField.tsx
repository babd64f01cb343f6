import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';

const COMMON_LOCATIONS = [
  'Front wall',
  'Rear wall',
  'Side wall',
  'Party wall',
  'Internal wall',
  'Chimney breast',
  'Bay window',
  'Below window',
  'Outside corner',
  'Skirting board',
  'Floor',
  'Ceiling',
];

interface LocationFieldProps {
  value: string;
  /** The locations that the room already has. They are offered first. */
  usedNames: string[];
  isLabelHidden: boolean;
  onChange(location: string): void;
}

export function LocationField({
  value,
  usedNames,
  isLabelHidden,
  onChange,
}: LocationFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const names = uniq([...usedNames, ...COMMON_LOCATIONS]).filter((name) => name !== '');

  function pickLocation(name: string): void {
    setIsPickerOpen(false);
    onChange(name);
  }

  return (
    <>
      <TextField
        label="Location"
        isLabelHidden={isLabelHidden}
        placeholder={isLabelHidden ? 'Location' : 'Type or choose'}
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        trailing={
          <IconButton
            icon="format-list-bulleted"
            color="accent"
            accessibilityLabel="Choose a location"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <Sheet isOpen={isPickerOpen} title="Choose a location" onClose={() => setIsPickerOpen(false)}>
        <ChoiceChips
          label="Locations"
          isLabelHidden
          options={names.map((name) => ({ value: name, label: name }))}
          value={value}
          onChange={pickLocation}
        />
      </Sheet>
    </>
  );
}
