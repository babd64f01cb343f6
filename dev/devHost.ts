import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { createExpoDevice } from '@/services/device/expo/createExpoDevice';
import type { NativeViews } from '@/services/device/nativeViews';
import { createFakeEntitlements } from './fakes/fakeEntitlements';
import { createFakeRoomScan } from './fakes/fakeRoomScan';
import { createFakeSyncStore } from './fakes/fakeSyncStore';

/** What differs between running the dev entry on a phone and in a browser. */
export interface DevHost {
  views: NativeViews;
  createDevice(): Promise<DeviceAdapters>;
  /** Returns null for the developer's own data. */
  getScenarioName(): Promise<string | null>;
  restartApp(scenarioName: string | null): Promise<void>;
  addMenuItem?(title: string, onPress: () => void): void;
}

/** The production adapters, with fakes for the three local modules that Expo Go lacks. */
export function createExpoGoDevice(): DeviceAdapters {
  return {
    ...createExpoDevice(),
    entitlements: createFakeEntitlements(),
    roomScan: createFakeRoomScan(),
    syncStore: createFakeSyncStore(),
  };
}
