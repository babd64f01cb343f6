import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, fontVariant: ['tabular-nums'] },
  // iOS does not scale `lineHeight`, so a frame that is rounded below it shrinks the text to 4 points.
  fitted: { lineHeight: undefined },
});
