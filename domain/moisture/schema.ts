import { z } from 'zod';
import { idSchema, instantSchema, listKeys } from '@/domain/primitives';

export const SCALE_LABELS = { percentWME: '%WME', relative: 'Relative' } as const;
export type MoistureScale = keyof typeof SCALE_LABELS;

/** In ascending order of severity. */
export const BAND_LABELS = { dry: 'Dry', atRisk: 'At risk', wet: 'Wet' } as const;
export type MoistureBand = keyof typeof BAND_LABELS;

export const thresholdsSchema = z.object({ atRiskFrom: z.number(), wetFrom: z.number() });
export type Thresholds = z.infer<typeof thresholdsSchema>;

export const readingSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  /** An item of `Document.equipment`. */
  equipmentId: idSchema.nullable(),
  location: z.string(),
  value: z.number(),
  scale: z.enum(listKeys(SCALE_LABELS)),
  heightMm: z.number().nullable(),
  material: z.string(),
  takenAt: instantSchema,
});
export type Reading = z.infer<typeof readingSchema>;
