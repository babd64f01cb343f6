import { and, eq, exists, inArray, notInArray } from 'drizzle-orm';
import { chunk, difference } from 'es-toolkit';
import type { RecordKey } from '@/domain/records/schema';
import type { Orm } from './database';
import { fileReferences, unreferencedFiles } from './schema/metadata';

type FileState = (typeof unreferencedFiles.$inferSelect)['state'];

const PATHS_PER_INSERT = 1_000;

/** Lists `paths` as candidates for deletion. A path that has a reference is never deleted. */
export async function setFileState(orm: Orm, paths: string[], state: FileState): Promise<void> {
  for (const batch of chunk(paths, PATHS_PER_INSERT)) {
    await orm
      .insert(unreferencedFiles)
      .values(batch.map((path) => ({ path, state })))
      .onConflictDoUpdate({ target: unreferencedFiles.path, set: { state } });
  }
}

export async function clearFileState(orm: Orm, paths: string[]): Promise<void> {
  await orm.delete(unreferencedFiles).where(inArray(unreferencedFiles.path, paths));
}

export async function replaceFileReferences(
  orm: Orm,
  key: RecordKey,
  paths: string[],
): Promise<void> {
  const isOwnReference = and(eq(fileReferences.kind, key.kind), eq(fileReferences.id, key.id));
  const rows = await orm
    .select({ path: fileReferences.path })
    .from(fileReferences)
    .where(isOwnReference);
  const previousPaths = rows.map(({ path }) => path);

  const removedPaths = difference(previousPaths, paths);
  if (removedPaths.length > 0) {
    await orm
      .delete(fileReferences)
      .where(and(isOwnReference, inArray(fileReferences.path, removedPaths)));
    await setFileState(orm, removedPaths, 'released');
  }

  const addedPaths = difference(paths, previousPaths);
  if (addedPaths.length > 0) {
    await orm.insert(fileReferences).values(addedPaths.map((path) => ({ ...key, path })));
    await clearFileState(orm, addedPaths);
  }
}

export async function listReferencedPaths(orm: Orm): Promise<string[]> {
  const rows = await orm.selectDistinct({ path: fileReferences.path }).from(fileReferences);
  return rows.map(({ path }) => path);
}

export async function releaseReservedFiles(orm: Orm): Promise<void> {
  await orm.update(unreferencedFiles).set({ state: 'released' });
}

export function listReleasedFiles(
  orm: Orm,
  limit: number,
  excludedPaths: string[],
): Promise<{ path: string; isReferenced: boolean }[]> {
  const references = orm
    .select({ path: fileReferences.path })
    .from(fileReferences)
    .where(eq(fileReferences.path, unreferencedFiles.path));
  return orm
    .select({ path: unreferencedFiles.path, isReferenced: exists(references).mapWith(Boolean) })
    .from(unreferencedFiles)
    .where(
      and(
        eq(unreferencedFiles.state, 'released'),
        notInArray(unreferencedFiles.path, excludedPaths),
      ),
    )
    .limit(limit);
}
