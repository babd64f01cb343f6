import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { useMoistureData } from '@/components/pages/plan/useMoistureData';
import { useColors } from '@/components/theme/useColors';
import type { ColorName } from '@/constants/theme';
import { getMarkerColor } from '@/domain/plan/drawing/drawMarkers';
import type { Scene } from '@/domain/plan/drawing/scene';
import { getLabelScale, projectPoint, type Viewport } from '@/domain/plan/drawing/viewport';
import { ORIGIN } from '@/domain/plan/geometry/vectors';
import type { Marker } from '@/domain/plan/schema';

export const MARKER_DIAMETER_PT = 26;

interface LiveSceneProps {
  scene: DerivedValue<Scene>;
  viewport: SharedValue<Viewport>;
}

function MarkerLabel({
  scene,
  viewport,
  index,
  label,
  color,
}: LiveSceneProps & { index: number; label: string; color: ColorName }): ReactElement {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => {
    const marker: Marker | undefined = scene.get().markers[index];
    const { x, y } = projectPoint(marker ?? ORIGIN, viewport.get());
    const scale = getLabelScale(viewport.get());
    return {
      opacity: marker ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { scale }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.marker,
        { backgroundColor: colors[color], borderColor: colors.surface },
        positionStyle,
      ]}
    >
      <AppText
        variant="captionStrong"
        color="surface"
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Animated.View>
  );
}

/** Shows the reading markers among `markers`, which are in the same order as those of `scene`. */
export function MarkerLabels({
  markers,
  ...sceneProps
}: LiveSceneProps & { markers: Marker[] }): ReactElement {
  const moistureData = useMoistureData();

  return (
    <>
      {markers.map(
        (marker, index) =>
          marker.kind === 'reading' && (
            <MarkerLabel
              key={index}
              {...sceneProps}
              index={index}
              label={marker.label}
              color={getMarkerColor(marker, moistureData)}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_DIAMETER_PT / 2,
    top: -MARKER_DIAMETER_PT / 2,
    width: MARKER_DIAMETER_PT,
    height: MARKER_DIAMETER_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_DIAMETER_PT / 2,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
