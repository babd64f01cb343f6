import { z } from 'zod';
import { idSchema } from '@/domain/primitives';
import { RECORD_KINDS, storedRecordSchema } from '@/domain/records/schema';

const versionVectorSchema = z.record(idSchema, z.int().positive());

/** The user's change that produced the content of a version. Merging and renumbering keep it. */
const editSchema = z.object({
  id: idSchema,
  /** This edit and every change that the user had received before making it. */
  vector: versionVectorSchema,
  /** The number of documents on the editing device. A newly set-up device has the fewest. */
  documentCount: z.int().nonnegative(),
});
export type Edit = z.infer<typeof editSchema>;

/** One immutable state of a record, as it is written to the sync store. */
export const recordVersionSchema = z
  .object({
    kind: z.enum(RECORD_KINDS),
    id: idSchema,
    versionId: idSchema,
    /** `edit.vector` and every change that has been merged into this version since. */
    vector: versionVectorSchema,
    edit: editSchema,
    /** Null for a tombstone. */
    record: storedRecordSchema.nullable(),
  })
  .refine(
    ({ kind, id, record }) => record === null || (record.kind === kind && record.value.id === id),
  );
export type RecordVersion = z.infer<typeof recordVersionSchema>;

export type VersionMetadata = Omit<RecordVersion, 'record'>;
export type VersionKey = Pick<RecordVersion, 'kind' | 'id' | 'versionId'>;
