import type { StoredRecord } from '@/domain/records/schema';
import {
  copyRecord,
  isSingletonRecord,
  type ConflictDetail,
  type CopyableRecord,
} from '@/domain/sync/conflicts';
import { mergeVersions } from '@/domain/sync/mergeVersions';
import { getDocument, getIssueId } from '@/domain/sync/recordContent';
import type { Edit, RecordVersion } from '@/domain/sync/schema';
import type { Transaction } from '@/services/database/database';
import { insertConflict } from './conflictRepository';
import { loadLocalVersion } from './localVersions';
import { findIssuedDuplicateId } from './referenceRepository';
import { renumberIfDraft } from './renumberDrafts';
import { storeVersion } from './storeVersion';
import type { SyncRun } from './syncRun';

const COPY_ID_LENGTH = 32;

/** Stores `record` as a copy. Every device derives the same id and vector, so there is one copy. */
async function storeCopy(
  run: SyncRun,
  transaction: Transaction,
  record: CopyableRecord,
  edit: Edit,
): Promise<string> {
  const hash = await run.device.cryptoProvider.hashText(
    `${record.value.id} ${getIssueId(record) || edit.id}`,
  );
  const id = hash.slice(0, COPY_ID_LENGTH);
  const vector = { [edit.id]: 1 };
  const copy = {
    kind: record.kind,
    id,
    versionId: run.createId(),
    vector,
    edit: { ...edit, vector },
    record: copyRecord(record, id),
  };

  const localCopy = await loadLocalVersion(run, transaction, copy);
  if (localCopy) await mergeIntoLocal(run, transaction, localCopy, copy);
  else await storeVersion(run, transaction, await renumberIfDraft(run, transaction, copy), null);
  return id;
}

/** Preserves the content of `loser`. Returns what to tell the user, if anything. */
async function preserveContent(
  run: SyncRun,
  transaction: Transaction,
  { record, edit }: RecordVersion,
  winningRecord: StoredRecord | null,
): Promise<ConflictDetail | null> {
  if (record === null) return { type: 'deletionReverted' };
  if (isSingletonRecord(record)) return { type: 'replaced', replacedRecord: record };

  const document = getDocument(record);
  const isSameIssue = getIssueId(record) !== '' && getIssueId(record) === getIssueId(winningRecord);
  if (isSameIssue) {
    return document?.status === 'void'
      ? { type: 'voidedTwice', otherReason: document.voidReason }
      : null;
  }

  return { type: 'copied', copyId: await storeCopy(run, transaction, record, edit) };
}

async function mergeIntoLocal(
  run: SyncRun,
  transaction: Transaction,
  local: RecordVersion,
  incoming: RecordVersion,
): Promise<void> {
  const { merged, loser } = mergeVersions(local, incoming, run.createId());
  await storeVersion(run, transaction, merged, local);
  const detail = loser && (await preserveContent(run, transaction, loser, merged.record));
  if (detail) await insertConflict(transaction, merged, detail);
}

/** Merges `incoming` into the database. The files that the result names must be on this device. */
export async function applyVersion(
  run: SyncRun,
  transaction: Transaction,
  local: RecordVersion | null,
  incoming: RecordVersion,
): Promise<void> {
  if (local) await mergeIntoLocal(run, transaction, local, incoming);
  else await storeVersion(run, transaction, incoming, null);

  const document = getDocument(incoming.record);
  const isNewlyIssued = document?.issuedPdf && getIssueId(local?.record ?? null) === '';
  const otherId = isNewlyIssued && (await findIssuedDuplicateId(transaction.orm, document));
  if (otherId) await insertConflict(transaction, incoming, { type: 'duplicateReference', otherId });
}
