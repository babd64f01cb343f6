import { createSampleBackup } from '@/dev/fakes/backupFiles';
import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { writeRecord } from '@/services/database/recordRepository';
import { buildCompany } from '@/test/builders/catalogBuilders';
import { buildDocument } from '@/test/builders/documentBuilders';
import { createInstall, createBackupSource, restoreBackup } from '@/test/support/backupInstalls';
import { createTestServices } from '@/test/support/createTestServices';

const INVALID_RECORD = { kind: 'document', value: buildDocument({ vatRatePercent: 101 }) };
const VALID_RECORD = { kind: 'document', value: buildDocument({ id: 'valid', sequenceNumber: 2 }) };

test('a backup names the invalid document that it leaves out', async () => {
  const { services } = await createInstall([INVALID_RECORD, VALID_RECORD]);

  expect((await createSampleBackup(services)).invalidRecords).toMatchObject([{ name: 'DS-0001' }]);
});

test('a backup names a document with a malformed JSON column', async () => {
  const { services } = await createInstall([VALID_RECORD]);
  await services.database.runQuery((orm) => orm.run(`update documents set inspection = '{'`));

  expect((await createSampleBackup(services)).invalidRecords).toMatchObject([{ name: 'DS-0002' }]);
});

test('a backup that left out a document restores the others', async () => {
  const source = await createBackupSource(
    (await createInstall([INVALID_RECORD, VALID_RECORD])).services,
  );
  const { services } = await createTestServices();

  await restoreBackup(services, source);

  expect(await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toMatchObject([
    { id: 'valid' },
  ]);
});

test('a backup is refused for an invalid company', async () => {
  const { services } = await createInstall([
    { kind: 'company', value: buildCompany({ brandColor: 'blue' }) },
  ]);

  await expect(createSampleBackup(services)).rejects.toThrow('Record company does not match');
});

test('a restore replaces an invalid document with its backed-up version', async () => {
  const { services } = await createInstall([{ kind: 'document', value: buildDocument() }]);
  const source = await createBackupSource(services);
  await services.database.runTransaction((transaction) => writeRecord(transaction, INVALID_RECORD));

  await restoreBackup(services, source);

  expect((await services.documents.getDocument('document-1')).vatRatePercent).toBe(20);
});

test('a restore keeps an invalid document that no backup holds', async () => {
  const source = await createBackupSource((await createInstall()).services);
  const { services } = await createInstall([INVALID_RECORD]);

  await restoreBackup(services, source);

  expect(await services.documents.getDocument('document-1')).toEqual(INVALID_RECORD.value);
});
