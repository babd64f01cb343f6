import type { ReactElement } from 'react';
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
import { PERCENT_PLOT_SIZE } from './ProfilePlot';
import { ProfileRows } from './ProfileRows';
import { ReadingRow } from './ReadingRow';

interface LocationReadingsProps {
  location: ReadingLocation;
  equipment: Equipment[];
  isReadOnly: boolean;
  onReadingPress(reading: Reading): void;
  onMenuPress(): void;
}

/** The moisture profile of `location`, if it has one, then each reading that is not part of it. */
export function LocationReadings({
  location,
  equipment,
  isReadOnly,
  onReadingPress,
  onMenuPress,
}: LocationReadingsProps): ReactElement {
  const name = formatLocationName(location);
  const chart = buildProfileChart(location.readings, equipment, PERCENT_PLOT_SIZE);
  const otherReadings = location.readings.filter(
    (reading) => !chart?.points.some((point) => point.reading === reading),
  );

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
                onPress={onMenuPress}
                style={styles.menuButton}
              />
            )}
          </View>
          <ProfileRows
            location={location}
            chart={chart}
            isReadOnly={isReadOnly}
            onReadingPress={onReadingPress}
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
          onPress={() => onReadingPress(reading)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, paddingVertical: SPACING.md },
  menuButton: { alignItems: 'flex-end' },
});
