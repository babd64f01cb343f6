import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/schema';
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
