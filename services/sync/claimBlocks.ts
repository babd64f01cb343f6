import { documentTypeSchema, type DocumentType } from '@/domain/document/documentTypes';
import {
  BLOCK_SIZE,
  getBlockIndex,
  getClaimPath,
  getReleasePath,
  listClaims,
  listReleasedNumbers,
  selectBlockIndex,
} from '@/domain/sync/numberingBlocks';
import { raiseCounter, readCounter } from '@/services/database/counterRepository';
import type { Transaction } from '@/services/database/database';
import { loadDeviceId } from './identity';
import type { SyncRun } from './syncRun';

const EMPTY_CONTENT = '{}';

/** Moves this device's counter past a number that another device allocated in the same block. */
export async function skipSequenceNumber(
  transaction: Transaction,
  type: DocumentType,
  sequenceNumber: number,
): Promise<void> {
  const counter = await readCounter(transaction.orm, type);
  if (sequenceNumber > counter && getBlockIndex(sequenceNumber) === getBlockIndex(counter + 1)) {
    await raiseCounter(transaction, type, sequenceNumber);
  }
}

async function claimBlock(
  { database, store }: SyncRun,
  type: DocumentType,
  deviceId: string,
  paths: string[],
): Promise<void> {
  const counter = await database.runTransaction(async (transaction) => {
    for (const sequenceNumber of listReleasedNumbers(paths, type)) {
      await skipSequenceNumber(transaction, type, sequenceNumber);
    }
    return readCounter(transaction.orm, type);
  });

  const currentIndex = getBlockIndex(counter + 1);
  const blockIndex = selectBlockIndex(
    { blockIndex: currentIndex, deviceId },
    listClaims(paths, type),
  );
  if (blockIndex !== currentIndex) {
    const releasePath = getReleasePath(type, counter);
    if (counter % BLOCK_SIZE > 0 && !paths.includes(releasePath)) {
      await store.writeText(releasePath, EMPTY_CONTENT);
    }
    await database.runTransaction((transaction) =>
      raiseCounter(transaction, type, blockIndex * BLOCK_SIZE),
    );
  }

  const claimPath = getClaimPath(type, { blockIndex, deviceId });
  if (!paths.includes(claimPath)) await store.writeText(claimPath, EMPTY_CONTENT);
}

/**
 * Claims the block that each reference counter is in, or raises the counter to a free block. That
 * also covers a counter which a restore, the user or 10,000 documents moved into another block.
 */
export async function claimBlocks(run: SyncRun, paths: string[]): Promise<void> {
  const deviceId = await loadDeviceId(run);
  for (const type of documentTypeSchema.options) await claimBlock(run, type, deviceId, paths);
}
