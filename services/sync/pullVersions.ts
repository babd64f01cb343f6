import { attempt, groupBy, orderBy } from 'es-toolkit';
import { RECORD_SCHEMA_VERSION } from '@/domain/records/schema';
import { recordVersionSchema, type RecordVersion } from '@/domain/sync/schema';
import { getVersionPath, listVersionFiles, type VersionFile } from '@/domain/sync/storePaths';
import { countChanges } from '@/domain/sync/versionVector';
import { importVersion } from './importVersion';
import type { SyncRun } from './syncRun';
import { listVersionKeys } from './versionRepository';

type ReadFailure = 'newerSchema' | 'notDownloaded' | 'invalid';

/** What became of a version file that this device did not hold when the run began. */
export type PulledFile = VersionFile &
  (
    | { result: ReadFailure | 'merged' }
    /** It lacks an attachment, or would change the open document. */
    | { result: 'deferred'; version: RecordVersion }
  );

export async function readVersion(
  { store }: SyncRun,
  { path, schemaVersion }: VersionFile,
): Promise<RecordVersion | ReadFailure> {
  if (schemaVersion > RECORD_SCHEMA_VERSION) return 'newerSchema';
  const text = await store.readText(path);
  if (text === null) return 'notDownloaded';
  const [, version] = attempt(() => recordVersionSchema.parse(JSON.parse(text)));
  return version && getVersionPath(version) === path ? version : 'invalid';
}

async function pullRecord(run: SyncRun, files: VersionFile[]): Promise<PulledFile[]> {
  const pulledFiles: PulledFile[] = [];
  const readFiles: { file: VersionFile; version: RecordVersion }[] = [];
  for (const file of files) {
    const version = await readVersion(run, file);
    if (typeof version === 'string') pulledFiles.push({ ...file, result: version });
    else readFiles.push({ file, version });
  }

  // Newest first, so that a version which another one supersedes never causes a conflict.
  const sortedFiles = orderBy(readFiles, [({ version }) => countChanges(version.vector)], ['desc']);
  for (const { file, version } of sortedFiles) {
    const isMerged = await importVersion(run, version);
    pulledFiles.push(
      isMerged ? { ...file, result: 'merged' } : { ...file, result: 'deferred', version },
    );
  }
  return pulledFiles;
}

/** Merges each version in `paths` other than the ones that this device holds. */
export async function pullVersions(run: SyncRun, paths: string[]): Promise<PulledFile[]> {
  const localVersionPaths = new Set(
    (await run.database.runQuery(listVersionKeys)).map(getVersionPath),
  );
  const files = listVersionFiles(paths).filter(({ path }) => !localVersionPaths.has(path));
  await run.store.requestDownloads(files.map(({ path }) => path));

  const fileGroups = Object.values(groupBy(files, ({ recordName }) => recordName));
  const pulledFiles: PulledFile[] = [];
  for (const [completedCount, recordFiles] of fileGroups.entries()) {
    run.reportProgress({ direction: 'download', completedCount, totalCount: fileGroups.length });
    pulledFiles.push(...(await pullRecord(run, recordFiles)));
  }
  return pulledFiles;
}
