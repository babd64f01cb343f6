import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { LiveText } from '@/components/pages/plan/canvas/LiveText';
import type { DimensionLayouts } from '@/domain/plan/drawing/dimensionLayout';
import type { Scene } from '@/domain/plan/drawing/scene';
import { getLength } from '@/domain/plan/geometry/segments';
import { formatLength } from '@/domain/plan/labels';
import { getLabelTransform } from './getLabelTransform';

export const DAMP_LABEL_SIZE_PT = { width: 50, height: 16 };

interface DampLengthLabelProps {
  segmentIndex: number;
  scene: DerivedValue<Scene>;
  layouts: DerivedValue<DimensionLayouts>;
}

export function DampLengthLabel({
  segmentIndex,
  scene,
  layouts,
}: DampLengthLabelProps): ReactElement {
  const text = useDerivedValue(() => {
    const segment = scene.get().dampSegments.at(segmentIndex)?.segment;
    return segment ? formatLength(getLength(segment)) : '';
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: getLabelTransform(layouts.get().dampSegments[segmentIndex]),
  }));

  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <LiveText text={text} color="error" width={DAMP_LABEL_SIZE_PT.width} align="center" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    ...DAMP_LABEL_SIZE_PT,
    position: 'absolute',
    left: -DAMP_LABEL_SIZE_PT.width / 2,
    top: -DAMP_LABEL_SIZE_PT.height / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
