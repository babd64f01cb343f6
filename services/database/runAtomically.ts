import { attemptAsync } from 'es-toolkit';
import type { SqlConnection } from '@/services/device/sqlConnection';

/** Runs `operation` in one transaction on `connection`, which must be otherwise idle. */
export async function runAtomically<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, which must not hide `error`.
    await attemptAsync(() => connection.executeScript('ROLLBACK'));
    throw error;
  }
}
