import type { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import type { Cipher } from '@/services/device/cryptoProvider';
import type { ByteReader } from '@/services/device/fileStore';
import { BackupRefusedError } from './backupErrors';
import {
  buildAdditionalData,
  CHUNK_OVERHEAD_BYTES,
  concatBytes,
  decodeUint32,
  listChunkSizes,
  UINT32_SIZE_BYTES,
} from './backupFormat';

type ChunkConsumer = (plaintext: Uint8Array) => unknown;

/** Each method rejects with `BackupRefusedError` when the file is not as it was written. */
export interface EntryReader {
  /** Awaits `consumeChunk` with each authenticated part of the next entry. */
  readEntry(entrySizeBytes: number, consumeChunk: ChunkConsumer): Promise<void>;
  readJson<Value>(schema: z.ZodType<Value>): Promise<Value>;
  assertEndOfFile(): Promise<void>;
}

/** `input` is positioned just after `header`. */
export function createEntryReader(
  input: ByteReader,
  header: Uint8Array,
  cipher: Cipher,
): EntryReader {
  let chunkIndex = 0;

  async function readExactBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = await input.readBytes(byteCount);
    if (bytes.length < byteCount) {
      throw new BackupRefusedError('truncated', `The file ends at chunk ${chunkIndex}.`);
    }
    return bytes;
  }

  async function readEntrySize(): Promise<number> {
    const sizeBytes = decodeUint32(await readExactBytes(UINT32_SIZE_BYTES));
    if (sizeBytes > LIMITS.backupEntrySizeBytes) {
      throw new BackupRefusedError('oversized', `An entry declares ${sizeBytes} bytes.`);
    }
    return sizeBytes;
  }

  async function decryptChunk(sealedData: Uint8Array, entrySizeBytes: number): Promise<Uint8Array> {
    const additionalData = buildAdditionalData(header, chunkIndex, entrySizeBytes);
    try {
      return await cipher.decryptBytes(sealedData, additionalData);
    } catch (cause) {
      throw new BackupRefusedError('corrupt', `Chunk ${chunkIndex} is not authentic.`, { cause });
    }
  }

  async function readEntry(entrySizeBytes: number, consumeChunk: ChunkConsumer): Promise<void> {
    for (const byteCount of listChunkSizes(entrySizeBytes)) {
      const sealedData = await readExactBytes(byteCount + CHUNK_OVERHEAD_BYTES);
      await consumeChunk(await decryptChunk(sealedData, entrySizeBytes));
      chunkIndex += 1;
    }
  }

  return {
    readEntry,
    async readJson(schema) {
      const chunks: Uint8Array[] = [];
      await readEntry(await readEntrySize(), (plaintext) => chunks.push(plaintext));
      try {
        return schema.parse(JSON.parse(new TextDecoder().decode(concatBytes(chunks))));
      } catch (cause) {
        const message = `The entry before chunk ${chunkIndex} does not match its schema.`;
        throw new BackupRefusedError('corrupt', message, { cause });
      }
    },
    async assertEndOfFile() {
      if ((await input.readBytes(1)).length > 0) {
        throw new BackupRefusedError('corrupt', 'Bytes follow the last entry.');
      }
    },
  };
}
