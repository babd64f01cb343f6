import type { SqlConnection, SqlValue } from '@/services/device/sqlConnection';
import Database from 'libsql';

export interface NodeSqlConnection extends SqlConnection {
  /** Discards an open transaction, as the end of the process would. */
  close(): void;
}

export function openNodeSqlConnection(databasePath: string): NodeSqlConnection {
  const database = new Database(databasePath);
  // expo-sqlite starts with foreign keys off, so the app must turn them on itself.
  database.exec('PRAGMA foreign_keys = OFF');

  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async queryRows(sql, parameters) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    close() {
      if (!database.open) return;
      // libsql holds its locks until every statement is garbage-collected.
      if (database.inTransaction) database.exec('ROLLBACK');
      database.close();
    },
  };
}
