import { difference, union } from 'es-toolkit';
import { requireOptionalNativeModule } from 'expo';
import type { SyncStoreFault } from '@/domain/sync/status';
import { SyncStoreError, type SyncListing, type SyncStore } from '@/services/device/syncStore';

interface NativeListing {
  /** From the directory, which has this device's writes before `NSMetadataQuery` reports them. */
  localPaths: string[];
  /** From `NSMetadataQuery`, which has the files of other devices. */
  queryPaths: string[];
  /** The members of `queryPaths` that iCloud does not report as uploaded. */
  notUploadedPaths: string[];
  uploadErrorCodes: number[];
}

/** The functions of modules/icloud-store. */
interface ICloudStoreModule extends Omit<SyncStore, 'listFiles' | 'subscribe'> {
  listFiles(): Promise<NativeListing>;
  addListener(eventName: 'onChange', listener: () => void): unknown;
}

/** `NSUbiquitousFileNotUploadedDueToQuotaError`. */
const QUOTA_ERROR_CODE = 4354;

const FAULTS_BY_ERROR_CODE: Record<string, SyncStoreFault | undefined> = {
  ERR_SIGNED_OUT: 'signedOut',
  ERR_ACCOUNT_CHANGED: 'accountChanged',
};

function throwStoreError(error: { code: string }): never {
  const fault = FAULTS_BY_ERROR_CODE[error.code];
  throw fault ? new SyncStoreError(fault, { cause: error }) : error;
}

function getUploadFault(errorCodes: number[]): SyncStoreFault | null {
  if (errorCodes.length === 0) return null;
  return errorCodes.includes(QUOTA_ERROR_CODE) ? 'full' : 'unreachable';
}

function convertListing(listing: NativeListing): SyncListing {
  const uploadedPaths = difference(listing.queryPaths, listing.notUploadedPaths);
  return {
    paths: union(listing.localPaths, listing.queryPaths),
    pendingUploadPaths: difference(listing.localPaths, uploadedPaths),
    uploadFault: getUploadFault(listing.uploadErrorCodes),
  };
}

/** Returns null on Android, where the module does not exist. */
export function createExpoSyncStore(): SyncStore | null {
  const nativeModule = requireOptionalNativeModule<ICloudStoreModule>('ICloudStore');
  if (nativeModule === null) return null;

  return {
    getAccountToken: () => nativeModule.getAccountToken().catch(throwStoreError),
    openAccount: (accountToken) => nativeModule.openAccount(accountToken).catch(throwStoreError),
    listFiles: () => nativeModule.listFiles().then(convertListing, throwStoreError),
    requestDownloads: (paths) => nativeModule.requestDownloads(paths).catch(throwStoreError),
    readText: (path) => nativeModule.readText(path).catch(throwStoreError),
    readBytes: (path) => nativeModule.readBytes(path).catch(throwStoreError),
    writeText: (path, text) => nativeModule.writeText(path, text).catch(throwStoreError),
    writeBytes: (path, bytes) => nativeModule.writeBytes(path, bytes).catch(throwStoreError),
    deleteFile: (path) => nativeModule.deleteFile(path).catch(throwStoreError),
    subscribe: (listener) => nativeModule.addListener('onChange', listener),
  };
}
