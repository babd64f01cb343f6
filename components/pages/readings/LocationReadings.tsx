import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SPACING } from '@/constants/theme';
import type { Equipment } from '@/domain/equipment/schema';
import { getReadingBand } from '@/domain/moisture/bands';
import type { ReadingLocation } from '@/domain/moisture/locations';
import type { Reading } from '@/domain/moisture/schema';
import { formatLocationName, SCALE_UNITS } from '@/domain/readings/formatReading';
import { buildProfileChart } from '@/domain/readings/profileChart';
import { MarkerBadge } from './MarkerBadge';
import type { MeasurementSheet } from './MeasurementSheets';
import { PERCENT_PLOT_SIZE } from './ProfilePlot';
import { ProfileRows } from './ProfileRows';
import { ReadingRow } from './ReadingRow';

interface LocationReadingsProps {
  location: ReadingLocation;
  equipment: Equipment[];
  isReadOnly: boolean;
  onOpenSheet(sheet: MeasurementSheet): void;
}

/** The moisture profile of `location`, if it has one, then each reading that is not part of it. */
export const LocationReadings = memo(function LocationReadings({
  location,
  equipment,
  isReadOnly,
  onOpenSheet,
}: LocationReadingsProps): ReactElement {
  const name = formatLocationName(location);
  const chart = buildProfileChart(location.readings, equipment, PERCENT_PLOT_SIZE);
  const otherReadings = location.readings.filter(
    (reading) => !chart?.points.some((point) => point.reading === reading),
  );
  const editReading = (reading: Reading): void => onOpenSheet({ kind: 'editReading', reading });

  return (
    <>
      {chart && (
        <>
          <View style={styles.header}>
            <MarkerBadge location={location} />
            <View style={styles.titles}>
              <AppText numberOfLines={3}>{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {`Profile, scale 0–${chart.maxValue} ${SCALE_UNITS[chart.scale]}`}
              </AppText>
            </View>
            {!isReadOnly && (
              <IconButton
                icon="dots-horizontal"
                color="textSecondary"
                accessibilityLabel={`Actions for ${name}`}
                onPress={() => onOpenSheet({ kind: 'locationMenu', location })}
                style={styles.menuButton}
              />
            )}
          </View>
          <ProfileRows
            location={location}
            chart={chart}
            isReadOnly={isReadOnly}
            onReadingPress={editReading}
          />
        </>
      )}
      {otherReadings.map((reading) => (
        <ReadingRow
          key={reading.id}
          reading={reading}
          band={getReadingBand(reading, equipment)}
          location={location}
          isReadOnly={isReadOnly}
          onPress={() => editReading(reading)}
        />
      ))}
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, paddingVertical: SPACING.md },
  menuButton: { alignItems: 'flex-end' },
});
