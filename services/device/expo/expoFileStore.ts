import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ByteReader, ByteWriter, FileStore } from '@/services/device/fileStore';

export function createExpoFileStore(): FileStore {
  return {
    getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
    getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
    async getSizeBytes(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    getFreeSpaceBytes: async () => Paths.availableDiskSpace,
    async listFileNames(directoryUri) {
      const directory = new Directory(directoryUri);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(({ name }) => name);
    },
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    writeBytes,
    writeBase64: async (uri, base64) =>
      prepareDestination(uri).write(base64, { encoding: 'base64' }),
    openReader,
    openWriter,
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true }),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
    deleteFile: async (uri) => deleteEntry(new File(uri)),
    deleteDirectory: async (directoryUri) => deleteEntry(new Directory(directoryUri)),
  };
}

/** Creates the parent directories of `uri`. */
function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** On Android `File.write` ignores a short write to a full disk, which a file handle reports. */
async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(uri);
  try {
    await writer.writeBytes(bytes);
  } finally {
    await writer.close();
  }
}

async function openReader(uri: string): Promise<ByteReader> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  const sizeBytes = handle.size;
  if (sizeBytes === null) {
    handle.close();
    throw new Error(`The provider of uri ${uri} reports no file size`);
  }
  return {
    sizeBytes,
    readBytes: (byteCount) => handle.readBytes(byteCount),
    close: async () => handle.close(),
  };
}

async function openWriter(uri: string): Promise<ByteWriter> {
  const file = new File(uri);
  // iOS opens a handle only on an existing file.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { writeBytes: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}
