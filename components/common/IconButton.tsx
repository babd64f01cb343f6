import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { type ColorName, RADII, SIZES } from '@/constants/theme';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePressHandler } from './usePressHandler';

interface IconButtonProps {
  icon: IconName;
  iconSize?: number;
  accessibilityLabel: string;
  onPress(): unknown;
  /** Takes the colours of a `Button`. Without it there is no fill and the icon has `color`. */
  variant?: ButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  iconSize,
  accessibilityLabel,
  onPress,
  variant,
  color = 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { handlePress } = usePressHandler(onPress);
  const background = variant && BUTTON_COLORS[variant].background;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={variant ? BUTTON_COLORS[variant].foreground : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
});
