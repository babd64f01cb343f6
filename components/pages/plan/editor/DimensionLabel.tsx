import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { LiveText } from '@/components/pages/plan/canvas/LiveText';
import { useColors } from '@/components/theme/useColors';
import { RADII, SIZES } from '@/constants/theme';
import type { DimensionLayout } from '@/domain/plan/drawing/dimensionLayout';
import type { Scene } from '@/domain/plan/drawing/scene';
import { getLength } from '@/domain/plan/geometry/segments';
import { formatLength, formatWallLetter } from '@/domain/plan/labels';
import type { Wall } from '@/domain/plan/schema';

export const DIMENSION_LABEL_SIZE = { width: 72, height: 26 };

const HIT_SLOP = (SIZES.touchTarget - DIMENSION_LABEL_SIZE.height) / 2;
/** A label that does not fit is moved off the canvas, where it cannot be pressed. */
const HIDDEN_CENTER = { x: -1000, y: -1000 };

interface DimensionLabelProps {
  wallIndex: number;
  scene: DerivedValue<Scene>;
  layouts: DerivedValue<(DimensionLayout | null)[]>;
  isSelected: boolean;
  /** Without it the label is decorative, and taps pass through to the canvas. */
  action?: { accessibilityLabel: string; onPress(): void };
}

export function DimensionLabel({
  wallIndex,
  scene,
  layouts,
  isSelected,
  action,
}: DimensionLabelProps): ReactElement {
  const colors = useColors();
  const text = useDerivedValue(() => {
    const wall: Wall | undefined = scene.get().walls[wallIndex];
    return wall ? formatLength(getLength(wall)) : '';
  });
  const positionStyle = useAnimatedStyle(() => {
    const layout = layouts.get()[wallIndex];
    const { x, y } = layout?.center ?? HIDDEN_CENTER;
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: layout?.isVertical ? '-90deg' : '0deg' },
      ],
    };
  });
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected ? colors.primary : colors.border,
  };

  return (
    <Animated.View
      aria-hidden={!action}
      style={[styles.container, !action && styles.decorative, positionStyle]}
    >
      <Touchable
        aria-label={action?.accessibilityLabel}
        aria-selected={isSelected}
        hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
        onPress={action?.onPress}
        style={[styles.label, colorStyle]}
      >
        <AppText
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          allowFontScaling={false}
        >
          {formatWallLetter(wallIndex)}
        </AppText>
        <LiveText text={text} color={isSelected ? 'onPrimary' : 'text'} width={50} align="center" />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: -DIMENSION_LABEL_SIZE.width / 2,
    top: -SIZES.touchTarget / 2,
    paddingVertical: HIT_SLOP,
  },
  decorative: { pointerEvents: 'none' },
  label: {
    ...DIMENSION_LABEL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: RADII.chip + 2,
    borderWidth: 1,
  },
});
