import { createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { SAMPLE_RECOVERY_CODE } from '@/dev/fakes/backupFiles';
import { buildCompany } from '@/test/builders/catalogBuilders';
import { createInstall, createBackupSource } from '@/test/support/backupInstalls';

// This decoder follows docs/backup.md and shares no code with the app. A change that fails these
// tests makes every existing backup unreadable, and so needs a new format version.

const hashText = (text) => createHash('sha256').update(text).digest();

function decodeBackup(bytes) {
  const key = hashText(`tidemark-key:${SAMPLE_RECOVERY_CODE}`);
  let offset = 44;
  let chunkIndex = 0;
  const readBytes = (byteCount) => bytes.subarray(offset, (offset += byteCount));
  const readJson = () => JSON.parse(readEntry(readBytes(4).readUInt32BE()));

  function readEntry(entrySize) {
    const parts = [];
    for (let remainingSize = entrySize; remainingSize > 0; remainingSize -= 1_048_576) {
      const additionalData = Buffer.concat([bytes.subarray(0, 44), Buffer.alloc(8)]);
      additionalData.writeUInt32BE(chunkIndex++, 44);
      additionalData.writeUInt32BE(entrySize, 48);
      const decipher = createDecipheriv('aes-256-gcm', key, readBytes(12)).setAAD(additionalData);
      parts.push(decipher.update(readBytes(Math.min(remainingSize, 1_048_576))));
      decipher.setAuthTag(readBytes(16)).final();
    }
    return Buffer.concat(parts);
  }

  const manifest = readJson();
  const fileIndex = readJson();
  const files = fileIndex.map(({ sizeBytes }) => readEntry(sizeBytes));
  const records = [];
  while (offset < bytes.length) records.push(readJson());
  return { manifest, fileIndex, files, records };
}

const LOGO_BYTES = randomBytes(1_500_000);
let bytes;

beforeAll(async () => {
  const company = buildCompany({ logoPath: 'branding/logo.png' });
  const { services, device } = await createInstall([{ kind: 'company', value: company }]);
  await device.fileStore.writeBytes(services.files.getUri(company.logoPath), LOGO_BYTES);
  await services.settings.raiseNextSequenceNumber('dampCert', 8);
  bytes = Buffer.from(await device.fileStore.readBytes((await createBackupSource(services)).uri));
});

test('starts with the magic text, the version and the key fingerprint', () => {
  const fingerprint = hashText(`tidemark-fingerprint:${SAMPLE_RECOVERY_CODE}`).toString(
    'hex',
    0,
    8,
  );

  expect(bytes.toString('latin1', 0, 28)).toBe(`TIDEMARK\0\0\0\x01${fingerprint}`);
});

test('has the manifest as its first entry', () => {
  expect(decodeBackup(bytes).manifest).toEqual({
    recordSchemaVersion: 1,
    createdAt: '2027-01-08T09:00:00.000Z',
    summary: {
      companyName: 'Example Damp Ltd',
      documentCount: 0,
      photoCount: 0,
      equipmentCount: 0,
    },
    recordCount: 2,
    counters: [{ name: 'dampCert', value: 7 }],
    settings: {
      appearance: 'system',
      trialStartedAt: null,
      lastBackupAt: '2027-01-08T09:00:00.000Z',
    },
  });
});

test('has the file index and then each file', () => {
  const { fileIndex, files } = decodeBackup(bytes);

  expect(fileIndex).toEqual([{ path: 'branding/logo.png', sizeBytes: 1_500_000 }]);
  expect(files[0].equals(LOGO_BYTES)).toBe(true);
});

test('ends with one entry per record', () => {
  const { records } = decodeBackup(bytes);

  expect(records.map(({ kind }) => kind)).toEqual(['company', 'engineer']);
});

test.each(['Example Damp', 'logo.png'])('does not hold "%s" in plain text', (text) => {
  expect(bytes.includes(text)).toBe(false);
});
