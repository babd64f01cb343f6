import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/components/theme/useColors';
import { RADII, SIZES } from '@/constants/theme';
import { traceProjectedSegments } from '@/domain/plan/drawing/pathData';
import { fitViewport } from '@/domain/plan/drawing/viewport';
import { getSegmentBounds } from '@/domain/plan/geometry/bounds';
import { getSubsegment } from '@/domain/plan/geometry/segments';
import type { Plan } from '@/domain/plan/schema';

interface RoomThumbnailProps {
  plan: Plan;
  size?: number;
}

/** A decorative tile with the walls of `plan`, and its damp segments in red. */
export function RoomThumbnail({
  plan: { walls, dampSegments },
  size = SIZES.tile,
}: RoomThumbnailProps): ReactElement {
  const colors = useColors();
  const margin = size / 5;
  const viewport = fitViewport(getSegmentBounds(walls), {
    left: margin,
    top: margin,
    right: size - margin,
    bottom: size - margin,
  });
  const dampLines = dampSegments.map(({ wallIndex, offset, length }) =>
    getSubsegment(walls[wallIndex], offset, length),
  );

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.accentContainer }]}>
      <Svg width={size} height={size}>
        <Path
          d={traceProjectedSegments(walls, viewport)}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path
          d={traceProjectedSegments(dampLines, viewport)}
          stroke={colors.error}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.tile, pointerEvents: 'none' },
});
