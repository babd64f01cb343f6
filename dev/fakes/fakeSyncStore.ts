import type { SyncStoreFault } from '@/domain/sync/status';
import { SyncStoreError, type SyncStore } from '@/services/device/syncStore';

/** The server's files by path. Binary content has one character per byte. */
export type SyncSnapshot = Record<string, string>;

interface Transfer {
  /** `listing` tells this device that a file has appeared on the server or disappeared from it. */
  type: 'upload' | 'deletion' | 'listing' | 'download';
  path: string;
}

/** A delayed transfer is attempted again. Only an upload or a deletion can be dropped for good. */
type TransferOutcome = 'delivered' | 'delayed' | 'dropped';

export interface FakeSyncStore extends SyncStore {
  snapshot: SyncSnapshot;
  /** Null when signed out. */
  accountToken: string | null;
  /** As in iCloud, writes still succeed: the fault appears in the listing while any is pending. */
  fault: Extract<SyncStoreFault, 'unreachable' | 'full'> | null;
  /** The path of every write, in order. */
  writtenPaths: string[];
  getTransferOutcome(transfer: Transfer): TransferOutcome;
  notifyListeners(): void;
}

/** One device's view of iCloud. The stores of several devices share one `snapshot`. */
export function createFakeSyncStore(snapshot: SyncSnapshot = {}): FakeSyncStore {
  /** A null content is a file that has not been downloaded. */
  const localFiles = new Map<string, string | null>();
  /** A null content is a deletion. */
  const pendingWrites = new Map<string, string | null>();
  const requestedPaths = new Set<string>();
  const listeners = new Set<() => void>();

  function attemptTransfer(type: Transfer['type'], path: string): TransferOutcome {
    const isBlocked =
      store.fault === 'unreachable' || (store.fault === 'full' && type === 'upload');
    return isBlocked ? 'delayed' : store.getTransferOutcome({ type, path });
  }

  function sendWrite(path: string, content: string | null): void {
    const outcome = attemptTransfer(content === null ? 'deletion' : 'upload', path);
    if (outcome === 'delayed') pendingWrites.set(path, content);
    else pendingWrites.delete(path);
    if (outcome !== 'delivered') return;
    if (content === null) delete snapshot[path];
    else snapshot[path] = content;
  }

  function receiveListing(): void {
    for (const path of new Set([...localFiles.keys(), ...Object.keys(snapshot)])) {
      const isStale = !pendingWrites.has(path) && localFiles.has(path) !== path in snapshot;
      if (!isStale || attemptTransfer('listing', path) !== 'delivered') continue;
      if (path in snapshot) localFiles.set(path, null);
      else localFiles.delete(path);
    }
  }

  const store: FakeSyncStore = {
    snapshot,
    accountToken: 'account-1',
    fault: null,
    writtenPaths: [],
    getTransferOutcome: () => 'delivered',
    notifyListeners: () => listeners.forEach((listener) => listener()),
    subscribe: (listener) => listeners.add(listener),
    async getAccountToken() {
      if (store.accountToken === null) throw new SyncStoreError('signedOut');
      return store.accountToken;
    },
    async openAccount(accountToken) {
      if (accountToken !== (await store.getAccountToken())) {
        throw new SyncStoreError('accountChanged');
      }
    },
    async listFiles() {
      for (const [path, content] of [...pendingWrites]) sendWrite(path, content);
      receiveListing();
      const paths = [...localFiles.keys()];
      const pendingUploadPaths = paths.filter((path) => pendingWrites.has(path));
      return {
        paths,
        pendingUploadPaths,
        uploadFault: pendingUploadPaths.length > 0 ? store.fault : null,
      };
    },
    requestDownloads: async (paths) => paths.forEach((path) => requestedPaths.add(path)),
    async readText(path) {
      const isDownloadable =
        localFiles.get(path) === null && requestedPaths.has(path) && path in snapshot;
      if (isDownloadable && attemptTransfer('download', path) === 'delivered') {
        localFiles.set(path, snapshot[path]);
      }
      return localFiles.get(path) ?? null;
    },
    async readBytes(path) {
      const text = await store.readText(path);
      return text === null ? null : Uint8Array.from(text, (character) => character.charCodeAt(0));
    },
    async writeText(path, text) {
      store.writtenPaths.push(path);
      localFiles.set(path, text);
      sendWrite(path, text);
    },
    writeBytes: (path, bytes) =>
      store.writeText(path, Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    async deleteFile(path) {
      localFiles.delete(path);
      sendWrite(path, null);
    },
  };
  return store;
}
