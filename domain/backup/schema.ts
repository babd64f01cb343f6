import { z } from 'zod';
import { instantSchema } from '@/domain/primitives';
import { APPEARANCES } from '@/domain/settings/appearance';

const countSchema = z.int().nonnegative();

/** What a backup or a device holds, as the restore screen compares it. */
const dataSummarySchema = z.object({
  companyName: z.string(),
  documentCount: countSchema,
  photoCount: countSchema,
  equipmentCount: countSchema,
});
export type DataSummary = z.infer<typeof dataSummarySchema>;

/** The part of the manifest that every record schema version shares. */
export const manifestVersionSchema = z.object({ recordSchemaVersion: z.int().positive() });

export const manifestSchema = manifestVersionSchema.extend({
  createdAt: instantSchema,
  summary: dataSummarySchema,
  recordCount: countSchema,
  counters: z.array(z.object({ name: z.string().max(200), value: countSchema })),
  settings: z.object({
    appearance: z.enum(APPEARANCES),
    trialStartedAt: instantSchema.nullable(),
    lastBackupAt: instantSchema.nullable(),
  }),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The reader checks `path` and `sizeBytes` itself, so that it can name each refusal. */
export const fileIndexSchema = z.array(
  z.object({
    path: z.string(),
    /** Null for a file that was already missing on the device that made the backup. */
    sizeBytes: z.number().nonnegative().nullable(),
  }),
);
export type IndexedFile = z.infer<typeof fileIndexSchema>[number];
