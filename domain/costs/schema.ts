import { z } from 'zod';
import { idSchema } from '@/domain/primitives';

export const priceItemSchema = z.object({
  id: idSchema,
  description: z.string(),
  /** For example "m" or "m²". Empty for a plain count. */
  unit: z.string(),
  unitPricePence: z.int(),
  vatApplies: z.boolean(),
});
export type PriceItem = z.infer<typeof priceItemSchema>;

export const costLineSchema = priceItemSchema.extend({ quantityThousandths: z.int() });
export type CostLine = z.infer<typeof costLineSchema>;
