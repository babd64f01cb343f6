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
import { RADII } from '@/constants/theme';
import type { DimensionLayouts } from '@/domain/plan/drawing/dimensionLayout';
import type { Scene } from '@/domain/plan/drawing/scene';
import { getLength } from '@/domain/plan/geometry/segments';
import { formatLength, formatWallLetter } from '@/domain/plan/labels';
import type { Wall } from '@/domain/plan/schema';
import { getLabelTransform } from './getLabelTransform';

export const DIMENSION_LABEL_SIZE_PT = { width: 72, height: 26 };
export const COMPACT_LABEL_SIZE_PT = { width: 36, height: 22 };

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

/**
 * The button has no hit slop, which would cover neighbouring labels and openings. A tap that just
 * misses it reaches the canvas, where `resolveTap` gives the same result.
 */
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
  const positionStyle = useAnimatedStyle(() => ({
    transform: getLabelTransform(layouts.get().walls[wallIndex]),
  }));
  const sizeStyle = useAnimatedStyle(() => {
    const { width, height } = isCompact.get() ? COMPACT_LABEL_SIZE_PT : DIMENSION_LABEL_SIZE_PT;
    return { width, height };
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
    <Animated.View
      pointerEvents={onPress ? 'box-none' : 'none'}
      style={[styles.container, positionStyle]}
    >
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} aria-selected={isSelected} onPress={onPress}>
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
    left: -DIMENSION_LABEL_SIZE_PT.width / 2,
    top: -DIMENSION_LABEL_SIZE_PT.height / 2,
    ...DIMENSION_LABEL_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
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
