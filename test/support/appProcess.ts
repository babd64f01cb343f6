import { interceptOperations, type OperationInterceptor } from '@/dev/fakes/interceptOperations';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import type { NodeDevice } from '@/dev/node/createNodeDevice';
import type { NodeSqlConnection } from '@/dev/node/nodeSqlConnection';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import type { ByteReader, ByteWriter } from '@/services/device/fileStore';

/** One run of the app on `device`. After `kill`, its timers still fire but cannot reach storage. */
export function startAppProcess(device: NodeDevice, interceptor: OperationInterceptor) {
  const connections: NodeSqlConnection[] = [];
  const streams: (ByteReader | ByteWriter)[] = [];
  let isKilled = false;

  function bindToProcess<Adapter extends object>(adapter: Adapter) {
    return interceptOperations(adapter, async (operation) => {
      if (!isKilled) await interceptor(operation);
      // `interceptor` may itself have killed the process.
      if (isKilled) await createPendingPromise();
    });
  }

  function trackStream<Stream extends ByteReader | ByteWriter>(stream: Stream) {
    streams.push(stream);
    return stream;
  }

  const adapters: DeviceAdapters = {
    ...device,
    async openSqlConnection() {
      const connection = await device.openSqlConnection();
      connections.push(connection);
      return bindToProcess(connection);
    },
    fileStore: bindToProcess({
      ...device.fileStore,
      openReader: (uri) => device.fileStore.openReader(uri).then(trackStream),
      openWriter: (uri) => device.fileStore.openWriter(uri).then(trackStream),
    }),
    imageProcessor: bindToProcess(device.imageProcessor),
    printer: bindToProcess(device.printer),
  };

  function kill() {
    isKilled = true;
    connections.forEach((connection) => connection.close());
    streams.forEach((stream) => void stream.close());
  }

  return { adapters, kill };
}
