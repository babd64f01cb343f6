import { attemptAsync, uniqBy } from 'es-toolkit';
import { LIMITS } from '@/constants/limits';
import {
  fileIndexSchema,
  manifestSchema,
  manifestVersionSchema,
  type IndexedFile,
  type Manifest,
} from '@/domain/backup/schema';
import { filePathSchema } from '@/domain/primitives';
import { RECORD_SCHEMA_VERSION } from '@/domain/records/schema';
import type { FileStore } from '@/services/device/fileStore';
import { BackupRefusedError } from './backupErrors';
import { HEADER_SIZE_BYTES, parseHeader } from './backupFormat';
import type { BackupKey } from './backupKey';
import { createEntryReader, type EntryReader } from './entryReader';
import { sumFileSizes } from './freeSpace';
import type { Keyring } from './keyring';

export interface BackupSource {
  uri: string;
  /** As the user typed it. Needed when the secure store does not hold the backup's key. */
  recoveryCode?: string;
}

export interface OpenBackup {
  key: BackupKey;
  sizeBytes: number;
  manifest: Manifest;
  fileIndex: IndexedFile[];
  /** Positioned at the first file. */
  entries: EntryReader;
}

function refuseUnreadableFile(cause: unknown): never {
  throw new BackupRefusedError('unreadable', 'The start of the file cannot be read.', { cause });
}

async function readManifest(entries: EntryReader): Promise<Manifest> {
  const value = await entries.readJson(manifestVersionSchema.loose());
  if (value.recordSchemaVersion > RECORD_SCHEMA_VERSION) {
    const message = `recordSchemaVersion ${value.recordSchemaVersion} is not supported.`;
    throw new BackupRefusedError('newerVersion', message);
  }
  const { data: manifest, error } = manifestSchema.safeParse(value);
  if (!manifest) {
    throw new BackupRefusedError('corrupt', 'The manifest is not valid.', { cause: error });
  }
  if (manifest.recordCount > LIMITS.backupItemCount) {
    throw new BackupRefusedError('oversized', `recordCount is ${manifest.recordCount}.`);
  }
  return manifest;
}

async function readFileIndex(
  entries: EntryReader,
  backupSizeBytes: number,
): Promise<IndexedFile[]> {
  const fileIndex = await entries.readJson(fileIndexSchema);
  if (fileIndex.length > LIMITS.backupItemCount) {
    throw new BackupRefusedError('oversized', `The file index has ${fileIndex.length} items.`);
  }
  for (const { path, sizeBytes } of fileIndex) {
    if (!filePathSchema.safeParse(path).success) {
      throw new BackupRefusedError('unsafePath', `The path ${path} is not allowed.`);
    }
    if (sizeBytes !== null && sizeBytes > LIMITS.backupEntrySizeBytes) {
      throw new BackupRefusedError('oversized', `${path} declares ${sizeBytes} bytes.`);
    }
  }
  if (uniqBy(fileIndex, ({ path }) => path).length < fileIndex.length) {
    throw new BackupRefusedError('corrupt', 'The file index repeats a path.');
  }
  if (sumFileSizes(fileIndex) > backupSizeBytes) {
    throw new BackupRefusedError('truncated', `The files exceed ${backupSizeBytes} bytes.`);
  }
  return fileIndex;
}

/** Validates the header, the manifest and the file index of `source`, then runs `operation`. */
export async function readBackup<Result>(
  fileStore: FileStore,
  keyring: Keyring,
  source: BackupSource,
  operation: (backup: OpenBackup) => Promise<Result>,
): Promise<Result> {
  const input = await fileStore.openReader(source.uri).catch(refuseUnreadableFile);
  try {
    // An Android provider that streams through a pipe can open and then fail at the first read.
    const header = await input.readBytes(HEADER_SIZE_BYTES).catch(refuseUnreadableFile);
    const key = await keyring.resolveKey(parseHeader(header).keyFingerprint, source.recoveryCode);
    const entries = createEntryReader(input, header, key.cipher);
    const manifest = await readManifest(entries);
    const fileIndex = await readFileIndex(entries, input.sizeBytes);
    return await operation({ key, sizeBytes: input.sizeBytes, manifest, fileIndex, entries });
  } finally {
    // A failure to close must not report a committed restore as failed.
    await attemptAsync(() => input.close());
  }
}
