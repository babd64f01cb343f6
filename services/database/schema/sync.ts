import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordKind } from '@/domain/records/schema';
import type { ConflictDetail } from '@/domain/sync/conflicts';
import type { Edit } from '@/domain/sync/schema';
import type { VersionVector } from '@/domain/sync/versionVector';

/** Has at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  /** The secure store holds it too. In a database cloned to another phone the two differ. */
  deviceId: text(),
  /** The account that the user agreed to sync with. Null adopts the signed-in account. */
  accountToken: text(),
  lastSyncedAt: text(),
  /** The records came from a backup, not from company setup. */
  isRestored: integer({ mode: 'boolean' }).notNull(),
});

/** The version that this device holds of each record. A row without a record is a tombstone. */
export const syncVersions = sqliteTable(
  'sync_versions',
  {
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    versionId: text().notNull(),
    vector: text({ mode: 'json' }).$type<VersionVector>().notNull(),
    edit: text({ mode: 'json' }).$type<Edit>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** The files that a version on this device has named: the only ones it may delete from the store. */
export const syncFiles = sqliteTable('sync_files', { path: text().primaryKey() });

export const syncConflicts = sqliteTable('sync_conflicts', {
  conflictId: integer().primaryKey({ autoIncrement: true }),
  kind: text().$type<RecordKind>().notNull(),
  id: text().notNull(),
  detail: text({ mode: 'json' }).$type<ConflictDetail>().notNull(),
});
