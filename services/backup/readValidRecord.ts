import { eq } from 'drizzle-orm';
import { storedRecordSchema, type RecordKey, type StoredRecord } from '@/domain/records/schema';
import type { Orm } from '@/services/database/database';
import { readRecord } from '@/services/database/recordRepository';
import { documents } from '@/services/database/schema/documents';
import { AppError } from '@/services/errors';

/** A record that a backup leaves out, because a restore would refuse the whole file for it. */
export interface InvalidRecord extends RecordKey {
  /** In the user's words. */
  name: string;
}

/** Returns null when the record does not match `storedRecordSchema`, or a JSON column is malformed. */
export async function readValidRecord(orm: Orm, key: RecordKey): Promise<StoredRecord | null> {
  try {
    return storedRecordSchema.safeParse(await readRecord(orm, key)).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Rejects for the company and the engineer, without which no backup can be restored. */
export async function describeInvalidRecord(orm: Orm, key: RecordKey): Promise<InvalidRecord> {
  if (key.kind === 'company' || key.kind === 'engineer') {
    throw new AppError(
      `Record ${key.kind} does not match storedRecordSchema.`,
      `Your ${key.kind} details hold a value that can’t be backed up. Check them in Settings and try again.`,
    );
  }
  if (key.kind !== 'document') return { ...key, name: 'An item in Settings' };
  const [{ name }] = await orm
    .select({ name: documents.reference })
    .from(documents)
    .where(eq(documents.id, key.id));
  return { ...key, name };
}
