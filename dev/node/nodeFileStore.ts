import { existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { ByteReader, ByteWriter, FileStore } from '@/services/device/fileStore';

/** Keeps files in the `documents` and `cache` subdirectories of `containerDirectory`. */
export function createNodeFileStore(containerDirectory: string): FileStore {
  const getUri = (...segments: string[]): string =>
    pathToFileURL(path.join(containerDirectory, ...segments)).href;

  return {
    getDocumentUri: (relativePath) => getUri('documents', relativePath),
    getCacheUri: (relativePath) => getUri('cache', relativePath),
    async getSizeBytes(uri) {
      const stats = statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async getFreeSpaceBytes() {
      const { bavail, bsize } = await fs.statfs(containerDirectory);
      return bavail * bsize;
    },
    async listFileNames(directoryUri) {
      const directory = fileURLToPath(directoryUri);
      if (!existsSync(directory)) return [];
      const entries = await fs.readdir(directory, { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    readBytes: async (uri) => new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    readBase64: (uri) => fs.readFile(fileURLToPath(uri), 'base64'),
    writeBytes: async (uri, bytes) => fs.writeFile(await prepareDestination(uri), bytes),
    writeBase64: async (uri, base64) =>
      fs.writeFile(await prepareDestination(uri), base64, 'base64'),
    openReader,
    openWriter,
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareDestination(destinationUri)),
    moveFile: async (sourceUri, destinationUri) =>
      fs.rename(fileURLToPath(sourceUri), await prepareDestination(destinationUri)),
    deleteFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    deleteDirectory: (uri) => fs.rm(fileURLToPath(uri), { force: true, recursive: true }),
  };
}

/** Creates the parent directories of `uri` and returns its path. */
async function prepareDestination(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

async function openReader(uri: string): Promise<ByteReader> {
  const handle = await fs.open(fileURLToPath(uri), 'r');
  const { size: sizeBytes } = await handle.stat();
  return {
    sizeBytes,
    async readBytes(byteCount) {
      const bytes = new Uint8Array(Math.min(byteCount, sizeBytes));
      const { bytesRead } = await handle.read(bytes, 0, bytes.length);
      return bytes.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

async function openWriter(uri: string): Promise<ByteWriter> {
  const handle = await fs.open(await prepareDestination(uri), 'w');
  return { writeBytes: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
}
