import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/components/theme/useColors';
import { RADII, SPACING } from '@/constants/theme';
import type { Point } from '@/domain/primitives';
import { buildSignaturePathData, measureStrokes } from '@/domain/signatures/strokes';

const DRAWING_HEIGHT_PT = 80;
/** In pad coordinates, so the line scales with the signature. */
const PEN_WIDTH_PT = 3;

interface SignatureDrawingProps {
  strokes: Point[][];
  accessibilityLabel: string;
}

export function SignatureDrawing({
  strokes,
  accessibilityLabel,
}: SignatureDrawingProps): ReactElement {
  const colors = useColors();
  const { left, top, width, height } = measureStrokes(strokes);
  // The vertical margin grows for a small signature, which would otherwise be enlarged to fit.
  const marginY = Math.max(PEN_WIDTH_PT, (DRAWING_HEIGHT_PT - height) / 2);
  const viewBox = [
    left - PEN_WIDTH_PT,
    top - marginY,
    width + 2 * PEN_WIDTH_PT,
    height + 2 * marginY,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <Svg width="100%" height={DRAWING_HEIGHT_PT} viewBox={viewBox.join(' ')}>
        <Path
          d={buildSignaturePathData(strokes)}
          fill="none"
          stroke={colors.text}
          strokeWidth={PEN_WIDTH_PT}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.md, borderRadius: RADII.field },
});
