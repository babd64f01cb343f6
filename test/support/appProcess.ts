import { interceptOperations, type OperationInterceptor } from '@/dev/fakes/interceptOperations';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import type { NodeDevice } from '@/dev/node/createNodeDevice';
import type { NodeSqlConnection } from '@/dev/node/nodeSqlConnection';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';

/** One run of the app on `device`. After `kill`, its timers still fire but cannot reach storage. */
export function startAppProcess(device: NodeDevice, interceptor: OperationInterceptor) {
  const connections: NodeSqlConnection[] = [];
  let isKilled = false;

  function bindToProcess<Adapter extends object>(adapter: Adapter) {
    return interceptOperations(adapter, async (operation) => {
      if (!isKilled) await interceptor(operation);
      // `interceptor` may itself have killed the process.
      if (isKilled) await createPendingPromise();
    });
  }

  const adapters: DeviceAdapters = {
    ...device,
    async openSqlConnection() {
      const connection = await device.openSqlConnection();
      connections.push(connection);
      return bindToProcess(connection);
    },
    fileStore: bindToProcess(device.fileStore),
    imageProcessor: bindToProcess(device.imageProcessor),
    printer: bindToProcess(device.printer),
  };

  function kill() {
    isKilled = true;
    connections.forEach((connection) => connection.close());
  }

  return { adapters, kill };
}
