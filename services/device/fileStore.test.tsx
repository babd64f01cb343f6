import { createExpoFileStore } from '@/services/device/expo/expoFileStore';
import { createTestDevice } from '@/test/support/createTestDevice';

// The Expo adapter runs on expo-file-system's own in-memory mock of its native module.
describe.each([
  ['Expo', createExpoFileStore],
  ['Node', () => createTestDevice().fileStore],
])('the %s file store', (_name, createFileStore) => {
  const store = createFileStore();

  async function writeFile(path, values = [1, 2, 3]) {
    const uri = store.getDocumentUri(path);
    await store.writeBytes(uri, Uint8Array.from(values));
    return uri;
  }

  async function readValues(uri) {
    return [...(await store.readBytes(uri))];
  }

  test('replaces a longer file completely', async () => {
    await writeFile('replace/file.bin');

    expect(await readValues(await writeFile('replace/file.bin', [9]))).toEqual([9]);
  });

  test('decodes base64 when it writes', async () => {
    const uri = store.getCacheUri('base64/file.bin');

    await store.writeBase64(uri, 'AQID');

    expect(await readValues(uri)).toEqual([1, 2, 3]);
  });

  test('has no size for a missing file', async () => {
    expect(await store.getSizeBytes(store.getDocumentUri('missing.bin'))).toBeNull();
  });

  test('moves a file into a directory that does not exist yet', async () => {
    const destinationUri = store.getDocumentUri('move/nested/file.bin');

    await store.moveFile(await writeFile('source.bin'), destinationUri);

    expect(await store.getSizeBytes(destinationUri)).toBe(3);
  });

  test('copies over an existing file', async () => {
    const destinationUri = await writeFile('copy/old.bin', [9]);

    await store.copyFile(await writeFile('copy/new.bin'), destinationUri);

    expect(await readValues(destinationUri)).toEqual([1, 2, 3]);
  });

  test('lists decoded file names and no subdirectory', async () => {
    await writeFile('list/Damp survey #1.pdf');
    await writeFile('list/nested/file.bin');

    expect(await store.listFileNames(store.getDocumentUri('list'))).toEqual(['Damp survey #1.pdf']);
  });

  test('lists nothing in a missing directory', async () => {
    expect(await store.listFileNames(store.getDocumentUri('missing'))).toEqual([]);
  });

  test('reads a short last chunk', async () => {
    const reader = await store.openReader(await writeFile('chunks.bin'));

    const chunks = [[...(await reader.readBytes(2))], [...(await reader.readBytes(2))]];
    await reader.close();

    expect(chunks).toEqual([[1, 2], [3]]);
  });

  test.each(['deleteFile', 'deleteDirectory'])(
    'ignores %s on a missing entry',
    async (methodName) => {
      await expect(store[methodName](store.getDocumentUri('missing'))).resolves.toBeUndefined();
    },
  );
});
