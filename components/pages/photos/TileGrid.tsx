import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';

interface TileGridProps {
  phoneColumnCount: number;
  tabletColumnCount: number;
  children: ReactNode;
}

export function TileGrid({
  phoneColumnCount,
  tabletColumnCount,
  children,
}: TileGridProps): ReactElement {
  const isTablet = useWindowDimensions().width >= SIZES.maxContentWidth;
  // Rounded down, because a sum just above 100 % would wrap the last column.
  const widthPercent = Math.floor(10_000 / (isTablet ? tabletColumnCount : phoneColumnCount)) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width: `${widthPercent}%` }]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
