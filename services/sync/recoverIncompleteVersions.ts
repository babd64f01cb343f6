import type { Document } from '@/domain/document/schema';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { copyRecord } from '@/domain/sync/conflicts';
import { omitMissingFiles } from '@/domain/sync/omitMissingFiles';
import { getDocument } from '@/domain/sync/recordContent';
import { getAttachmentPath, listVersionFiles } from '@/domain/sync/storePaths';
import { readDocumentState } from '@/services/database/documentRepository';
import { writeRecord } from '@/services/database/recordRepository';
import { AppError } from '@/services/errors';
import { downloadAttachments } from './attachments';
import { insertConflict } from './conflictRepository';
import { openAccount } from './identity';
import { importVersion } from './importVersion';
import { readVersion } from './pullVersions';
import type { SyncRun } from './syncRun';
import { listUnreferencedPaths } from './versionRepository';

function listPathsToDownload({ database }: SyncRun, value: Document): Promise<string[]> {
  const paths = listRecordFilePaths({ kind: 'document', value });
  return database.runQuery((orm) => listUnreferencedPaths(orm, paths));
}

/** Stores what has arrived of `source` under `copyId`, so that it can never replace the whole. */
async function recoverDocument(
  run: SyncRun,
  source: Document,
  copyId: string,
  storePaths: Set<string>,
): Promise<void> {
  if (await run.database.runQuery((orm) => readDocumentState(orm, copyId))) return;
  const sourcePaths = await listPathsToDownload(run, source);
  const value = omitMissingFiles(
    source,
    sourcePaths.filter((path) => !storePaths.has(getAttachmentPath(path))),
  );
  if (!(await downloadAttachments(run, await listPathsToDownload(run, value)))) {
    throw new AppError(
      `Document ${source.id} has attachments that are listed but not downloaded.`,
      'Some photos are still downloading. Try again when you have good signal.',
    );
  }

  const record = copyRecord({ kind: 'document', value }, copyId);
  await run.database.runTransaction(async (transaction) => {
    await writeRecord(transaction, record);
    await insertConflict(
      transaction,
      { kind: 'document', id: record.value.id },
      {
        type: 'recovered',
        missingPhotoCount: source.photos.length - value.photos.length,
        isUnsigned: value.signatures.length < source.signatures.length,
      },
    );
  });
}

/**
 * Stops waiting for the attachments of the versions at `versionPaths`, whose device was lost or
 * restored during its upload. If that device still holds a version after all, it writes it again.
 */
export async function recoverIncompleteVersions(
  run: SyncRun,
  versionPaths: string[],
): Promise<void> {
  await openAccount(run);
  const storePaths = new Set((await run.store.listFiles()).paths);
  for (const file of listVersionFiles(versionPaths)) {
    const version = await readVersion(run, file);
    if (typeof version === 'string' || (await importVersion(run, version))) continue;
    const document = getDocument(version.record);
    // The copy takes the id of the version, so that a retry finds it.
    if (document) await recoverDocument(run, document, version.versionId, storePaths);
    await run.store.deleteFile(file.path);
  }
}
