import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import type { DimensionLayouts } from '@/domain/plan/drawing/dimensionLayout';
import type { Scene } from '@/domain/plan/drawing/scene';
import { getLength } from '@/domain/plan/geometry/segments';
import { formatLength, formatWallLetter } from '@/domain/plan/labels';
import type { Wall } from '@/domain/plan/schema';
import { getLabelTransform } from './getLabelTransform';

export const DIMENSION_LABEL_SIZE = { width: 72, height: 26 };
export const COMPACT_LABEL_SIZE = { width: 36, height: 22 };

/** The touch target extends away from the wall, so that it does not cover a door or a window. */
const TARGET_SHIFT = (SIZES.touchTarget - DIMENSION_LABEL_SIZE.height) / 2;

interface DimensionLabelProps {
  wallIndex: number;
  scene: DerivedValue<Scene>;
  layouts: DerivedValue<DimensionLayouts>;
  isSelected: boolean;
  /** Without it the label is hidden from screen readers. */
  accessibilityLabel?: string;
  /** Without it taps pass through to the canvas. */
  onPress?(): void;
}

export function DimensionLabel({
  wallIndex,
  scene,
  layouts,
  isSelected,
  accessibilityLabel,
  onPress,
}: DimensionLabelProps): ReactElement {
  const colors = useColors();
  const isCompact = useDerivedValue(() => layouts.get().walls[wallIndex]?.isCompact ?? false);
  const text = useDerivedValue(() => {
    const wall: Wall | undefined = scene.get().walls[wallIndex];
    if (!wall) return '';
    return isCompact.get() ? getLength(wall).toFixed(2) : formatLength(getLength(wall));
  });
  const targetShift = useDerivedValue(() => {
    const layout = layouts.get().walls[wallIndex];
    if (!layout) return 0;
    return TARGET_SHIFT * Math.sign(layout.isVertical ? layout.normal.x : layout.normal.y);
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      ...getLabelTransform(layouts.get().walls[wallIndex]),
      { translateY: targetShift.get() },
    ],
  }));
  const sizeStyle = useAnimatedStyle(() => {
    const { width, height } = isCompact.get() ? COMPACT_LABEL_SIZE : DIMENSION_LABEL_SIZE;
    return { width, height, transform: [{ translateY: -targetShift.get() }] };
  });
  const letterStyle = useAnimatedStyle(() => ({ display: isCompact.get() ? 'none' : 'flex' }));
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected ? colors.primary : colors.border,
  };

  const label = (
    <Animated.View style={[styles.label, colorStyle, sizeStyle]}>
      <Animated.View style={[styles.letter, letterStyle]}>
        <AppText
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          allowFontScaling={false}
        >
          {formatWallLetter(wallIndex)}
        </AppText>
      </Animated.View>
      <LiveText text={text} color={isSelected ? 'onPrimary' : 'text'} width={50} align="center" />
    </Animated.View>
  );

  return (
    <Animated.View style={[styles.container, !onPress && styles.inert, positionStyle]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.button}
        >
          {label}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} aria-hidden={!accessibilityLabel}>
          {label}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: -DIMENSION_LABEL_SIZE.width / 2,
    top: -SIZES.touchTarget / 2,
    width: DIMENSION_LABEL_SIZE.width,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  button: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip + 2,
    borderWidth: 1,
  },
  letter: { paddingLeft: 3 },
});
