import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useColors } from '@/components/theme/useColors';
import { SPACING } from '@/constants/theme';
import { getScaleBar } from '@/domain/plan/drawing/scaleBar';
import type { Viewport } from '@/domain/plan/drawing/viewport';
import { LiveText } from './LiveText';

export function ScaleBar({ viewport }: { viewport: SharedValue<Viewport> }): ReactElement {
  const colors = useColors();
  const label = useDerivedValue(() => getScaleBar(viewport.get().scale).label);
  const barStyle = useAnimatedStyle(() => ({ width: getScaleBar(viewport.get().scale).widthPx }));

  return (
    <View style={styles.row}>
      <Animated.View style={[styles.bar, { borderColor: colors.textSecondary }, barStyle]} />
      <LiveText text={label} color="textSecondary" width={56} align="left" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1, borderTopWidth: 0 },
});
