import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EditableRow } from '@/components/common/EditableRow';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { getBandColor } from '@/domain/moisture/bandTones';
import type { ReadingLocation } from '@/domain/moisture/locations';
import { BAND_LABELS, type Reading } from '@/domain/moisture/schema';
import { describeReading, formatHeight } from '@/domain/readings/formatReading';
import type { ProfileChart } from '@/domain/readings/profileChart';
import { ProfilePlot } from './ProfilePlot';
import { ReadingValue } from './ReadingValue';

const HEIGHT_COLUMN_WIDTH_PT = 76;
const VALUE_COLUMN_WIDTH_PT = 92;

interface ProfileRowsProps {
  location: ReadingLocation;
  chart: ProfileChart;
  isReadOnly: boolean;
  onReadingPress(reading: Reading): void;
}

/** The readings of a moisture profile, highest first, with the chart drawn through their rows. */
export function ProfileRows({
  location,
  chart,
  isReadOnly,
  onReadingPress,
}: ProfileRowsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  // Larger text wraps onto a second line instead of taking all the width from the chart.
  const columnScale = clamp(fontScale, 1, 1.25);
  const heightColumnWidth = HEIGHT_COLUMN_WIDTH_PT * columnScale;
  const valueColumnWidth = VALUE_COLUMN_WIDTH_PT * columnScale;

  return (
    <View style={styles.rows}>
      <View aria-hidden style={[styles.plot, { left: heightColumnWidth, right: valueColumnWidth }]}>
        {/* On Android, react-native-svg keeps percentage shapes cached when it is resized. */}
        <ProfilePlot key={`${chart.points.length}:${width}:${fontScale}`} chart={chart} />
      </View>
      {chart.points.map(({ reading, band }) => (
        <EditableRow
          key={reading.id}
          accessibilityLabel={describeReading(reading, location, band)}
          isReadOnly={isReadOnly}
          onPress={() => onReadingPress(reading)}
          style={styles.row}
        >
          <View style={{ width: heightColumnWidth }}>
            <AppText variant="detail">{formatHeight(reading.heightMm)}</AppText>
            {reading.material !== '' && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {reading.material}
              </AppText>
            )}
          </View>
          <View style={{ width: valueColumnWidth }}>
            <ReadingValue reading={reading} />
            {band && (
              <AppText variant="captionStrong" color={getBandColor(band)} align="right">
                {BAND_LABELS[band]}
              </AppText>
            )}
          </View>
        </EditableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: SPACING.md },
  plot: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden', borderRadius: RADII.chip },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
