import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Columns } from '@/components/common/Columns';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/constants/theme';

const MIN_FIELD_WIDTH_PT = 88;

interface PanelRowProps {
  /** Labelled fields. */
  children: ReactNode;
  buttons: ReactNode;
}

/** Sets `buttons` level with the boxes of the fields, where an error beneath a field cannot move them. */
export function PanelRow({ children, buttons }: PanelRowProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelHeight = TYPOGRAPHY.detail.lineHeight * fontScale + SPACING.xs;

  return (
    <View style={styles.row}>
      <View style={[styles.fields, { flexBasis: MIN_FIELD_WIDTH_PT * fontScale }]}>
        <Columns minColumnWidth={MIN_FIELD_WIDTH_PT}>{children}</Columns>
      </View>
      <View style={[styles.buttons, { paddingTop: labelHeight }]}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACING.sm },
  fields: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
