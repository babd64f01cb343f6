import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { NATIVE_VIEWS } from '@/components/native/nativeViews';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { createExpoDevice } from '@/services/device/expo/createExpoDevice';
import { createExpoEntitlements } from '@/services/device/expo/expoEntitlements';
import { createExpoRoomScan } from '@/services/device/expo/expoRoomScan';
import { createExpoSyncStore } from '@/services/device/expo/expoSyncStore';

const device: DeviceAdapters = {
  ...createExpoDevice(),
  entitlements: createExpoEntitlements(),
  roomScan: createExpoRoomScan(),
  syncStore: createExpoSyncStore(),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { device, views: NATIVE_VIEWS }));
