import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { useColors } from '@/components/theme/useColors';
import { RADII, SPACING, TONE_COLORS } from '@/constants/theme';
import type { Defect, Severity } from '@/domain/findings/schema';
import { groupDefectsBySeverity } from '@/domain/findings/severity';
import { SEVERITY_TONES } from '@/domain/findings/tones';

interface SeveritySummaryProps {
  defects: Defect[];
  labels: Record<Severity, string>;
}

export function SeveritySummary({ defects, labels }: SeveritySummaryProps): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.summary}>
      <Columns minColumnWidth={72}>
        {groupDefectsBySeverity(defects).map(({ severity, defects: { length: defectCount } }) => {
          const { foreground, background } =
            TONE_COLORS[defectCount > 0 ? SEVERITY_TONES[severity] : 'neutral'];
          return (
            <View
              key={severity}
              accessible
              aria-label={`${labels[severity]}: ${defectCount}`}
              style={[styles.tile, { backgroundColor: colors[background] }]}
            >
              <AppText variant="headline" color={foreground}>
                {defectCount}
              </AppText>
              <AppText variant="captionStrong" color={foreground}>
                {labels[severity]}
              </AppText>
            </View>
          );
        })}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.xs },
  tile: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.tile },
});
