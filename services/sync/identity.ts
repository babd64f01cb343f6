import { readSyncState, writeSyncState } from './stateRepository';
import type { SyncRun } from './syncRun';

const DEVICE_ID_KEY = 'syncDeviceId';

/** Opens the account that was signed in when sync was turned on, and rejects for any other. */
export async function openAccount({ database, store }: SyncRun): Promise<void> {
  const state = await database.runQuery(readSyncState);
  const accountToken = state.accountToken ?? (await store.getAccountToken());
  if (state.accountToken === null) {
    await database.runTransaction((transaction) => writeSyncState(transaction, { accountToken }));
  }
  await store.openAccount(accountToken);
}

/**
 * Returns the id under which this device claims numbering blocks. A phone-to-phone transfer copies
 * the database but not the secure store, so the new phone gets an id of its own.
 */
export async function loadDeviceId({ database, device, createId }: SyncRun): Promise<string> {
  const state = await database.runQuery(readSyncState);
  const secureDeviceId = await device.secureStore.getItem(DEVICE_ID_KEY);
  if (state.deviceId !== null && state.deviceId === secureDeviceId) return state.deviceId;

  const deviceId = createId();
  await device.secureStore.setItem(DEVICE_ID_KEY, deviceId);
  await database.runTransaction((transaction) => writeSyncState(transaction, { deviceId }));
  return deviceId;
}
