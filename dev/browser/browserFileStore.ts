import type { ByteReader, ByteWriter, FileStore } from '@/services/device/fileStore';
import { getFileName } from '@/dev/fakes/fileUris';

// Files are entries in Cache Storage. public/fileServiceWorker.js serves them at their URIs.

function openCache(): Promise<Cache> {
  return caches.open('tidemark-files');
}

function getUri(path: string): string {
  return `${location.origin}/files/${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** The file chooser and the image manipulator return `blob:` URIs. */
async function findBlob(uri: string): Promise<Blob | undefined> {
  const response = uri.startsWith('blob:') ? await fetch(uri) : await caches.match(uri);
  return response?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No file exists at uri ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await openCache()).put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  if (uri.startsWith('blob:')) URL.revokeObjectURL(uri);
  else await (await openCache()).delete(uri);
}

/** Returns the URIs of the files under `directoryUri`, at any depth. */
async function listUris(directoryUri: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => url).filter((url) => url.startsWith(appendSlash(directoryUri)));
}

function appendSlash(directoryUri: string): string {
  return directoryUri.replace(/\/?$/, '/');
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function openReader(uri: string): Promise<ByteReader> {
  const blob = await readBlob(uri);
  let offset = 0;
  return {
    sizeBytes: blob.size,
    async readBytes(byteCount) {
      const chunk = blob.slice(offset, offset + byteCount);
      offset += chunk.size;
      return new Uint8Array(await chunk.arrayBuffer());
    },
    close: async () => {},
  };
}

async function openWriter(uri: string): Promise<ByteWriter> {
  const chunks: Blob[] = [];
  return {
    async writeBytes(bytes) {
      chunks.push(new Blob([bytes.slice()]));
    },
    close: () => writeBlob(uri, new Blob(chunks)),
  };
}

export function createBrowserFileStore(): FileStore {
  return {
    getDocumentUri: (relativePath) => getUri(`documents/${relativePath}`),
    getCacheUri: (relativePath) => getUri(`cache/${relativePath}`),
    getSizeBytes: async (uri) => (await findBlob(uri))?.size ?? null,
    async getFreeSpaceBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async listFileNames(directoryUri) {
      const nameIndex = appendSlash(directoryUri).length;
      return (await listUris(directoryUri))
        .filter((uri) => !uri.includes('/', nameIndex))
        .map(getFileName);
    },
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    readBase64: async (uri) => encodeBase64(await readBlob(uri)),
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
    writeBase64: async (uri, base64) =>
      writeBlob(uri, await (await fetch(`data:application/octet-stream;base64,${base64}`)).blob()),
    openReader,
    openWriter,
    copyFile: async (sourceUri, destinationUri) =>
      writeBlob(destinationUri, await readBlob(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      await writeBlob(destinationUri, await readBlob(sourceUri));
      await deleteFile(sourceUri);
    },
    deleteFile,
    async deleteDirectory(directoryUri) {
      await Promise.all((await listUris(directoryUri)).map(deleteFile));
    },
  };
}
