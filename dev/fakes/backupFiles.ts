import type { Manifest } from '@/domain/backup/schema';
import { RECORD_SCHEMA_VERSION } from '@/domain/records/schema';
import { BACKUP_ID_SIZE_BYTES, encodeHeader } from '@/services/backup/backupFormat';
import { deriveKey } from '@/services/backup/backupKey';
import type { CreatedBackup } from '@/services/backup/backupService';
import { createEntryWriter } from '@/services/backup/entryWriter';
import { runWithStream } from '@/services/backup/runWithStream';
import type { Services } from '@/services/createServices';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';

export const SAMPLE_RECOVERY_CODE = 'SAMP1E00C0DE23456789ABCDEFGHJKED';

/** Confirms `recoveryCode` and makes a backup, as "Backup now" does. */
export async function createSampleBackup(
  { backup }: Services,
  recoveryCode = SAMPLE_RECOVERY_CODE,
): Promise<CreatedBackup> {
  await backup.confirmRecoveryCode(recoveryCode);
  return backup.createBackup({ appearance: 'system' });
}

export function buildManifest(overrides: Partial<Manifest> = {}): Manifest {
  return {
    recordSchemaVersion: RECORD_SCHEMA_VERSION,
    createdAt: '2027-01-01T09:00:00.000Z',
    summary: {
      companyName: 'Example Damp Ltd',
      documentCount: 0,
      photoCount: 0,
      equipmentCount: 0,
    },
    recordCount: 0,
    counters: [],
    settings: { appearance: 'system', trialStartedAt: null, lastBackupAt: null },
    ...overrides,
  };
}

/** Writes an authentic backup of `jsonEntries` under `SAMPLE_RECOVERY_CODE`, valid or not. */
export async function writeCraftedBackup(
  { cryptoProvider, fileStore }: DeviceAdapters,
  uri: string,
  jsonEntries: unknown[],
): Promise<void> {
  const { fingerprint, cipher } = await deriveKey(cryptoProvider, SAMPLE_RECOVERY_CODE);
  const header = encodeHeader(fingerprint, cryptoProvider.getRandomBytes(BACKUP_ID_SIZE_BYTES));
  await runWithStream(await fileStore.openWriter(uri), async (output) => {
    const entries = await createEntryWriter(output, header, cipher);
    for (const value of jsonEntries) await entries.writeJson(value);
  });
}
