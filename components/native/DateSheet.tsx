import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import type { DatePickerProps } from '@/services/device/nativeViews';

interface DateSheetProps extends DatePickerProps {
  renderCalendar(date: string, setDate: (date: string) => void): ReactElement;
}

/** Holds the date of an inline calendar until the user confirms it. */
export function DateSheet({
  title,
  value,
  onSelect,
  onDismiss,
  renderCalendar,
}: DateSheetProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onSelect(date)} />}
    >
      {renderCalendar(date, setDate)}
    </Sheet>
  );
}
