import { and, gt, lte } from 'drizzle-orm';
import type { DataSummary } from '@/domain/backup/schema';
import { RECORD_KINDS, type RecordKey } from '@/domain/records/schema';
import type { Orm } from '@/services/database/database';
import { listCatalogValues, listRecordIds } from '@/services/database/recordRepository';
import { equipment } from '@/services/database/schema/catalog';
import { photos } from '@/services/database/schema/documentChildren';
import { documents } from '@/services/database/schema/documents';

export async function listRecordKeys(orm: Orm): Promise<RecordKey[]> {
  const keys: RecordKey[] = [];
  for (const kind of RECORD_KINDS) {
    for (const id of await listRecordIds(orm, kind)) keys.push({ kind, id });
  }
  return keys;
}

/** Returns null until company setup is complete. */
export async function readDataSummary(orm: Orm): Promise<DataSummary | null> {
  const [company] = await listCatalogValues(orm, 'company');
  if (!company) return null;
  return {
    companyName: company.name,
    documentCount: await orm.$count(documents),
    photoCount: await orm.$count(photos),
    equipmentCount: await orm.$count(equipment),
  };
}

/** With a null `changedAfter`, counts every document. */
export async function countChangedDocuments(
  orm: Orm,
  changedAfter: string | null,
): Promise<number> {
  return orm.$count(documents, gt(documents.updatedAt, changedAfter ?? ''));
}

/** Stops at the first match, so the cost does not grow with the archive. */
export async function hasChangedDocument(
  orm: Orm,
  { changedAfter, maxCreatedAt }: { changedAfter: string | null; maxCreatedAt: string },
): Promise<boolean> {
  const rows = await orm
    .select({ id: documents.id })
    .from(documents)
    .where(and(gt(documents.updatedAt, changedAfter ?? ''), lte(documents.createdAt, maxCreatedAt)))
    .limit(1);
  return rows.length > 0;
}
