import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { RADII, SIZES, type Tone, TONE_COLORS } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.55;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = SIZES.tile,
  isRound,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const borderRadius = isRound ? size / 2 : (RADII.tile * size) / SIZES.tile;

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
