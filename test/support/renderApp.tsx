import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { App } from '@/app/App';
import { createServices, type Services } from '@/services/createServices';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { FAKE_VIEWS } from './fakeViews';

interface RenderAppOptions<Seed> {
  device?: TestDevice;
  /** Writes records in an earlier run of the app. Its result is returned as `seed`. */
  seedData?(services: Services, device: TestDevice): Promise<Seed>;
}

const runningDevices = new Set<TestDevice>();

afterEach(async () => {
  runningDevices.forEach((device) => device.killProcess());
  runningDevices.clear();
  await AsyncStorage.clear();
});

/** Mounts the whole app, with its real navigator and a real SQLite file. */
export async function renderApp<Seed = undefined>({
  device = createTestDevice(),
  seedData,
}: RenderAppOptions<Seed> = {}) {
  let appElement: ReactElement;

  async function launchApp() {
    runningDevices.add(device);
    appElement = <App device={device.startProcess()} views={FAKE_VIEWS} />;
    await render(appElement);
  }

  /** Mounts the app again in the same process, as Android does when it recreates the activity. */
  async function remountApp() {
    await screen.unmount();
    await render(appElement);
  }

  /** Ends the app without warning: no unmount effect or timer can save afterwards. */
  async function killApp() {
    device.killProcess();
    if (runningDevices.delete(device)) await screen.unmount();
  }

  async function relaunchApp() {
    await killApp();
    await launchApp();
  }

  const seed = (await seedData?.(await createServices(device.startProcess()), device)) as Seed;
  await launchApp();
  return { device, seed, killApp, relaunchApp, remountApp };
}
