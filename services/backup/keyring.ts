import { createRecoveryCode, parseRecoveryCode, SECRET_LENGTH } from '@/domain/backup/recoveryCode';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import { AppError } from '@/services/errors';
import type { ServiceContext } from '@/services/serviceContext';
import { BackupRefusedError } from './backupErrors';
import { deriveKey, type BackupKey } from './backupKey';

const GENERATED_CODE_ENTRY_NAME = 'backup.generatedCode';

export interface RecoveryCodeStatus {
  recoveryCode: string;
  /** `replaced`: the user confirmed another code, which this secure store does not hold. */
  state: 'confirmed' | 'new' | 'replaced';
}

/** The recovery codes in the secure store. None is deleted, so an older backup stays readable. */
export interface Keyring {
  /** Returns the code for new backups, and generates it on first use. */
  getRecoveryCode(): Promise<RecoveryCodeStatus>;
  /** Records that the user has saved `recoveryCode`, which new backups then use. */
  confirmRecoveryCode(recoveryCode: string): Promise<void>;
  findConfirmedKey(): Promise<BackupKey | null>;
  /** Returns the key with `fingerprint`, from `enteredCode` or else from the secure store. */
  resolveKey(fingerprint: string, enteredCode?: string): Promise<BackupKey>;
  storeKey(key: BackupKey): Promise<void>;
}

function getEntryName(fingerprint: string): string {
  return `backup.code.${fingerprint}`;
}

export function createKeyring({
  device: { cryptoProvider, secureStore },
  database,
}: ServiceContext): Keyring {
  async function findKey(fingerprint: string): Promise<BackupKey | null> {
    const recoveryCode = await secureStore.getItem(getEntryName(fingerprint));
    return recoveryCode === null ? null : deriveKey(cryptoProvider, recoveryCode);
  }

  function storeKey({ fingerprint, recoveryCode }: BackupKey): Promise<void> {
    return secureStore.setItem(getEntryName(fingerprint), recoveryCode);
  }

  async function findConfirmedKey(): Promise<BackupKey | null> {
    const { confirmedKeyFingerprint } = await database.runQuery(readSettings);
    return confirmedKeyFingerprint === null ? null : findKey(confirmedKeyFingerprint);
  }

  async function getGeneratedCode(): Promise<string> {
    const storedCode = await secureStore.getItem(GENERATED_CODE_ENTRY_NAME);
    if (storedCode !== null) return storedCode;
    const recoveryCode = createRecoveryCode(cryptoProvider.getRandomBytes(SECRET_LENGTH));
    await secureStore.setItem(GENERATED_CODE_ENTRY_NAME, recoveryCode);
    return recoveryCode;
  }

  return {
    findConfirmedKey,
    storeKey,
    async getRecoveryCode() {
      const confirmedKey = await findConfirmedKey();
      if (confirmedKey) return { recoveryCode: confirmedKey.recoveryCode, state: 'confirmed' };
      const { confirmedKeyFingerprint } = await database.runQuery(readSettings);
      const state = confirmedKeyFingerprint === null ? 'new' : 'replaced';
      return { recoveryCode: await getGeneratedCode(), state };
    },
    async confirmRecoveryCode(recoveryCode) {
      const key = await deriveKey(cryptoProvider, recoveryCode);
      await storeKey(key);
      await database.runTransaction((transaction) =>
        writeSettings(transaction, { confirmedKeyFingerprint: key.fingerprint }),
      );
    },
    async resolveKey(fingerprint, enteredCode) {
      if (enteredCode === undefined) {
        const storedKey = await findKey(fingerprint);
        if (storedKey) return storedKey;
        throw new BackupRefusedError('recoveryCodeRequired', `Key ${fingerprint} is not stored.`);
      }
      const { code, error } = parseRecoveryCode(enteredCode);
      if (code === null) throw new AppError('enteredCode is not a valid recovery code.', error);
      const key = await deriveKey(cryptoProvider, code);
      if (key.fingerprint === fingerprint) return key;
      throw new BackupRefusedError(
        'wrongRecoveryCode',
        `enteredCode has fingerprint ${key.fingerprint}, not ${fingerprint}.`,
      );
    },
  };
}
