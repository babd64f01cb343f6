import { groupBy } from 'es-toolkit';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import type { RecordVersion, VersionKey } from '@/domain/sync/schema';
import { getAttachmentPath, getRecordName, getVersionPath } from '@/domain/sync/storePaths';
import { isNewerVector } from '@/domain/sync/versionVector';
import type { Orm } from '@/services/database/database';
import { uploadAttachment } from './attachments';
import { loadLocalVersion } from './localVersions';
import type { PulledFile } from './pullVersions';
import type { SyncRun } from './syncRun';
import { listFileReferences, listVersionKeys } from './versionRepository';

/** Returns the records whose version file, or one of whose attachments, is not in `storePaths`. */
async function listIncompleteKeys(orm: Orm, storePaths: Set<string>): Promise<VersionKey[]> {
  const references = await listFileReferences(orm);
  const incompleteNames = new Set(
    references.filter(({ path }) => !storePaths.has(getAttachmentPath(path))).map(getRecordName),
  );
  const keys = await listVersionKeys(orm);
  return keys.filter(
    (key) => !storePaths.has(getVersionPath(key)) || incompleteNames.has(getRecordName(key)),
  );
}

/** Returns true when `file` may be the reason that another device removed `version` from the store. */
function maySupersede(file: PulledFile, version: RecordVersion): boolean {
  if (file.result === 'deferred') return isNewerVector(file.version.vector, version.vector);
  return file.result === 'notDownloaded' || file.result === 'newerSchema';
}

/** Writes the attachments before the version file, and adds what it writes to `storePaths`. */
async function pushVersion(
  run: SyncRun,
  version: RecordVersion,
  storePaths: Set<string>,
): Promise<void> {
  for (const filePath of version.record ? listRecordFilePaths(version.record) : []) {
    if (!storePaths.has(getAttachmentPath(filePath))) await uploadAttachment(run, filePath);
    storePaths.add(getAttachmentPath(filePath));
  }
  const versionPath = getVersionPath(version);
  if (!storePaths.has(versionPath)) await run.store.writeText(versionPath, JSON.stringify(version));
}

/**
 * Writes whatever this device holds and `paths` lacks, so a new edit, a dropped upload and an emptied
 * store are one case. Returns the number of records that were incomplete.
 */
export async function pushVersions(
  run: SyncRun,
  paths: string[],
  pulledFiles: PulledFile[],
): Promise<number> {
  const storePaths = new Set(paths);
  const filesByRecordName = groupBy(pulledFiles, ({ recordName }) => recordName);
  const keys = await run.database.runQuery((orm) => listIncompleteKeys(orm, storePaths));

  for (const [completedCount, key] of keys.entries()) {
    run.reportProgress({ direction: 'upload', completedCount, totalCount: keys.length });
    const version = await run.database.runTransaction((transaction) =>
      loadLocalVersion(run, transaction, key),
    );
    const recordFiles = filesByRecordName[getRecordName(key)] ?? [];
    if (version && !recordFiles.some((file) => maySupersede(file, version))) {
      await pushVersion(run, version, storePaths);
    }
  }
  return keys.length;
}
