import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { RecordKind } from '@/domain/records/schema';
import type { SqlConnection } from '@/services/device/sqlConnection';
import { createTaskQueue } from '@/services/taskQueue';
import { applyMigrations } from './applyMigrations';
import { runAtomically } from './runAtomically';

export interface Orm extends SqliteRemoteDatabase {
  /** For statements with too many values for the query builder. */
  connection: SqlConnection;
}

export type ChangeTopic = RecordKind | 'autosave' | 'counter' | 'settings' | 'sync';

export interface Transaction {
  orm: Orm;
  /** Repositories add what they write. Subscribers receive the topics after the commit. */
  changedTopics: Set<ChangeTopic>;
}

/** Runs one callback at a time, so a callback that awaits another `Database` call deadlocks. */
export interface Database {
  runQuery<Result>(read: (orm: Orm) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Empties the write-ahead log, which holds the earlier content of deleted rows. */
  truncateLog(): Promise<void>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (topics: ChangeTopic[]) => void): () => void;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;',
  );
  // Foreign keys stay off until here, so that a migration that rebuilds a table cascades nothing.
  await applyMigrations(connection);
  await connection.executeScript('PRAGMA foreign_keys = ON;');

  const queryBuilder = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.queryRows(sql, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // The proxy driver reads `casing` only from its third argument. The second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  const orm: Orm = Object.assign(queryBuilder, { connection });
  const enqueueTask = createTaskQueue();
  const listeners = new Set<(topics: ChangeTopic[]) => void>();

  return {
    runQuery: (read) => enqueueTask(() => read(orm)),
    async runTransaction(write) {
      const changedTopics = new Set<ChangeTopic>();
      const result = await enqueueTask(() =>
        runAtomically(connection, () => write({ orm, changedTopics })),
      );
      if (changedTopics.size > 0) listeners.forEach((listener) => listener([...changedTopics]));
      return result;
    },
    truncateLog: () =>
      enqueueTask(() => connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE);')),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
