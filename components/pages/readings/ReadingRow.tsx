import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EditableRow } from '@/components/common/EditableRow';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { SPACING } from '@/constants/theme';
import { joinParts } from '@/domain/format/text';
import type { ReadingLocation } from '@/domain/moisture/locations';
import type { MoistureBand, Reading } from '@/domain/moisture/schema';
import { describeReading, formatHeight, formatLocationName } from '@/domain/readings/formatReading';
import { BandChip } from './BandChip';
import { MarkerBadge } from './MarkerBadge';
import { ReadingValue } from './ReadingValue';

/** Below this window width, at the default text size, the band goes beneath the value. */
const MIN_INLINE_WIDTH_PT = 360;

interface ReadingRowProps {
  reading: Reading;
  band: MoistureBand | null;
  location: ReadingLocation;
  isReadOnly: boolean;
  onPress(): void;
}

export function ReadingRow({
  reading,
  band,
  location,
  ...rowProps
}: ReadingRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const detail = joinParts([reading.material, formatHeight(reading.heightMm)], ' · ');

  return (
    <EditableRow
      {...rowProps}
      accessibilityLabel={describeReading(reading, location, band)}
      style={layoutStyles.listRow}
    >
      <MarkerBadge location={location} />
      <View style={styles.texts}>
        <AppText numberOfLines={3}>{formatLocationName(location)}</AppText>
        {detail !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={width / fontScale >= MIN_INLINE_WIDTH_PT && styles.inlineResult}>
        <ReadingValue reading={reading} />
        <View style={styles.band}>
          <BandChip band={band} />
        </View>
      </View>
    </EditableRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  inlineResult: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  band: { minWidth: 56, alignItems: 'flex-end' },
});
