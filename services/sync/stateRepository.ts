import type { Orm, Transaction } from '@/services/database/database';
import { syncState } from '@/services/database/schema/sync';

type SyncState = typeof syncState.$inferSelect;

const INITIAL_STATE: SyncState = {
  id: 1,
  deviceId: null,
  accountToken: null,
  lastSyncedAt: null,
  isRestored: false,
};

export async function readSyncState(orm: Orm): Promise<SyncState> {
  const [state = INITIAL_STATE] = await orm.select().from(syncState);
  return state;
}

export async function writeSyncState(
  { orm, changedTopics }: Transaction,
  changes: Partial<SyncState>,
): Promise<void> {
  await orm
    .insert(syncState)
    .values({ ...INITIAL_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
  changedTopics.add('sync');
}
