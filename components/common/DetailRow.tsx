import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string | null | undefined;
  /** Puts the value at the end of the label's line instead of beneath it. */
  isInline?: boolean;
}

/** A read-only label and value. Renders nothing when `value` is blank. */
export function DetailRow({ label, value, isInline }: DetailRowProps): ReactElement | null {
  if (!value?.trim()) return null;

  return (
    <View accessible style={isInline && styles.inline}>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant={isInline ? 'bodyStrong' : 'body'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { maxWidth: '100%' },
});
