import { randomBytes } from 'node:crypto';
import * as fc from 'fast-check';
import { buildManifest, SAMPLE_RECOVERY_CODE, writeCraftedBackup } from '@/dev/fakes/backupFiles';
import { describeError } from '@/services/errors';
import { buildCompany } from '@/test/builders/catalogBuilders';
import {
  buildPhotoDocumentRecord,
  createInstall,
  createBackupSource,
  OTHER_RECOVERY_CODE,
  PROFILE_RECORDS,
  readUserData,
  restoreBackup,
} from '@/test/support/backupInstalls';
import { BackupRefusedError } from './backupErrors';

const SEALED_CHUNK_SIZE_BYTES = 1_048_576 + 28;
const FUZZ_OPTIONS = { seed: 20270108, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 200) };
const FUZZ_TIMEOUT_MS = FUZZ_OPTIONS.numRuns * 2_000;

let services;
let device;
let source;
let presentData;

beforeEach(async () => {
  ({ services, device } = await createInstall([buildPhotoDocumentRecord('present')]));
  source = { uri: device.fileStore.getCacheUri('picked'), recoveryCode: SAMPLE_RECOVERY_CODE };
  presentData = await readUserData(services);
});

/** Returns a backup from another install. Its first file has `fileSizeBytes`. */
async function createBackupBytes(fileSizeBytes = 2_000) {
  const install = await createInstall([
    { kind: 'company', value: buildCompany({ logoPath: 'branding/logo.png' }) },
    buildPhotoDocumentRecord('backed-up'),
  ]);
  const logoUri = install.services.files.getUri('branding/logo.png');
  await device.fileStore.writeBytes(logoUri, randomBytes(fileSizeBytes));
  return Buffer.from(
    await device.fileStore.readBytes((await createBackupSource(install.services)).uri),
  );
}

/** Returns the bytes before the first file's two chunks, each chunk, and the bytes after them. */
async function createBackupParts() {
  const bytes = await createBackupBytes(2 * 1_048_576);
  const skipEntry = (offset) => offset + 4 + bytes.readUInt32BE(offset) + 28;
  const start = skipEntry(skipEntry(44));
  const offsets = [0, start, start + SEALED_CHUNK_SIZE_BYTES, start + 2 * SEALED_CHUNK_SIZE_BYTES];
  return offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));
}

/** Asserts that the restore fails and leaves no trace, and returns its error. */
async function expectRefusal(overrides = {}) {
  const error = await restoreBackup(services, { ...source, ...overrides }).catch(
    (reason) => reason,
  );
  expect(error).toBeInstanceOf(Error);
  expect(await readUserData(services)).toEqual(presentData);
  expect(await services.backup.listAutomaticBackups()).toEqual([]);
  return error;
}

async function expectRefusalOfBytes(...parts) {
  await device.fileStore.writeBytes(source.uri, Buffer.concat(parts));
  return expectRefusal();
}

async function expectRefusalOfEntries(jsonEntries) {
  await writeCraftedBackup(device, source.uri, jsonEntries);
  return expectRefusal();
}

describe('a wrong file', () => {
  test('refuses a file that cannot be opened', async () => {
    expect((await expectRefusal()).reason).toBe('unreadable');
  });

  test.each(['', '%PDF-1.7 and more text than a backup header can hold'])(
    'refuses the content "%s"',
    async (text) => {
      expect((await expectRefusalOfBytes(Buffer.from(text))).reason).toBe('wrongFormat');
    },
  );

  test('refuses a newer format version', async () => {
    const bytes = await createBackupBytes();
    bytes.writeUInt32BE(2, 8);

    expect((await expectRefusalOfBytes(bytes)).reason).toBe('newerVersion');
  });
});

describe('a valid file', () => {
  beforeEach(async () => device.fileStore.writeBytes(source.uri, await createBackupBytes()));

  test('is unreadable when its provider fails at the first read', async () => {
    device.onOperation = ({ name, target }) => {
      if (name === 'readBytes' && target === source.uri) throw new Error('Illegal seek');
    };

    expect((await expectRefusal()).reason).toBe('unreadable');
  });

  test('needs a code when the secure store lacks its key', async () => {
    expect((await expectRefusal({ recoveryCode: undefined })).reason).toBe('recoveryCodeRequired');
  });

  test('refuses the code of another backup', async () => {
    expect((await expectRefusal({ recoveryCode: OTHER_RECOVERY_CODE })).reason).toBe(
      'wrongRecoveryCode',
    );
  });

  test('refuses a mistyped code', async () => {
    const error = await expectRefusal({ recoveryCode: SAMPLE_RECOVERY_CODE.replace('8', 'B') });

    expect(describeError(error)).toBe('This code is mistyped. Check each group against your copy');
  });

  test('names the space to free when there is too little', async () => {
    device.freeSpaceBytes = 5_000_000;

    expect(describeError(await expectRefusal())).toBe(
      'This phone has too little free space. Free up 15.1 MB and try again.',
    );
  });

  test('names a disk that fills during the restore', async () => {
    device.onOperation = ({ target }) => {
      if (target.includes('backed-up-thumbnail')) device.isDiskFull = true;
    };

    expect(describeError(await expectRefusal())).toBe(
      'Your phone’s storage is full. Free up some space and try again.',
    );
  });
});

