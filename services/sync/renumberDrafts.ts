import { formatReference } from '@/domain/document/reference';
import type { Document } from '@/domain/document/schema';
import { getDocument } from '@/domain/sync/recordContent';
import type { RecordVersion } from '@/domain/sync/schema';
import { incrementVector } from '@/domain/sync/versionVector';
import {
  allocateSequenceNumber,
  getRevisionCounterName,
  readCounter,
} from '@/services/database/counterRepository';
import type { Transaction } from '@/services/database/database';
import { loadLocalVersion } from './localVersions';
import { listCollidingDraftIds, readHighestRevision } from './referenceRepository';
import { runUnlessDocumentOpen, storeVersion } from './storeVersion';
import type { SyncRun } from './syncRun';

/** Returns the numbers of an unused reference for `draft`. */
export async function allocateNumbers(
  transaction: Transaction,
  draft: Document,
): Promise<Pick<Document, 'sequenceNumber' | 'revision'>> {
  if (draft.revision === 0) {
    return { sequenceNumber: await allocateSequenceNumber(transaction, draft.type), revision: 0 };
  }
  const lastRevision = Math.max(
    await readCounter(transaction.orm, getRevisionCounterName(draft.originalId)),
    await readHighestRevision(transaction.orm, draft),
  );
  return { sequenceNumber: draft.sequenceNumber, revision: lastRevision + 1 };
}

/**
 * Gives a draft an unused reference, and returns any other version as it is. `edit` is unchanged,
 * so that renumbering never conflicts with an edit on another device.
 */
export async function renumberIfDraft(
  run: SyncRun,
  transaction: Transaction,
  version: RecordVersion,
): Promise<RecordVersion> {
  const draft = getDocument(version.record);
  if (draft?.status !== 'draft') return version;
  const value = {
    ...draft,
    ...(await allocateNumbers(transaction, draft)),
    saveToken: run.createId(),
  };
  return {
    ...version,
    versionId: run.createId(),
    vector: incrementVector(version.vector, run.replicaId),
    record: { kind: 'document', value: { ...value, reference: formatReference(value) } },
  };
}

/** Skips the open draft, which the run that follows its closing renumbers. */
export async function renumberCollidingDrafts(run: SyncRun): Promise<void> {
  for (const id of await run.database.runQuery(listCollidingDraftIds)) {
    await runUnlessDocumentOpen(run, async (transaction) => {
      const version = await loadLocalVersion(run, transaction, { kind: 'document', id });
      if (version) {
        await storeVersion(
          run,
          transaction,
          await renumberIfDraft(run, transaction, version),
          version,
        );
      }
    });
  }
}
