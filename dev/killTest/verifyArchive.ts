import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { formatReference } from '@/domain/document/reference';
import { FILE_DIRECTORIES } from '@/domain/primitives';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { storedRecordSchema, type StoredRecord } from '@/domain/records/schema';
import { listRecordKeys } from '@/services/backup/backupRepository';
import { createServices, type Services } from '@/services/createServices';
import type { Orm } from '@/services/database/database';
import { readRecord } from '@/services/database/recordRepository';
import { isEqual, pick, uniq } from 'es-toolkit';
import { createNodeDevice } from '@/dev/node/createNodeDevice';
import { createNodeFileStore } from '@/dev/node/nodeFileStore';
import { DOCUMENT_TYPE, type ArchiveModel, type JournalEntry } from './archiveModel';

async function readValidRecords(orm: Orm): Promise<StoredRecord[]> {
  assert.deepEqual(await orm.connection.queryRows('PRAGMA integrity_check', []), [['ok']]);
  const records = [];
  for (const key of await listRecordKeys(orm)) {
    records.push(storedRecordSchema.parse(await readRecord(orm, key)));
  }
  return records;
}

function describeDocuments(records: StoredRecord[]): ArchiveModel['documents'] {
  const documents: ArchiveModel['documents'] = {};
  for (const { kind, value } of records) {
    if (kind !== 'document') continue;
    assert.ok(!(value.reference in documents), `Two documents have reference ${value.reference}.`);
    documents[value.reference] = {
      ...pick(value, ['sequenceNumber', 'revision', 'status', 'findings']),
      photoCount: value.photos.length,
      signatureCount: value.signatures.length,
      hasPdf: value.issuedPdf !== null,
    };
  }
  return documents;
}

/** Asserts that the stored files are exactly those that `records` name, and that none is empty. */
async function verifyFiles({ device, files }: Services, records: StoredRecord[]): Promise<void> {
  const storedPaths = [];
  for (const directory of FILE_DIRECTORIES) {
    for (const name of await device.fileStore.listFileNames(files.getUri(directory))) {
      storedPaths.push(`${directory}/${name}`);
    }
  }
  assert.deepEqual(storedPaths.sort(), uniq(records.flatMap(listRecordFilePaths)).sort());
  for (const path of storedPaths) {
    assert.ok(await device.fileStore.getSizeBytes(files.getUri(path)), `File ${path} is empty.`);
  }
}

async function verifyServices(services: Services, entry: JournalEntry): Promise<ArchiveModel> {
  await services.files.deleteReleasedFiles();
  const records = await services.database.runQuery(readValidRecords);
  const documents = describeDocuments(records);
  const model = isEqual(documents, entry.pending.documents) ? entry.pending : entry.acknowledged;
  assert.deepEqual(documents, model.documents);
  await verifyFiles(services, records);

  const sequenceNumber = (await services.settings.getNextSequenceNumbers())[DOCUMENT_TYPE];
  const reference = formatReference({ type: DOCUMENT_TYPE, sequenceNumber, revision: 0 });
  assert.ok(!model.usedReferences.includes(reference), `Next reference ${reference} is a reuse.`);
  return model;
}

/**
 * Relaunches the app, and returns whichever model of `entry` the archive matches. It uses a copy of
 * `containerDirectory`, so that the next saving process does its own recovery and can be killed in it.
 */
export async function verifyArchive(
  containerDirectory: string,
  entry: JournalEntry,
): Promise<ArchiveModel> {
  const copyDirectory = mkdtempSync(`${containerDirectory}-copy-`);
  cpSync(containerDirectory, copyDirectory, { recursive: true });
  const device = createNodeDevice(createNodeFileStore(copyDirectory));
  const connection = await device.openSqlConnection();
  const services = await createServices({ ...device, openSqlConnection: async () => connection });
  const model = await verifyServices(services, entry);
  connection.close();
  rmSync(copyDirectory, { recursive: true });
  return model;
}
