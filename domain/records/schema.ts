import { z } from 'zod';
import { companySchema, engineerSchema } from '@/domain/company/schema';
import { priceItemSchema } from '@/domain/costs/schema';
import { documentSchema } from '@/domain/document/schema';
import { equipmentSchema } from '@/domain/equipment/schema';
import { phraseSchema } from '@/domain/phrases/schema';
import { templateSchema } from '@/domain/templates/schema';

/** The version of `storedRecordSchema`. Autosave, backup and sync store it with their records. */
export const RECORD_SCHEMA_VERSION = 1;

/** One unit of user data, as it is saved, backed up and synchronised. */
export const storedRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('company'), value: companySchema }),
  z.object({ kind: z.literal('engineer'), value: engineerSchema }),
  z.object({ kind: z.literal('equipment'), value: equipmentSchema }),
  z.object({ kind: z.literal('template'), value: templateSchema }),
  z.object({ kind: z.literal('phrase'), value: phraseSchema }),
  z.object({ kind: z.literal('priceItem'), value: priceItemSchema }),
  z.object({ kind: z.literal('document'), value: documentSchema }),
]);
export type StoredRecord = z.infer<typeof storedRecordSchema>;
export type RecordKind = StoredRecord['kind'];
export type RecordValue<Kind extends RecordKind> = Extract<StoredRecord, { kind: Kind }>['value'];

export const RECORD_KINDS: RecordKind[] = storedRecordSchema.options.map(
  ({ shape }) => shape.kind.value,
);

export interface RecordKey {
  kind: RecordKind;
  id: string;
}
