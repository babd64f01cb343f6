import type { DocumentType } from '@/domain/document/documentTypes';

/** Block 0 holds the sequence numbers 1 to 10,000, and block 1 holds 10,001 to 20,000. */
export const BLOCK_SIZE = 10_000;

const CLAIM_PATH_PATTERN = /^claim\.(\w+)\.(\d{1,9})\.([\w-]+)\.json$/;
const RELEASE_PATH_PATTERN = /^release\.(\w+)\.(\d{1,13})\.json$/;

/** A device's announcement that it numbers one document type from `blockIndex`. */
export interface BlockClaim {
  blockIndex: number;
  deviceId: string;
}

export function getBlockIndex(sequenceNumber: number): number {
  return Math.floor((sequenceNumber - 1) / BLOCK_SIZE);
}

// A claim or a release is wholly in its path, so a listing reveals it with no download.

export function getClaimPath(type: DocumentType, { blockIndex, deviceId }: BlockClaim): string {
  return `claim.${type}.${blockIndex}.${deviceId}.json`;
}

/** A release announces that a device left a block after using it up to `lastSequenceNumber`. */
export function getReleasePath(type: DocumentType, lastSequenceNumber: number): string {
  return `release.${type}.${lastSequenceNumber}.json`;
}

export function listClaims(paths: string[], type: DocumentType): BlockClaim[] {
  return paths.flatMap((path) => {
    const match = CLAIM_PATH_PATTERN.exec(path);
    return match?.[1] === type ? [{ blockIndex: Number(match[2]), deviceId: match[3] }] : [];
  });
}

export function listReleasedNumbers(paths: string[], type: DocumentType): number[] {
  return paths.flatMap((path) => {
    const match = RELEASE_PATH_PATTERN.exec(path);
    return match?.[1] === type ? [Number(match[2])] : [];
  });
}

/**
 * Returns `current.blockIndex` when the device may keep that block, and otherwise the next unclaimed
 * one. A device that has not claimed the block yields to any claim. Of two claims, the lower id wins.
 */
export function selectBlockIndex(current: BlockClaim, claims: BlockClaim[]): number {
  const claimantIds = claims
    .filter(({ blockIndex }) => blockIndex === current.blockIndex)
    .map(({ deviceId }) => deviceId);
  const [ownerId = current.deviceId] = claimantIds.sort();
  if (ownerId === current.deviceId) return current.blockIndex;

  const claimedIndices = new Set(claims.map(({ blockIndex }) => blockIndex));
  let blockIndex = current.blockIndex;
  while (claimedIndices.has(blockIndex)) blockIndex += 1;
  return blockIndex;
}
