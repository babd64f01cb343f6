import { type ReactElement, useContext } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { type ColorName, RADII, SIZES, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { IsOnSurfaceContext } from './contexts';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The touch area above and below a pill. A parent that clips needs this much vertical padding. */
export const PILL_HIT_SLOP_PT = (SIZES.touchTarget - SIZES.pill) / 2;

/** At the default text size. A scrolling row sets no limit of its own on a long label. */
const MAX_WIDTH_PT = 288;

interface PillProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Pill({
  label,
  onPress,
  isSelected = false,
  icon,
  iconColor = 'text',
  trailingIcon,
  role = 'button',
  accessibilityLabel = label,
  accessibilityHint,
  onLayout,
}: PillProps): ReactElement {
  const colors = useColors();
  const maxWidth = MAX_WIDTH_PT * useWindowDimensions().fontScale;
  const unselectedFill = useContext(IsOnSurfaceContext) ? colors.surfaceVariant : colors.surface;
  const foreground = isSelected ? 'onPrimary' : 'text';
  const isCheckable = role === 'radio' || role === 'checkbox';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      accessibilityHint={accessibilityHint}
      hitSlop={{ top: PILL_HIT_SLOP_PT, bottom: PILL_HIT_SLOP_PT }}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[
        styles.pill,
        { maxWidth, backgroundColor: isSelected ? colors.primary : unselectedFill },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? foreground : iconColor} />}
      <AppText variant="label" color={foreground} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZES.pill,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
