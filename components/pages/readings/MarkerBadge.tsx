import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useColors } from '@/components/theme/useColors';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { getBandColor } from '@/domain/moisture/bandTones';
import type { ReadingLocation } from '@/domain/moisture/locations';

const BADGE_SIZE_PT = 24;

/** The number of a location in the colour of its band, as its marker shows it on the plan. */
export function MarkerBadge({ location }: { location: ReadingLocation }): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.badge, { backgroundColor: colors[getBandColor(location.band)] }]}>
      <AppText variant="captionStrong" color="surface" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {location.number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE_PT,
    minHeight: BADGE_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: BADGE_SIZE_PT,
  },
});
