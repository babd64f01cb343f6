import type { SqlConnection } from '@/services/device/sqlConnection';
import { AppError } from '@/services/errors';
import migrationScripts from './migrations/scripts.json';
import { runAtomically } from './runAtomically';

/** Applies each script after the database's `user_version`, in a transaction of its own. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [[userVersion]] = await connection.queryRows('PRAGMA user_version', []);
  const appliedCount = Number(userVersion);
  if (appliedCount > migrationScripts.length) {
    throw new AppError(
      `Database user_version ${appliedCount} exceeds the supported version ${migrationScripts.length}.`,
      'Your records were saved by a newer version of Tidemark. Update the app to open them.',
    );
  }
  for (let index = appliedCount; index < migrationScripts.length; index += 1) {
    await runAtomically(connection, () =>
      connection.executeScript(`${migrationScripts[index]}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
