import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/components/theme/useColors';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { layoutStyles } from './layoutStyles';
import { selectTab } from './selectTab';

const ROUTE_ICONS: Record<string, IconName> = {
  Documents: 'file-document-multiple-outline',
  Equipment: 'toolbox-outline',
  Settings: 'cog-outline',
};

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();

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
      <View role="tablist" style={[layoutStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(navigation, route)}
              style={styles.tab}
            >
              <Icon name={ROUTE_ICONS[route.name]} color={color} />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
