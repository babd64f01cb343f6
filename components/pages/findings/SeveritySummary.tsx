import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useColors } from '@/components/theme/useColors';
import { RADII, SPACING, TONE_COLORS } from '@/constants/theme';
import type { Severity } from '@/domain/findings/schema';
import { DESCENDING_SEVERITIES } from '@/domain/findings/severity';
import { SEVERITY_TONES } from '@/domain/findings/tones';

interface SeveritySummaryProps {
  labels: Record<Severity, string>;
}

export function SeveritySummary({ labels }: SeveritySummaryProps): ReactElement {
  const colors = useColors();
  const counts = useDocument(({ defects }) => countBy(defects, ({ severity }) => severity));

  return (
    <View style={styles.summary}>
      <Columns minColumnWidth={72}>
        {DESCENDING_SEVERITIES.map((severity) => {
          const defectCount = counts[severity] ?? 0;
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
