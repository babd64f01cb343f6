import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';
import type { AirFigure } from '@/domain/condensation/describeAir';

export function AirFigures({ figures }: { figures: AirFigure[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { minWidth: '28%', maxWidth: '100%' },
});
