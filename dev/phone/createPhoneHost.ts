import { NATIVE_VIEWS } from '@/components/native/nativeViews';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { DevSettings, LogBox } from 'react-native';
import { createExpoGoDevice, type DevHost } from '@/dev/devHost';

const SCENARIO_NAME_KEY = 'dev.scenarioName';

export function createPhoneHost(): DevHost {
  // The bottom sheet causes this harmless Reanimated warning, whose notice covers a sheet's buttons.
  LogBox.ignoreLogs(['Dependencies should only be used on the web']);

  return {
    views: NATIVE_VIEWS,
    createDevice: async () => createExpoGoDevice(),
    getScenarioName: async () => (await AsyncStorage.getItem(SCENARIO_NAME_KEY)) || null,
    async restartApp(scenarioName) {
      await AsyncStorage.setItem(SCENARIO_NAME_KEY, scenarioName ?? '');
      await reloadAppAsync();
    },
    addMenuItem(title, onPress) {
      // The call rejects in a client that lacks the expo-dev-menu module.
      registerDevMenuItems([{ name: title, callback: onPress, shouldCollapse: true }]).catch(() =>
        DevSettings.addMenuItem(title, onPress),
      );
    },
  };
}
