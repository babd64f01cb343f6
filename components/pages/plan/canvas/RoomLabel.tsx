import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { findLabelArea } from '@/domain/plan/drawing/labelAnchor';
import { buildRoomScene } from '@/domain/plan/drawing/scene';
import { estimateTextWidth } from '@/domain/plan/drawing/textMetrics';
import { getLabelScale, projectPoint, type Viewport } from '@/domain/plan/drawing/viewport';
import { placePoint } from '@/domain/plan/geometry/transforms';
import { formatArea } from '@/domain/plan/labels';
import { calculateArea } from '@/domain/plan/measurements';
import { IDENTITY_PLACEMENT } from '@/domain/plan/placement';
import type { Placement, Plan } from '@/domain/plan/schema';

const LABEL_WIDTH_PT = 150;
const LABEL_HEIGHT_PT = 38;
/** A label that would have to shrink further to fit its room is hidden until the user zooms in. */
const MIN_TEXT_SCALE = 0.55;

interface RoomLabelProps {
  name: string;
  plan: Plan;
  viewport: SharedValue<Viewport>;
  placement?: DerivedValue<Placement>;
}

export function RoomLabel({ name, plan, viewport, placement }: RoomLabelProps): ReactElement {
  const { center, size } = useMemo(() => findLabelArea(buildRoomScene(plan)), [plan]);
  const areaM2 = useMemo(() => calculateArea(plan), [plan]);
  const areaText = areaM2 === null ? '' : formatArea(areaM2);
  const textWidth = Math.min(
    LABEL_WIDTH_PT,
    Math.max(estimateTextWidth(name, 14), estimateTextWidth(areaText, 12)),
  );

  const positionStyle = useAnimatedStyle(() => {
    const currentPlacement = placement?.get() ?? IDENTITY_PLACEMENT;
    const { x, y } = projectPoint(placePoint(center, currentPlacement), viewport.get());
    const isQuarterRotated = currentPlacement.rotationDeg % 180 !== 0;
    const roomWidth = (isQuarterRotated ? size.height : size.width) * viewport.get().scale;
    const roomHeight = (isQuarterRotated ? size.width : size.height) * viewport.get().scale;
    const isVertical = roomWidth < 0.75 * textWidth && roomHeight > 1.5 * roomWidth;
    const scale = Math.min(
      getLabelScale(viewport.get()),
      (isVertical ? roomHeight : roomWidth) / (textWidth + 8),
      (isVertical ? roomWidth : roomHeight) / LABEL_HEIGHT_PT,
    );
    return {
      opacity: scale < MIN_TEXT_SCALE ? 0 : 1,
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: isVertical ? '-90deg' : '0deg' },
        { scale: Math.max(scale, MIN_TEXT_SCALE) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden testID={`room-label-${name}`} style={[styles.label, positionStyle]}>
      <AppText variant="label" align="center" numberOfLines={1} allowFontScaling={false}>
        {name}
      </AppText>
      {areaText !== '' && (
        <AppText variant="caption" color="textSecondary" align="center" allowFontScaling={false}>
          {areaText}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: -LABEL_WIDTH_PT / 2,
    top: -LABEL_HEIGHT_PT / 2,
    width: LABEL_WIDTH_PT,
    height: LABEL_HEIGHT_PT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
