import { desc, eq } from 'drizzle-orm';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import type { RecordKey } from '@/domain/records/schema';
import type { Conflict, ConflictDetail } from '@/domain/sync/conflicts';
import type { Orm, Transaction } from '@/services/database/database';
import { replaceFileReferences } from '@/services/database/fileRepository';
import { syncConflicts } from '@/services/database/schema/sync';

/** The key whose file references keep the images of a replaced record until the user has chosen. */
function getFileOwnerKey({ kind, conflictId }: Conflict): RecordKey {
  return { kind, id: `conflict-${conflictId}` };
}

/** Returns the newest conflict first. */
export function listConflicts(orm: Orm): Promise<Conflict[]> {
  return orm.select().from(syncConflicts).orderBy(desc(syncConflicts.conflictId));
}

export async function insertConflict(
  { orm, changedTopics }: Transaction,
  { kind, id }: RecordKey,
  detail: ConflictDetail,
): Promise<void> {
  const [conflict] = await orm.insert(syncConflicts).values({ kind, id, detail }).returning();
  if (detail.type === 'replaced') {
    await replaceFileReferences(
      orm,
      getFileOwnerKey(conflict),
      listRecordFilePaths(detail.replacedRecord),
    );
  }
  changedTopics.add('sync');
}

export async function deleteConflict(
  { orm, changedTopics }: Transaction,
  conflict: Conflict,
): Promise<void> {
  await orm.delete(syncConflicts).where(eq(syncConflicts.conflictId, conflict.conflictId));
  await replaceFileReferences(orm, getFileOwnerKey(conflict), []);
  changedTopics.add('sync');
}
