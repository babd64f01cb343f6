import { z } from 'zod';
import { calendarDateSchema, idSchema } from '@/domain/primitives';

export const treatmentSchema = z.object({
  id: idSchema,
  roomId: idSchema.nullable(),
  area: z.string(),
  method: z.string(),
  product: z.string(),
  lengthM: z.number().nullable(),
  replasterHeightM: z.number().nullable(),
});
export type Treatment = z.infer<typeof treatmentSchema>;

export const certificateSchema = z.object({
  completionDate: calendarDateSchema.nullable(),
  /** Null when the work has no guarantee. The period starts on `completionDate`. */
  guaranteeYears: z.int().nullable(),
  aftercare: z.string(),
  surveyReference: z.string(),
});
export type Certificate = z.infer<typeof certificateSchema>;
