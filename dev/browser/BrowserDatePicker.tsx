import { DateSheet } from '@/components/native/DateSheet';
import { useAppearance } from '@/components/theme/useAppearance';
import { useColors } from '@/components/theme/useColors';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import type { DatePickerProps } from '@/services/device/nativeViews';
import type { ReactElement } from 'react';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const colors = useColors();
  const { isDark } = useAppearance();
  return (
    <DateSheet
      {...props}
      renderCalendar={(date, setDate) => (
        <input
          type="date"
          aria-label="Date"
          required
          defaultValue={date}
          max={props.maximumDate ?? '9999-12-31'}
          onChange={({ target }) => target.validity.valid && setDate(target.value)}
          style={{
            padding: SPACING.lg,
            border: `1px solid ${colors.border}`,
            borderRadius: RADII.field,
            font: `16px ${FONTS.regular}`,
            color: colors.text,
            background: colors.background,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      )}
    />
  );
}
