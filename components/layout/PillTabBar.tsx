import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, useWindowDimensions } from 'react-native';
import { Pill, PILL_HIT_SLOP_PT } from '@/components/common/Pill';
import { SPACING } from '@/constants/theme';
import { selectTab } from './selectTab';

interface PillTabBarProps extends MaterialTopTabBarProps {
  completedRouteNames?: readonly string[];
}

export function PillTabBar({
  state,
  descriptors,
  navigation,
  completedRouteNames = [],
}: PillTabBarProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const windowWidth = useWindowDimensions().width;
  const [centerXByRouteKey, setCenterXByRouteKey] = useState<Record<string, number>>({});
  const selectedCenterX = centerXByRouteKey[state.routes[state.index].key] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenterX - windowWidth / 2) });
  }, [selectedCenterX, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      {state.routes.map((route, index) => {
        const isCompleted = completedRouteNames.includes(route.name);
        return (
          <Pill
            key={route.key}
            role="tab"
            label={descriptors[route.key].options.title ?? route.name}
            accessibilityHint={isCompleted ? 'Complete' : undefined}
            icon={isCompleted ? 'check-circle' : undefined}
            iconColor="success"
            isSelected={index === state.index}
            onPress={() => selectTab(navigation, route)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenterXByRouteKey((centers) => ({
                ...centers,
                [route.key]: layout.x + layout.width / 2,
              }))
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.xs },
  pills: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: PILL_HIT_SLOP_PT,
  },
});
