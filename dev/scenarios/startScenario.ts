import { createServices } from '@/services/createServices';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { openExpoSqlConnection } from '@/services/device/expo/expoSqlConnection';
import type { FileStore } from '@/services/device/fileStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createFileSecureStore } from '@/dev/fakes/fileSecureStore';
import { SEEDED_NAME_KEY, type Scenario } from './scenario';

// Scenarios take turns on one database, because SQLite in a browser has room for only six files.
const DATABASE_NAME = 'scenario.db';
const DIRECTORY_NAME = 'scenario';

/** Returns `device` with a database, files and keys that are apart from the developer's own. */
function isolateStorage(device: DeviceAdapters): DeviceAdapters {
  const fileStore: FileStore = {
    ...device.fileStore,
    getDocumentUri: (path) => device.fileStore.getDocumentUri(`${DIRECTORY_NAME}/${path}`),
    getCacheUri: (path) => device.fileStore.getCacheUri(`${DIRECTORY_NAME}/${path}`),
  };
  return {
    ...device,
    openSqlConnection: once(() => openExpoSqlConnection(DATABASE_NAME)),
    fileStore,
    secureStore: createFileSecureStore(fileStore),
  };
}

async function deleteScenarioData(fileStore: FileStore): Promise<void> {
  await resetScenario();
  // Opening creates the database, because deleting a missing one throws.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
  await fileStore.deleteDirectory(fileStore.getDocumentUri(DIRECTORY_NAME));
  await fileStore.deleteDirectory(fileStore.getCacheUri(DIRECTORY_NAME));
}

/** Makes the next `startScenario` seed its data again. */
export function resetScenario(): Promise<void> {
  return AsyncStorage.removeItem(SEEDED_NAME_KEY);
}

/** Returns the adapters for `scenario`. Its data survives a reload, until another scenario starts. */
export async function startScenario(
  scenario: Scenario,
  hostDevice: DeviceAdapters,
): Promise<DeviceAdapters> {
  const device = isolateStorage(hostDevice);
  if ((await AsyncStorage.getItem(SEEDED_NAME_KEY)) !== scenario.name) {
    await deleteScenarioData(hostDevice.fileStore);
    // With a sync store, these services would keep syncing beside the app's own.
    const seedDevice = { ...device, syncStore: null };
    await scenario.seedData?.(await createServices(seedDevice), seedDevice);
    await AsyncStorage.setItem(SEEDED_NAME_KEY, scenario.name);
  }
  return { ...device, ...scenario.overrideAdapters?.(device) };
}
