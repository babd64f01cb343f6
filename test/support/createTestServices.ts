import { createServices } from '@/services/createServices';
import { createTestDevice, type TestDevice } from './createTestDevice';

/** Launches the app's services, without screens, on `device`. */
export async function createTestServices<Device extends TestDevice = TestDevice>(
  device = createTestDevice() as Device,
) {
  /** Kills the running services and returns new ones on the same files. */
  const relaunch = () => createServices(device.startProcess());

  return { device, services: await relaunch(), relaunch };
}
