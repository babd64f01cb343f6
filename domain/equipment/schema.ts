import { z } from 'zod';
import { thresholdsSchema } from '@/domain/moisture/schema';
import { calendarDateSchema, idSchema, listKeys } from '@/domain/primitives';

export const EQUIPMENT_KIND_LABELS = {
  dampMeter: 'Damp meter',
  fan: 'Fan',
  anemometer: 'Anemometer',
  other: 'Other instrument',
} as const;
export type EquipmentKind = keyof typeof EQUIPMENT_KIND_LABELS;

export const equipmentSchema = z.object({
  id: idSchema,
  kind: z.enum(listKeys(EQUIPMENT_KIND_LABELS)),
  make: z.string(),
  model: z.string(),
  serial: z.string(),
  calibrationDate: calendarDateSchema.nullable(),
  calibrationCertRef: z.string(),
  /** Null selects `DEFAULT_WME_THRESHOLDS`. */
  wmeThresholds: thresholdsSchema.nullable(),
  /** Null leaves relative readings without a band. */
  relativeThresholds: thresholdsSchema.nullable(),
  archived: z.boolean(),
});
export type Equipment = z.infer<typeof equipmentSchema>;
