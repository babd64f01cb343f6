import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { SPACING } from '@/constants/theme';

const DIVIDER_HEIGHT_PT = 1;

/**
 * Divides rows with lines. Each line is clipped to its row, so a child that renders nothing has
 * none, and the first line falls outside the list. The list's margin cancels the padding of its
 * first and last rows.
 */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.list}>
      <View style={styles.rows}>
        {Children.map(children, (child) => (
          <View style={styles.row}>
            {child}
            <View style={[styles.divider, { backgroundColor: colors.border }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -SPACING.md, overflow: 'hidden' },
  rows: { marginTop: -DIVIDER_HEIGHT_PT },
  row: { overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: DIVIDER_HEIGHT_PT },
});
