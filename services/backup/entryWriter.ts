import { invariant } from 'es-toolkit';
import { LIMITS } from '@/constants/limits';
import type { Cipher } from '@/services/device/cryptoProvider';
import type { ByteWriter } from '@/services/device/fileStore';
import {
  buildAdditionalData,
  CHUNK_SIZE_BYTES,
  encodeUint32,
  listChunkSizes,
} from './backupFormat';

type ChunkSource = (byteCount: number, offset: number) => Promise<Uint8Array>;

export interface EntryWriter {
  /** Calls `readChunk` for each consecutive part of the entry. */
  writeEntry(sizeBytes: number, readChunk: ChunkSource): Promise<void>;
  /** Writes the size of the entry first, because no index lists it. */
  writeJson(value: unknown): Promise<void>;
}

/** Writes `header` to `output`, and returns a writer of the encrypted entries that follow it. */
export async function createEntryWriter(
  output: ByteWriter,
  header: Uint8Array,
  cipher: Cipher,
): Promise<EntryWriter> {
  let chunkIndex = 0;

  async function writeEntry(sizeBytes: number, readChunk: ChunkSource): Promise<void> {
    invariant(
      sizeBytes <= LIMITS.backupEntrySizeBytes,
      `sizeBytes ${sizeBytes} is over the limit.`,
    );
    for (const [index, byteCount] of listChunkSizes(sizeBytes).entries()) {
      const plaintext = await readChunk(byteCount, index * CHUNK_SIZE_BYTES);
      invariant(plaintext.length === byteCount, `Read ${plaintext.length} of ${byteCount} bytes.`);
      const additionalData = buildAdditionalData(header, chunkIndex, sizeBytes);
      await output.writeBytes(await cipher.encryptBytes(plaintext, additionalData));
      chunkIndex += 1;
    }
  }

  await output.writeBytes(header);
  return {
    writeEntry,
    async writeJson(value) {
      const bytes = new TextEncoder().encode(JSON.stringify(value));
      await output.writeBytes(encodeUint32(bytes.length));
      await writeEntry(bytes.length, async (byteCount, offset) =>
        bytes.slice(offset, offset + byteCount),
      );
    },
  };
}
