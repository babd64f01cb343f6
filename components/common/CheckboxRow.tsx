import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';
import { SIZES, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** Uses Paper's Android checkbox on both systems: its iOS one draws nothing when unchecked. */
export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View aria-hidden style={styles.indicator}>
        <Checkbox.Android status={value ? 'checked' : 'unchecked'} />
      </View>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {!!description && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  indicator: { marginLeft: -SPACING.sm, pointerEvents: 'none' },
  texts: { flex: 1, paddingVertical: SPACING.xs },
});
