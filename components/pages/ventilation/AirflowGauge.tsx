import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useColors } from '@/components/theme/useColors';
import { SPACING, TONE_COLORS } from '@/constants/theme';
import { formatMeasuredRate, formatRequiredRate } from '@/domain/ventilation/formatAirflow';
import {
  getAirflowResult,
  AIRFLOW_RESULT_TONES,
  type AirflowTest,
} from '@/domain/ventilation/results';

/** The position of the required rate along the track. */
const TICK_PERCENT = 75;
const TRACK_HEIGHT_PT = 8;

function calculateFillPercent({ measuredLps, requiredLps }: AirflowTest): number {
  if (measuredLps === null || !requiredLps) return 0;
  return Math.min(100, (TICK_PERCENT * measuredLps) / requiredLps);
}

interface AirflowGaugeProps {
  test: AirflowTest;
  measuredLabel: string;
}

export function AirflowGauge({ test, measuredLabel }: AirflowGaugeProps): ReactElement {
  const colors = useColors();
  const { measuredLps, requiredLps } = test;
  const { foreground } = TONE_COLORS[AIRFLOW_RESULT_TONES[getAirflowResult(test)]];

  return (
    <View style={styles.gauge}>
      <View aria-hidden style={styles.bar}>
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View
            style={[
              styles.track,
              { width: `${calculateFillPercent(test)}%`, backgroundColor: colors[foreground] },
            ]}
          />
        </View>
        {requiredLps !== null && <View style={[styles.tick, { backgroundColor: colors.text }]} />}
      </View>
      <View style={styles.rates}>
        <AppText variant="detail" color="textSecondary">
          {measuredLabel}{' '}
          <AppText variant="bodyStrong">{formatMeasuredRate(measuredLps, requiredLps)}</AppText>
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {`Required ${formatRequiredRate(requiredLps)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACING.xs },
  bar: { height: 2 * TRACK_HEIGHT_PT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT_PT, borderRadius: TRACK_HEIGHT_PT / 2 },
  tick: { position: 'absolute', top: 0, bottom: 0, left: `${TICK_PERCENT}%`, width: 2 },
  rates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
