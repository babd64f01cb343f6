import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useColors } from '@/components/theme/useColors';
import { RADII, SPACING } from '@/constants/theme';
import { splitRecoveryCode } from '@/domain/backup/recoveryCode';

/** The window width that four groups need at the default text size. */
const MIN_FOUR_GROUP_WIDTH_PT = 320;

/** A grid of the code's groups. A screen reader spells out one group at a time. */
export function RecoveryCodeView({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const groupsPerRow = width / fontScale >= MIN_FOUR_GROUP_WIDTH_PT ? 4 : 2;

  return (
    <View style={[styles.grid, { backgroundColor: colors.background, borderColor: colors.border }]}>
      {chunk(splitRecoveryCode(recoveryCode), groupsPerRow).map((groups, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {groups.map((group, groupIndex) => (
            <AppText
              key={groupIndex}
              variant="title"
              align="center"
              aria-label={[...group].join(' ')}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.group}
            >
              {group}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  row: { flexDirection: 'row' },
  group: { flex: 1, letterSpacing: 1 },
});
