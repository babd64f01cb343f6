import { BackupRefusedError } from './backupErrors';

// docs/backup.md specifies the format.

const MAGIC = 'TIDEMARK';
const FORMAT_VERSION = 1;
const VERSION_OFFSET_BYTES = 8;
const FINGERPRINT_OFFSET_BYTES = 12;
const BACKUP_ID_OFFSET_BYTES = 28;

export const FINGERPRINT_LENGTH = 16;
export const BACKUP_ID_SIZE_BYTES = 16;
export const HEADER_SIZE_BYTES = BACKUP_ID_OFFSET_BYTES + BACKUP_ID_SIZE_BYTES;
export const UINT32_SIZE_BYTES = 4;
export const CHUNK_SIZE_BYTES = 1_048_576;
/** The IV and the tag that encryption adds to a chunk. */
export const CHUNK_OVERHEAD_BYTES = 28;

export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_SIZE_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export function decodeUint32(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(0);
}

export function concatBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sizeBytes, part) => sizeBytes + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeHeader(keyFingerprint: string, backupId: Uint8Array): Uint8Array {
  const encoder = new TextEncoder();
  return concatBytes([
    encoder.encode(MAGIC),
    encodeUint32(FORMAT_VERSION),
    encoder.encode(keyFingerprint),
    backupId,
  ]);
}

/** `header` is the start of a file, and is shorter than `HEADER_SIZE_BYTES` when the file is. */
export function parseHeader(header: Uint8Array): { keyFingerprint: string } {
  const decodeText = (start: number, end: number): string =>
    String.fromCharCode(...header.subarray(start, end));

  if (decodeText(0, VERSION_OFFSET_BYTES) !== MAGIC) {
    throw new BackupRefusedError('wrongFormat', `The file does not start with ${MAGIC}.`);
  }
  if (header.length < HEADER_SIZE_BYTES) {
    throw new BackupRefusedError('truncated', `The header has only ${header.length} bytes.`);
  }

  const version = decodeUint32(header.subarray(VERSION_OFFSET_BYTES));
  if (version > FORMAT_VERSION) {
    throw new BackupRefusedError('newerVersion', `Format version ${version} is not supported.`);
  }

  const keyFingerprint = decodeText(FINGERPRINT_OFFSET_BYTES, BACKUP_ID_OFFSET_BYTES);
  if (!/^[0-9a-f]+$/.test(keyFingerprint)) {
    throw new BackupRefusedError('corrupt', 'The key fingerprint is not hexadecimal.');
  }
  return { keyFingerprint };
}

/** Returns the plaintext size of each chunk of an entry. An empty entry has no chunk. */
export function listChunkSizes(entrySizeBytes: number): number[] {
  return Array.from({ length: Math.ceil(entrySizeBytes / CHUNK_SIZE_BYTES) }, (_, index) =>
    Math.min(CHUNK_SIZE_BYTES, entrySizeBytes - index * CHUNK_SIZE_BYTES),
  );
}

/** Binds a chunk to its backup, to its position in the file and to the size of its entry. */
export function buildAdditionalData(
  header: Uint8Array,
  chunkIndex: number,
  entrySizeBytes: number,
): Uint8Array {
  return concatBytes([header, encodeUint32(chunkIndex), encodeUint32(entrySizeBytes)]);
}