describe('a damaged file', () => {
  test.each([20, 44, 100, 4_000, -1])('refuses a file that ends at offset %i', async (end) => {
    const bytes = await createBackupBytes();

    expect((await expectRefusalOfBytes(bytes.subarray(0, end))).reason).toBe('truncated');
  });

  test('refuses a changed chunk', async () => {
    const [prefix, first, second, suffix] = await createBackupParts();
    second[500] ^= 1;

    expect((await expectRefusalOfBytes(prefix, first, second, suffix)).message).toBe(
      'Chunk 3 is not authentic.',
    );
  });

  test('refuses reordered chunks', async () => {
    const [prefix, first, second, suffix] = await createBackupParts();

    expect((await expectRefusalOfBytes(prefix, second, first, suffix)).message).toBe(
      'Chunk 2 is not authentic.',
    );
  });

  test('refuses a repeated chunk', async () => {
    const [prefix, first, , suffix] = await createBackupParts();

    expect((await expectRefusalOfBytes(prefix, first, first, suffix)).message).toBe(
      'Chunk 3 is not authentic.',
    );
  });

  test('refuses a chunk from another backup under the same key', async () => {
    const [prefix, first, , suffix] = await createBackupParts();
    const [, , otherSecond] = await createBackupParts();

    expect((await expectRefusalOfBytes(prefix, first, otherSecond, suffix)).message).toBe(
      'Chunk 3 is not authentic.',
    );
  });

  test('refuses a missing chunk', async () => {
    const [prefix, first, , suffix] = await createBackupParts();

    expect((await expectRefusalOfBytes(prefix, first, suffix)).reason).toBe('truncated');
  });

  test('refuses an absurd entry size before it reads the entry', async () => {
    const bytes = await createBackupBytes();
    bytes.writeUInt32BE(0xffffffff, 44);

    expect((await expectRefusalOfBytes(bytes)).reason).toBe('oversized');
  });

  test('refuses bytes after the last entry', async () => {
    expect((await expectRefusalOfBytes(await createBackupBytes(), Buffer.of(0))).reason).toBe(
      'corrupt',
    );
  });

  test(
    'refuses any replacement, insertion or deletion of bytes',
    async () => {
      const bytes = await createBackupBytes();
      const mutation = fc.tuple(fc.nat(bytes.length), fc.nat(8), fc.uint8Array({ maxLength: 8 }));

      await fc.assert(
        fc.asyncProperty(mutation, async ([offset, deletedCount, insertedBytes]) => {
          const mutatedBytes = Buffer.concat([
            bytes.subarray(0, offset),
            insertedBytes,
            bytes.subarray(offset + deletedCount),
          ]);
          fc.pre(!mutatedBytes.equals(bytes));

          expect(await expectRefusalOfBytes(mutatedBytes)).toBeInstanceOf(BackupRefusedError);
        }),
        FUZZ_OPTIONS,
      );
    },
    FUZZ_TIMEOUT_MS,
  );
});

describe('an authentic file with invalid content', () => {
  test.each([
    '../outside.jpg',
    'photos/../../outside.jpg',
    '/photos/a.jpg',
    'photos/..%2F..%2Fa.jpg',
    'photos\\..\\a.jpg',
    'photos/a.jpg\n',
    'SQLite/tidemark.db',
  ])('refuses the path %j', async (path) => {
    const error = await expectRefusalOfEntries([buildManifest(), [{ path, sizeBytes: 1 }], 1]);

    expect(error.reason).toBe('unsafePath');
  });

  const PHOTO = { path: 'photos/a.jpg', sizeBytes: 1 };
  const buildRecordEntries = (...records) => [
    buildManifest({ recordCount: 3 }),
    [],
    ...PROFILE_RECORDS,
    ...records,
  ];

  test.each([
    ['a newer record schema', 'newerVersion', [{ recordSchemaVersion: 2 }]],
    ['an absurd file size', 'oversized', [buildManifest(), [{ ...PHOTO, sizeBytes: 1e15 }]]],
    ['an absurd record count', 'oversized', [buildManifest({ recordCount: 1e12 }), []]],
    ['a negative file size', 'corrupt', [buildManifest(), [{ ...PHOTO, sizeBytes: -1 }]]],
    ['a repeated path', 'corrupt', [buildManifest(), [PHOTO, PHOTO]]],
    [
      'a file longer than its index item',
      'corrupt',
      [buildManifest({ recordCount: 2 }), [PHOTO], 22, ...PROFILE_RECORDS],
    ],
    ['no company record', 'corrupt', [buildManifest(), []]],
    ['a missing last record', 'truncated', buildRecordEntries()],
    ['an invalid record', 'corrupt', buildRecordEntries({ kind: 'document', value: { id: 'a' } })],
    [
      'a record that names an unlisted file',
      'corrupt',
      buildRecordEntries(buildPhotoDocumentRecord('a')),
    ],
    [
      'a record with an unsafe path',
      'corrupt',
      buildRecordEntries({ kind: 'company', value: buildCompany({ logoPath: '../a.png' }) }),
    ],
  ])('refuses %s as %s', async (_description, expectedReason, jsonEntries) => {
    expect((await expectRefusalOfEntries(jsonEntries)).reason).toBe(expectedReason);
  });

  test(
    'refuses arbitrary JSON in place of any entry',
    async () => {
      const validEntries = [buildManifest({ recordCount: 2 }), [], ...PROFILE_RECORDS];

      await fc.assert(
        fc.asyncProperty(fc.nat(validEntries.length - 1), fc.jsonValue(), async (index, value) => {
          fc.pre(JSON.stringify(value) !== JSON.stringify(validEntries[index]));

          expect(await expectRefusalOfEntries(validEntries.with(index, value))).toBeInstanceOf(
            BackupRefusedError,
          );
        }),
        FUZZ_OPTIONS,
      );
    },
    FUZZ_TIMEOUT_MS,
  );
});
