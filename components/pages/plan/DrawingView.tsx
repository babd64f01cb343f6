import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { useColors } from '@/components/theme/useColors';
import { FONTS } from '@/constants/theme';
import { type Drawing, getTextAttributes } from '@/domain/plan/drawing/primitives';

/** Paints `drawing` in the colours of the current appearance. */
export function DrawingView({ drawing }: { drawing: Drawing }): ReactElement {
  const colors = useColors();

  return (
    <Svg width={drawing.width} height={drawing.height}>
      {drawing.primitives.map((primitive, index) =>
        primitive.kind === 'path' ? (
          <Path
            key={index}
            d={primitive.pathData}
            fill={primitive.fill ? colors[primitive.fill] : 'none'}
            stroke={primitive.stroke && colors[primitive.stroke]}
            strokeWidth={primitive.strokeWidth}
          />
        ) : (
          <Text
            key={index}
            {...getTextAttributes(primitive)}
            fill={colors[primitive.color]}
            fontFamily={primitive.isBold ? FONTS.medium : FONTS.regular}
            fontSize={primitive.fontSize}
            textAnchor={primitive.anchor}
          >
            {primitive.text}
          </Text>
        ),
      )}
    </Svg>
  );
}
