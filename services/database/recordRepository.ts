import { and, eq, sql } from 'drizzle-orm';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import type { RecordKey, RecordKind, RecordValue, StoredRecord } from '@/domain/records/schema';
import { getRevisionCounterName, raiseCounter } from './counterRepository';
import type { Orm, Transaction } from './database';
import { readDocument, upsertDocumentRows } from './documentRepository';
import { replaceFileReferences } from './fileRepository';
import { companies, engineers, equipment, phrases, priceItems, templates } from './schema/catalog';
import { documents } from './schema/documents';
import { changedRecords } from './schema/metadata';

/** The kinds of record that are one row each. */
export type CatalogKind = Exclude<RecordKind, 'document'>;

const CATALOG_TABLES = {
  company: companies,
  engineer: engineers,
  equipment,
  template: templates,
  phrase: phrases,
  priceItem: priceItems,
} satisfies { [Kind in CatalogKind]: { $inferSelect: RecordValue<Kind> } };

const RECORD_TABLES = { ...CATALOG_TABLES, document: documents };

/** Returns every value of `kind`, in insertion order. */
export async function listCatalogValues<Kind extends CatalogKind>(
  orm: Orm,
  kind: Kind,
): Promise<RecordValue<Kind>[]> {
  const table = CATALOG_TABLES[kind as CatalogKind];
  return (await orm
    .select()
    .from(table)
    .orderBy(sql`rowid`)) as RecordValue<Kind>[];
}

export async function listRecordIds(orm: Orm, kind: RecordKind): Promise<string[]> {
  const table = RECORD_TABLES[kind];
  const rows = await orm
    .select({ id: table.id })
    .from(table)
    .orderBy(sql`rowid`);
  return rows.map(({ id }) => id);
}

export async function readRecord(orm: Orm, { kind, id }: RecordKey): Promise<StoredRecord | null> {
  if (kind === 'document') {
    const value = await readDocument(orm, id);
    return value && { kind, value };
  }
  const table = CATALOG_TABLES[kind];
  const [value] = await orm.select().from(table).where(eq(table.id, id));
  return value ? ({ kind, value } as StoredRecord) : null;
}

async function trackChange(
  transaction: Transaction,
  key: RecordKey,
  filePaths: string[],
): Promise<void> {
  await replaceFileReferences(transaction.orm, key, filePaths);
  await transaction.orm.insert(changedRecords).values(key).onConflictDoNothing();
  transaction.changedTopics.add(key.kind);
}

/** Upserts `record`, updates its file references and lists it in `changedRecords`. */
export async function writeRecord(transaction: Transaction, record: StoredRecord): Promise<void> {
  const { kind, value } = record;
  if (kind === 'document') {
    await upsertDocumentRows(transaction.orm, value);
    if (value.revision > 0) {
      await raiseCounter(transaction, getRevisionCounterName(value.originalId), value.revision);
    }
  } else {
    const table = CATALOG_TABLES[kind];
    await transaction.orm
      .insert(table)
      .values(value)
      .onConflictDoUpdate({ target: table.id, set: value });
  }
  await trackChange(transaction, { kind, id: value.id }, listRecordFilePaths(record));
}

/** Deletes the record with its child rows, releases its files and lists it in `changedRecords`. */
export async function deleteRecord(transaction: Transaction, key: RecordKey): Promise<void> {
  const table = RECORD_TABLES[key.kind];
  await transaction.orm.delete(table).where(eq(table.id, key.id));
  await trackChange(transaction, key, []);
}

export function listChangedRecords(orm: Orm): Promise<RecordKey[]> {
  return orm.select().from(changedRecords);
}

export async function clearRecordChange(
  { orm }: Transaction,
  { kind, id }: RecordKey,
): Promise<void> {
  await orm
    .delete(changedRecords)
    .where(and(eq(changedRecords.kind, kind), eq(changedRecords.id, id)));
}
