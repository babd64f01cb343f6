import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/common/FieldFrame';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/components/theme/useColors';
import { BRAND_COLORS, FIXED_COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { normalizeHexColor } from '@/domain/input/normalizeHexColor';

const SWATCH_ROWS = chunk(Object.entries(BRAND_COLORS), 5);

interface BrandColorFieldProps {
  /** A swatch's colour, or a colour code as typed. */
  value: string;
  onChange(value: string): void;
}

export function BrandColorField({ value, onChange }: BrandColorFieldProps): ReactElement {
  const colors = useColors();
  const selectedColor = normalizeHexColor(value);

  return (
    <>
      <FieldFrame label="Brand colour">
        <View role="radiogroup" aria-label="Brand colour">
          {SWATCH_ROWS.map((swatches, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {swatches.map(([name, color]) => (
                <Touchable
                  key={name}
                  role="radio"
                  aria-label={name}
                  aria-checked={color === selectedColor}
                  onPress={() => onChange(color)}
                  style={[styles.ring, color === selectedColor && { borderColor: colors.text }]}
                >
                  <View style={[styles.swatch, { backgroundColor: color }]} />
                </Touchable>
              ))}
            </View>
          ))}
        </View>
      </FieldFrame>
      <TextField
        label="Colour code"
        hint="For the headings of your PDFs. A pale colour prints darker."
        value={value}
        onChangeText={onChange}
        error={selectedColor ? null : `Enter a colour code, such as ${BRAND_COLORS.Navy}`}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          selectedColor && <View style={[styles.sample, { backgroundColor: selectedColor }]} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  ring: {
    flex: 1,
    height: SIZES.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: FIXED_COLORS.transparent,
    borderRadius: RADII.tile + 4,
  },
  swatch: { flex: 1, borderRadius: RADII.tile },
  sample: { width: 24, height: 24, marginRight: SPACING.md, borderRadius: RADII.chip },
});
