import { isEqual, orderBy } from 'es-toolkit';
import { getDocument, getIssueId, hasSameContent } from './recordContent';
import type { RecordVersion } from './schema';
import { includesVector, isNewerVector, joinVectors } from './versionVector';

export interface MergeResult {
  merged: RecordVersion;
  /** The version whose content lost to a concurrent edit. The caller must preserve that content. */
  loser: RecordVersion | null;
}

/** Ranks concurrent versions identically on every device. The first higher value wins. */
const RANK_CRITERIA: ((version: RecordVersion) => boolean | number | string)[] = [
  // An edit outranks a deletion.
  ({ record }) => record !== null,
  // An issued document outranks a draft. Voiding does not change the order of two separate issues.
  ({ record }) => getIssueId(record),
  ({ record }) => getDocument(record)?.status === 'void',
  // The profile of the device in daily use outranks one typed in to get past setup.
  ({ edit }) => edit.documentCount,
  ({ record }) => JSON.stringify(record).length,
  ({ edit }) => edit.id,
  ({ versionId }) => versionId,
];

function selectWinner(local: RecordVersion, incoming: RecordVersion): RecordVersion {
  if (isNewerVector(incoming.vector, local.vector)) return incoming;
  if (isNewerVector(local.vector, incoming.vector)) return local;

  // A side that has only merged or renumbered since the two diverged has no new content.
  const isLocalEditMerged = includesVector(incoming.vector, local.edit.vector);
  const isIncomingEditMerged = includesVector(local.vector, incoming.edit.vector);
  if (isLocalEditMerged !== isIncomingEditMerged) return isLocalEditMerged ? incoming : local;

  return orderBy([local, incoming], RANK_CRITERIA, ['desc'])[0];
}

/** Merges two versions of one record. `merged` takes `newVersionId` when it differs from both. */
export function mergeVersions(
  local: RecordVersion,
  incoming: RecordVersion,
  newVersionId: string,
): MergeResult {
  const winner = selectWinner(local, incoming);
  const other = winner === local ? incoming : local;
  const isSameContent = hasSameContent(local.record, incoming.record);

  const vector = joinVectors(local.vector, incoming.vector);
  const editVector = isSameContent
    ? joinVectors(local.edit.vector, incoming.edit.vector)
    : winner.edit.vector;
  const isUnchanged = isEqual([vector, editVector], [winner.vector, winner.edit.vector]);
  const merged = isUnchanged
    ? winner
    : { ...winner, versionId: newVersionId, vector, edit: { ...winner.edit, vector: editVector } };

  // Incoming content needs preserving only the first time that it is merged. Local content needs
  // it unless a user replaced it, also when another device has already resolved the conflict.
  const accountedVector = winner === local ? local.vector : incoming.edit.vector;
  const isConflict = !isSameContent && !includesVector(accountedVector, other.edit.vector);
  return { merged, loser: isConflict ? other : null };
}
