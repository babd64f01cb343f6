import { AbortError, TimeoutError, withTimeout } from 'es-toolkit';
import { SyncStoreError, type SyncStore } from '@/services/device/syncStore';
import type { SyncRun } from './syncRun';

const OPERATION_TIMEOUT_MS = 60_000;

/** Wraps `store` so that a call rejects as soon as `signal` aborts, or as unreachable on a timeout. */
export function guardStore(store: SyncStore, signal: AbortSignal): SyncRun['store'] {
  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const handleAbort = (): void => reject(new AbortError());
      if (signal.aborted) return handleAbort();
      signal.addEventListener('abort', handleAbort);
      withTimeout(operation, OPERATION_TIMEOUT_MS)
        .finally(() => signal.removeEventListener('abort', handleAbort))
        .then(resolve, (error: unknown) =>
          reject(
            error instanceof TimeoutError
              ? new SyncStoreError('unreachable', { cause: error })
              : error,
          ),
        );
    });
  }

  return {
    getAccountToken: () => runOperation(() => store.getAccountToken()),
    openAccount: (accountToken) => runOperation(() => store.openAccount(accountToken)),
    listFiles: () => runOperation(() => store.listFiles()),
    requestDownloads: (paths) => runOperation(() => store.requestDownloads(paths)),
    readText: (path) => runOperation(() => store.readText(path)),
    readBytes: (path) => runOperation(() => store.readBytes(path)),
    writeText: (path, text) => runOperation(() => store.writeText(path, text)),
    writeBytes: (path, bytes) => runOperation(() => store.writeBytes(path, bytes)),
    deleteFile: (path) => runOperation(() => store.deleteFile(path)),
  };
}
