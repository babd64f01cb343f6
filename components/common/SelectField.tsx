import { type ReactElement, useState } from 'react';
import { PickerField, type PickerFieldBaseProps } from './PickerField';
import { SelectSheet } from './SelectSheet';
import type { Option, OptionValue } from './types';

interface SelectFieldProps<Value extends OptionValue> extends PickerFieldBaseProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
