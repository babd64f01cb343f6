import type { Route } from '@react-navigation/native';
import { Keyboard } from 'react-native';

interface TabNavigation {
  emit(event: { type: 'tabPress'; target: string; canPreventDefault: true }): {
    defaultPrevented: boolean;
  };
  navigate(name: string, params?: object): void;
}

/** Emits `tabPress` for `route`, then navigates to it unless a listener prevented that. */
export function selectTab(navigation: TabNavigation, route: Route<string>): void {
  const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  if (event.defaultPrevented) return;

  Keyboard.dismiss();
  navigation.navigate(route.name, route.params);
}
