import { noop } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/services/device/sqlConnection';

export async function openExpoSqlConnection(databaseName = 'tidemark.db'): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async queryRows(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalising rejects only when the statement failed, and would hide that error.
        await statement.finalizeAsync().catch(noop);
      }
    },
  };
}
