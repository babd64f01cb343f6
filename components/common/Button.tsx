import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useColors } from '@/components/theme/useColors';
import { type ColorName, RADII, SIZES, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { useValidateForm } from './Form';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePressHandler } from './usePressHandler';

export type ButtonVariant = 'primary' | 'tonal' | 'text' | 'danger';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'accent', background: 'accentContainer' },
  text: { foreground: 'accent' },
  danger: { foreground: 'error', background: 'errorContainer' },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Calls `onPress` only when every field of the enclosing screen or sheet is valid. */
  isSubmit?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  isSubmit,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const validateForm = useValidateForm();
  const { isPending, handlePress } = usePressHandler(onPress);
  const { foreground, background } = BUTTON_COLORS[variant];
  const isBusy = isLoading || isPending;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy && (!isSubmit || validateForm())) handlePress();
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <AppText
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          size={20}
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  unfilled: { paddingHorizontal: SPACING.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
