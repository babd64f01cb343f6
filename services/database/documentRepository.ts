import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Document } from '@/domain/document/schema';
import { buildSearchText } from '@/domain/document/search';
import { listKeys } from '@/domain/primitives';
import { readChildRows, replaceChildRows } from './childRows';
import type { Orm } from './database';
import * as childTables from './schema/documentChildren';
import { documents } from './schema/documents';

const CHILD_TABLES = {
  rooms: childTables.rooms,
  readings: childTables.readings,
  defects: childTables.defects,
  fans: childTables.fans,
  airflowReadings: childTables.airflowReadings,
  treatments: childTables.treatments,
  costLines: childTables.costLines,
  photos: childTables.photos,
  signatures: childTables.signatures,
  equipment: childTables.documentEquipment,
};

type ChildLists = {
  [Name in keyof typeof CHILD_TABLES]: Omit<
    (typeof CHILD_TABLES)[Name]['$inferSelect'],
    'documentId' | 'position'
  >[];
};

async function readChildLists(orm: Orm, documentId: string): Promise<ChildLists> {
  const entries = [];
  for (const [name, table] of Object.entries(CHILD_TABLES)) {
    entries.push([name, await readChildRows(orm, table, documentId)]);
  }
  return Object.fromEntries(entries);
}

async function replaceChildLists(orm: Orm, documentId: string, lists: ChildLists): Promise<void> {
  for (const name of listKeys(CHILD_TABLES)) {
    await replaceChildRows(orm, CHILD_TABLES[name], documentId, lists[name]);
  }
}

export async function readDocument(orm: Orm, id: string): Promise<Document | null> {
  const [row] = await orm.select().from(documents).where(eq(documents.id, id));
  if (!row) return null;
  const { airflowReadings, fans, ...collections } = await readChildLists(orm, id);
  return {
    ...omit(row, ['searchText']),
    ...collections,
    fans: fans.map((fan) => ({
      ...fan,
      airflowReadings: airflowReadings
        .filter(({ fanId }) => fanId === fan.id)
        .map((reading) => omit(reading, ['fanId'])),
    })),
  };
}

export async function readDocumentState(
  orm: Orm,
  id: string,
): Promise<Pick<Document, 'status' | 'saveToken'> | null> {
  const [row] = await orm
    .select({ status: documents.status, saveToken: documents.saveToken })
    .from(documents)
    .where(eq(documents.id, id));
  return row ?? null;
}

/** Upserts the rows of `document`. Use `writeRecord`, which also tracks its files and the change. */
export async function upsertDocumentRows(orm: Orm, document: Document): Promise<void> {
  // Drizzle takes only the properties that are columns of `documents`.
  const row = { ...document, searchText: buildSearchText(document) };
  await orm.insert(documents).values(row).onConflictDoUpdate({ target: documents.id, set: row });
  const airflowReadings = document.fans.flatMap((fan) =>
    fan.airflowReadings.map((reading) => ({ ...reading, fanId: fan.id })),
  );
  await replaceChildLists(orm, document.id, { ...document, airflowReadings });
}
