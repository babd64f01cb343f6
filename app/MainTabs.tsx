import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BottomTabBar } from '@/components/layout/BottomTabBar';
import type { MainTabParams } from '@/components/navigation/routeParams';
import { DocumentsScreen } from '@/components/pages/documents/DocumentsScreen';
import { EquipmentScreen } from '@/components/pages/equipment/EquipmentScreen';
import { SettingsScreen } from '@/components/pages/settings/SettingsScreen';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomTabBar {...props} />}
    >
      <Tabs.Screen name="Documents" component={DocumentsScreen} />
      <Tabs.Screen name="Equipment" component={EquipmentScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
