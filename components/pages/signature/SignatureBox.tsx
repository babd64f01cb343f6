import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { FieldFrame } from '@/components/common/FieldFrame';
import { useNativeViews } from '@/components/hooks/useNativeViews';
import { useColors } from '@/components/theme/useColors';
import { FIXED_COLORS, LIGHT_COLORS, MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import type { SignaturePadProps } from '@/services/device/nativeViews';

const MIN_HEIGHT_PT = 140;
const MAX_HEIGHT_PT = 260;
const WINDOW_HEIGHT_RATIO = 0.23;

interface SignatureBoxProps extends SignaturePadProps {
  /** Printed beneath the signing line. */
  caption: string;
  error: string | null;
}

/** The pad draws in black, so the box is white in both appearances. */
export function SignatureBox({ caption, error, ...padProps }: SignatureBoxProps): ReactElement {
  const { SignaturePad } = useNativeViews();
  const colors = useColors();
  const height = clamp(
    useWindowDimensions().height * WINDOW_HEIGHT_RATIO,
    MIN_HEIGHT_PT,
    MAX_HEIGHT_PT,
  );

  return (
    <FieldFrame error={error} style={styles.frame}>
      <View style={[styles.box, { height, borderColor: error ? colors.error : colors.border }]}>
        <View style={styles.signingLine}>
          <AppText
            variant="caption"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.caption}
          >
            {caption}
          </AppText>
        </View>
        <SignaturePad {...padProps} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The error sits above the box, so that the pad stays still when a first stroke clears it.
  frame: { flexDirection: 'column-reverse' },
  box: {
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.white,
  },
  signingLine: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.border,
  },
  caption: { color: LIGHT_COLORS.textSecondary },
});
