import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import type { RecordKey } from '@/domain/records/schema';
import type { RecordVersion, VersionKey, VersionMetadata } from '@/domain/sync/schema';
import type { Orm, Transaction } from '@/services/database/database';
import { clearRecordChange } from '@/services/database/recordRepository';
import { changedRecords, fileReferences } from '@/services/database/schema/metadata';
import { syncFiles, syncVersions } from '@/services/database/schema/sync';

export async function isRecordChanged(orm: Orm, { kind, id }: RecordKey): Promise<boolean> {
  const rows = await orm
    .select()
    .from(changedRecords)
    .where(and(eq(changedRecords.kind, kind), eq(changedRecords.id, id)));
  return rows.length > 0;
}

export async function readVersionMetadata(
  orm: Orm,
  { kind, id }: RecordKey,
): Promise<VersionMetadata | null> {
  const [metadata] = await orm
    .select()
    .from(syncVersions)
    .where(and(eq(syncVersions.kind, kind), eq(syncVersions.id, id)));
  return metadata ?? null;
}

/** Marks the stored record as being `version`. */
export async function writeVersionMetadata(
  transaction: Transaction,
  version: RecordVersion,
): Promise<void> {
  const { orm } = transaction;
  const { record, ...metadata } = version;
  await orm
    .insert(syncVersions)
    .values(metadata)
    .onConflictDoUpdate({ target: [syncVersions.kind, syncVersions.id], set: metadata });
  await clearRecordChange(transaction, metadata);

  const fileRows = record ? listRecordFilePaths(record).map((path) => ({ path })) : [];
  if (fileRows.length > 0) await orm.insert(syncFiles).values(fileRows).onConflictDoNothing();
}

export function listVersionKeys(orm: Orm): Promise<VersionKey[]> {
  const { kind, id, versionId } = syncVersions;
  return orm.select({ kind, id, versionId }).from(syncVersions);
}

export function listFileReferences(orm: Orm): Promise<(RecordKey & { path: string })[]> {
  return orm.select().from(fileReferences);
}

/** Returns the paths among `paths` that no record on this device names. */
export async function listUnreferencedPaths(orm: Orm, paths: string[]): Promise<string[]> {
  const rows = await orm.select().from(fileReferences).where(inArray(fileReferences.path, paths));
  return difference(
    paths,
    rows.map(({ path }) => path),
  );
}

/** Returns the files that an earlier version named and that no record names now. */
export async function listObsoleteFilePaths(orm: Orm): Promise<string[]> {
  const referencedPaths = orm.select({ path: fileReferences.path }).from(fileReferences);
  const rows = await orm
    .select()
    .from(syncFiles)
    .where(notInArray(syncFiles.path, referencedPaths));
  return rows.map(({ path }) => path);
}

export async function deleteSyncFileRow({ orm }: Transaction, path: string): Promise<void> {
  await orm.delete(syncFiles).where(eq(syncFiles.path, path));
}

export async function deleteAllVersions({ orm }: Transaction): Promise<void> {
  await orm.delete(syncVersions);
  await orm.delete(syncFiles);
}
