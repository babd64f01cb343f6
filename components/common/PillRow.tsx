import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '@/constants/theme';
import { PILL_HIT_SLOP_PT } from './Pill';

export type PillScrollView = ComponentRef<typeof ScrollView>;

interface PillRowProps {
  ref?: Ref<PillScrollView>;
  children: ReactNode;
  /** Keeps the pills on one line that scrolls through the parent's gutter, instead of wrapping. */
  isScrollable?: boolean;
}

export function PillRow({ ref, children, isScrollable }: PillRowProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrapped}>{children}</View>;

  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2 * PILL_HIT_SLOP_PT,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -PILL_HIT_SLOP_PT },
  scrollContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: PILL_HIT_SLOP_PT,
  },
});
