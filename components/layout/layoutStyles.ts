import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';

export const layoutStyles = StyleSheet.create({
  /** A centred column with the screen gutter, which keeps a readable width on a tablet. */
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  listRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
