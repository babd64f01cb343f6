import { isEqual } from 'es-toolkit';
import { getDocument } from '@/domain/sync/recordContent';
import type { RecordVersion } from '@/domain/sync/schema';
import type { Transaction } from '@/services/database/database';
import { deleteRecord, writeRecord } from '@/services/database/recordRepository';
import { deleteCachedReports } from '@/services/report/reportCache';
import { skipSequenceNumber } from './claimBlocks';
import { insertConflict } from './conflictRepository';
import type { SyncRun } from './syncRun';
import { writeVersionMetadata } from './versionRepository';

class OpenDocumentError extends Error {}

/** Runs `write` in a transaction. Rolls back and returns false if it would change the open document. */
export async function runUnlessDocumentOpen(
  run: SyncRun,
  write: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  try {
    await run.database.runTransaction(write);
    return true;
  } catch (error) {
    if (error instanceof OpenDocumentError) return false;
    throw error;
  }
}

/**
 * Replaces `previous` with `version`. Every write of a record by sync goes through here. An editor
 * that opens after the check loads its document after this transaction, so it sees `version`.
 */
export async function storeVersion(
  run: SyncRun,
  transaction: Transaction,
  version: RecordVersion,
  previous: RecordVersion | null,
): Promise<void> {
  if (version.versionId === previous?.versionId) return;
  const { kind, id, record } = version;
  const previousRecord = previous?.record ?? null;

  if (!isEqual(record, previousRecord)) {
    if (id === run.getOpenDocumentId()) {
      throw new OpenDocumentError(`Document ${id} is open in the editor.`);
    }
    await (record ? writeRecord(transaction, record) : deleteRecord(transaction, { kind, id }));
    if (kind === 'document' && record === null) await deleteCachedReports(run.device.fileStore, id);
  }
  await writeVersionMetadata(transaction, version);

  const document = getDocument(record);
  if (document === null) return;
  await skipSequenceNumber(transaction, document.type, document.sequenceNumber);
  const previousReference = getDocument(previousRecord)?.reference ?? document.reference;
  if (previousReference !== document.reference) {
    await insertConflict(transaction, version, { type: 'renumbered', previousReference });
  }
}
