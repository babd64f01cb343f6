import { omit } from 'es-toolkit';
import { DEFAULT_SETTINGS, type PendingScan, type Settings } from '@/domain/settings/schema';
import type { Orm, Transaction } from './database';
import { settings } from './schema/metadata';

export async function readSettings(orm: Orm): Promise<Settings> {
  const rows = await orm.select().from(settings);
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, value])),
  };
}

export async function writeSettings(
  { orm, changedTopics }: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await orm
      .insert(settings)
      .values({ name, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } });
  }
  changedTopics.add('settings');
}

/** Replaces the pending scan of `documentId`, or with a null `scan` deletes it. */
export async function writePendingScan(
  transaction: Transaction,
  documentId: string,
  scan: PendingScan | null,
): Promise<void> {
  const { pendingScans } = await readSettings(transaction.orm);
  await writeSettings(transaction, {
    pendingScans: scan ? { ...pendingScans, [documentId]: scan } : omit(pendingScans, [documentId]),
  });
}
