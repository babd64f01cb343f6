import type { SyncStoreFault } from '@/domain/sync/status';

export class SyncStoreError extends Error {
  readonly fault: SyncStoreFault;

  constructor(fault: SyncStoreFault, options?: ErrorOptions) {
    super(`The sync store failed with the fault "${fault}".`, options);
    this.fault = fault;
  }
}

export interface SyncListing {
  /** Every known file, whether or not it has been downloaded or uploaded. */
  paths: string[];
  /** The files written on this device that have not been uploaded yet. */
  pendingUploadPaths: string[];
  /** The cause of a failed upload, which the store retries by itself. */
  uploadFault: SyncStoreFault | null;
}

/**
 * A flat directory that the user's devices share. A write returns before its upload, and files reach
 * other devices late and in any order. A method rejects with `SyncStoreError` on a known fault.
 */
export interface SyncStore {
  /** Returns an opaque value that identifies the signed-in account on this device. */
  getAccountToken(): Promise<string>;
  /** Must precede any file access. Rejects unless `accountToken` is that of the signed-in account. */
  openAccount(accountToken: string): Promise<void>;
  listFiles(): Promise<SyncListing>;
  /** Starts downloading `paths`, without waiting for them. */
  requestDownloads(paths: string[]): Promise<void>;
  /** Returns null when the file has not been downloaded or does not exist. */
  readText(path: string): Promise<string | null>;
  /** Returns null when the file has not been downloaded or does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when no file exists at `path`. */
  deleteFile(path: string): Promise<void>;
  /** Calls `listener` when a file appears, disappears, or finishes its upload or download. */
  subscribe(listener: () => void): void;
}
