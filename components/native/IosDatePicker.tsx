import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '@/components/theme/useAppearance';
import { useColors } from '@/components/theme/useColors';
import { getCalendarDate } from '@/domain/format/dates';
import type { DatePickerProps } from '@/services/device/nativeViews';
import { DateSheet } from './DateSheet';

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const colors = useColors();
  const { isDark } = useAppearance();
  return (
    <DateSheet
      {...props}
      renderCalendar={(date, setDate) => (
        <DateTimePicker
          mode="date"
          display="inline"
          locale="en-GB"
          value={parseISO(date)}
          maximumDate={props.maximumDate ? parseISO(props.maximumDate) : undefined}
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, pickedDate) => setDate(getCalendarDate(pickedDate))}
          style={styles.calendar}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
