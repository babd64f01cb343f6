import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useServices } from '@/components/hooks/useServices';
import { useColors } from '@/components/theme/useColors';
import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import type { RecordField } from '@/domain/sync/listDifferences';

const COLUMN_TITLES = ['In use now', 'Other version'];

function FieldCell({
  field,
  columnTitle,
}: {
  field: RecordField;
  columnTitle: string;
}): ReactElement {
  const { files } = useServices();
  const colors = useColors();
  const { label, text, color, imagePaths = [] } = field;
  const isEmpty = !text && !color && imagePaths.length === 0;

  return (
    <View accessible accessibilityHint={columnTitle} style={styles.cell}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {isEmpty && (
        <AppText variant="detail" color="textSecondary">
          None
        </AppText>
      )}
      {!!text && <AppText variant="detail">{text}</AppText>}
      {color !== undefined && <View style={[styles.swatch, { backgroundColor: color }]} />}
      {imagePaths.map((path) => (
        <View key={path} style={[styles.imageFrame, { borderColor: colors.border }]}>
          <Image source={{ uri: files.getUri(path) }} contentFit="contain" style={styles.image} />
        </View>
      ))}
    </View>
  );
}

/** Sets each field of the current record beside the same field of the replaced one. */
export function DifferenceTable({
  differences,
}: {
  differences: [RecordField, RecordField][];
}): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.table, { borderColor: colors.border }]}>
      <View style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
        {COLUMN_TITLES.map((title) => (
          <AppText key={title} variant="label" style={styles.cell}>
            {title}
          </AppText>
        ))}
      </View>
      {differences.map((fields) => (
        <View
          key={fields[0].label}
          style={[styles.row, styles.divider, { borderColor: colors.border }]}
        >
          {COLUMN_TITLES.map((title, columnIndex) => (
            <FieldCell key={title} field={fields[columnIndex]} columnTitle={title} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  divider: { borderTopWidth: 1 },
  cell: { flex: 1, gap: 2 },
  swatch: { width: 40, height: 20, borderRadius: RADII.chip },
  // White in both themes, like the page that the image prints on.
  imageFrame: {
    width: 96,
    height: 52,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.chip,
    backgroundColor: FIXED_COLORS.white,
  },
  image: { flex: 1 },
});
