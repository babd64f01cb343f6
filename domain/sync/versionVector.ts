import { sum } from 'es-toolkit';

/** The number of changes that each replica has made to one record, by replica id. */
export type VersionVector = Record<string, number>;

export function incrementVector(vector: VersionVector, replicaId: string): VersionVector {
  return { ...vector, [replicaId]: (vector[replicaId] ?? 0) + 1 };
}

/** Returns the smallest vector that includes both `first` and `second`. */
export function joinVectors(first: VersionVector, second: VersionVector): VersionVector {
  const vector = { ...first };
  for (const [replicaId, changeCount] of Object.entries(second)) {
    vector[replicaId] = Math.max(vector[replicaId] ?? 0, changeCount);
  }
  return vector;
}

/** Returns true when `vector` has every change that `other` has. */
export function includesVector(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(
    ([replicaId, changeCount]) => (vector[replicaId] ?? 0) >= changeCount,
  );
}

/** Returns true when `vector` has every change that `other` has, and more. */
export function isNewerVector(vector: VersionVector, other: VersionVector): boolean {
  return includesVector(vector, other) && !includesVector(other, vector);
}

export function countChanges(vector: VersionVector): number {
  return sum(Object.values(vector));
}
