import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/components/theme/useColors';
import { FONTS, MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import type { KeypadKey } from '@/domain/readings/keypad';

const STANDARD_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

const COMPACT_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '.'],
  ['7', '8', '9', '0'],
];

const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  '.': 'Decimal point',
  backspace: 'Delete last digit',
};

interface KeypadProps {
  /** Uses three rows instead of four, for a short screen. */
  isCompact: boolean;
  onKeyPress(key: KeypadKey): void;
}

export const Keypad = memo(function Keypad({ isCompact, onKeyPress }: KeypadProps): ReactElement {
  const colors = useColors();
  const keyStyle = {
    minHeight: isCompact ? SIZES.touchTarget : SIZES.button,
    backgroundColor: colors.surfaceVariant,
  };

  return (
    <View style={styles.keypad}>
      {(isCompact ? COMPACT_ROWS : STANDARD_ROWS).map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => onKeyPress(key)}
              style={[styles.key, keyStyle]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" />
              ) : (
                <AppText
                  variant="headline"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  style={styles.digit}
                >
                  {key}
                </AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
  digit: { fontFamily: FONTS.regular },
});
