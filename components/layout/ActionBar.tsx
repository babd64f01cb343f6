import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsOnSurfaceContext } from '@/components/common/contexts';
import { useColors } from '@/components/theme/useColors';
import { SPACING } from '@/constants/theme';
import { layoutStyles } from './layoutStyles';

interface ActionBarProps {
  children: ReactNode;
  /** Sets the buttons in a row that wraps. Give `flexGrow` to those that should fill it. */
  isRow?: boolean;
}

export function ActionBar({ children, isRow }: ActionBarProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <IsOnSurfaceContext value>
        <View style={[layoutStyles.column, styles.buttons, isRow && styles.row]}>{children}</View>
      </IsOnSurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  buttons: { gap: SPACING.sm, paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
