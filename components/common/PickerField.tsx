import type { ReactElement } from 'react';
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { FIELD_PADDING_PT, useFieldBoxStyle } from './useFieldBoxStyle';
import { useSubmitError } from './useSubmitError';

export interface PickerFieldBaseProps {
  label: string;
  placeholder?: string;
  error?: string | null;
  warning?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface PickerFieldProps extends PickerFieldBaseProps {
  valueText: string | undefined;
  icon: IconName;
  onPress(): void;
  onClear?(): void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  label,
  placeholder = 'Choose',
  error,
  valueText,
  icon,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const shownError = useSubmitError(label, error);
  const boxStyle = useFieldBoxStyle({ hasError: !!shownError });
  const isClearable = onClear !== undefined && valueText !== undefined;

  return (
    <FieldFrame label={label} error={shownError} {...frameProps}>
      <View style={boxStyle}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText ?? placeholder}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          <AppText
            color={valueText === undefined ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} size={20} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={`Clear ${label}`}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: FIELD_PADDING_PT,
  },
  value: { flex: 1 },
});
