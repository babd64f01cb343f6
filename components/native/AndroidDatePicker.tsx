import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { getCalendarDate } from '@/domain/format/dates';
import type { DatePickerProps } from '@/services/device/nativeViews';

const MONDAY = 1;

/** Uses the imperative API, because the library's component resets the dialog on each render. */
export function AndroidDatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => onSelect(getCalendarDate(date)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
