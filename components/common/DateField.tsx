import { type ReactElement, useState } from 'react';
import { useNativeViews } from '@/components/hooks/useNativeViews';
import { useToday } from '@/components/hooks/useToday';
import { formatShortDate } from '@/domain/format/dates';
import { PickerField, type PickerFieldBaseProps } from './PickerField';

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps extends PickerFieldBaseProps {
  value: string | null;
  maximumDate?: string;
  onChange(date: string): void;
  /** Adds a clear button, for an optional date. */
  onClear?(): void;
}

export function DateField({
  value,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useNativeViews();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        placeholder="Choose a date"
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatShortDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value ?? maximumDate ?? today}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
