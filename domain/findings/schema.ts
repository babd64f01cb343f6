import { z } from 'zod';
import { idSchema, listKeys } from '@/domain/primitives';

export const DAMP_TYPE_LABELS = {
  rising: 'Rising damp',
  penetrating: 'Penetrating damp',
  condensation: 'Condensation',
  relatedWork: 'Related remedial work',
} as const;
export type DampType = keyof typeof DAMP_TYPE_LABELS;

export const CAUSE_LABELS = {
  rising: 'Rising damp',
  penetrating: 'Penetrating damp',
  condensation: 'Condensation',
  leak: 'Leak',
  bridgedDpc: 'Bridged damp-proof course',
  salts: 'Salt contamination',
  timberDecay: 'Timber decay',
  other: 'Other cause',
  noneFound: 'None found',
} as const;

/** In ascending order. */
export const SEVERITY_LABELS = { low: 'Low', medium: 'Medium', high: 'High' } as const;
export type Severity = keyof typeof SEVERITY_LABELS;

export const EXTERIOR_ELEMENT_LABELS = {
  roof: 'Roof',
  gutters: 'Gutters',
  walls: 'Outside walls',
  groundLevels: 'Ground levels',
  dampProofCourse: 'Damp-proof course',
  airBricks: 'Air bricks',
} as const;
const exteriorElementSchema = z.enum(listKeys(EXTERIOR_ELEMENT_LABELS));

export const EXTERIOR_RESULT_LABELS = {
  satisfactory: 'Satisfactory',
  defective: 'Defective',
  notInspected: 'Not inspected',
} as const;
export type ExteriorResult = keyof typeof EXTERIOR_RESULT_LABELS;

export const exteriorChecklistSchema = z.partialRecord(
  exteriorElementSchema,
  z.enum(listKeys(EXTERIOR_RESULT_LABELS)),
);

/** A survey's finding or a condition report's defect. A survey presents `severity` as priority. */
export const defectSchema = z.object({
  id: idSchema,
  roomId: idSchema.nullable(),
  exteriorElement: exteriorElementSchema.nullable(),
  cause: z.enum(listKeys(CAUSE_LABELS)).nullable(),
  description: z.string(),
  action: z.string(),
  severity: z.enum(listKeys(SEVERITY_LABELS)),
});
export type Defect = z.infer<typeof defectSchema>;

export const inspectionSchema = z.object({
  purpose: z.string(),
  weather: z.string(),
  occupancy: z.string(),
  construction: z.string(),
  limitations: z.string(),
});
