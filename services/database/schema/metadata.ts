import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordKind } from '@/domain/records/schema';

export const settings = sqliteTable('settings', {
  name: text().primaryKey(),
  value: text({ mode: 'json' }),
});

/** The last number allocated from each sequence. A value never decreases. */
export const counters = sqliteTable('counters', {
  name: text().primaryKey(),
  value: integer().notNull(),
});

/** The records written or deleted since sync last processed them. */
export const changedRecords = sqliteTable(
  'changed_records',
  { kind: text().$type<RecordKind>().notNull(), id: text().notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

export const fileReferences = sqliteTable(
  'file_references',
  { kind: text().$type<RecordKind>().notNull(), id: text().notNull(), path: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.kind, table.id, table.path] }),
    index('file_references_path').on(table.path),
  ],
);

/** The files that no record may refer to, so that cleanup never has to scan the archive. */
export const unreferencedFiles = sqliteTable('unreferenced_files', {
  path: text().primaryKey(),
  /** A `reserved` file awaits its first reference. A `released` file has lost a reference. */
  state: text({ enum: ['reserved', 'released'] }).notNull(),
});
