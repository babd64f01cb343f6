import { AbortError, isEqual } from 'es-toolkit';
import { DEFAULT_PHRASES } from '@/domain/phrases/defaultPhrases';
import type { Phrase } from '@/domain/phrases/schema';
import type { RecordKey } from '@/domain/records/schema';
import type { RecordVersion } from '@/domain/sync/schema';
import { incrementVector } from '@/domain/sync/versionVector';
import type { Orm, Transaction } from '@/services/database/database';
import {
  clearRecordChange,
  listChangedRecords,
  readRecord,
} from '@/services/database/recordRepository';
import { documents } from '@/services/database/schema/documents';
import { readSyncState } from './stateRepository';
import type { SyncRun } from './syncRun';
import { isRecordChanged, readVersionMetadata, writeVersionMetadata } from './versionRepository';

/** Returns the default that setup wrote at `key` on this device, as it does on every device. */
async function findSetupDefault(orm: Orm, { kind, id }: RecordKey): Promise<Phrase | null> {
  const phrase = DEFAULT_PHRASES.find((value) => kind === 'phrase' && value.id === id);
  return phrase && !(await readSyncState(orm)).isRestored ? phrase : null;
}

/**
 * Returns this device's version of a record, and first creates one if the record has changed.
 * Returns null for a missing record that no other device got from this one: it needs no tombstone.
 */
export async function loadLocalVersion(
  run: SyncRun,
  transaction: Transaction,
  { kind, id }: RecordKey,
): Promise<RecordVersion | null> {
  const { orm } = transaction;
  const key = { kind, id };
  const record = await readRecord(orm, key);
  const metadata = await readVersionMetadata(orm, key);
  if (metadata && !(await isRecordChanged(orm, key))) return { ...metadata, record };

  const setupDefault = metadata ? null : await findSetupDefault(orm, key);
  if (metadata === null && record === null && setupDefault === null) {
    await clearRecordChange(transaction, key);
    return null;
  }

  // An empty vector yields to any edit or deletion of the same default on another device.
  const isDefault = isEqual(record?.value, setupDefault);
  const vector = isDefault ? {} : incrementVector(metadata?.vector ?? {}, run.replicaId);
  const versionId = run.createId();
  const edit = { id: versionId, vector, documentCount: await orm.$count(documents) };
  const version = { ...key, versionId, vector, edit, record };
  await writeVersionMetadata(transaction, version);
  return version;
}

/** Creates a version for each changed record, in transactions short enough not to delay the editor. */
export async function createLocalVersions(run: SyncRun): Promise<void> {
  for (const key of await run.database.runQuery(listChangedRecords)) {
    if (run.signal.aborted) throw new AbortError();
    await run.database.runTransaction((transaction) => loadLocalVersion(run, transaction, key));
  }
}
