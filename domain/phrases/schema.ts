import { z } from 'zod';
import { idSchema, listKeys } from '@/domain/primitives';

export const PHRASE_CATEGORY_LABELS = {
  finding: 'Findings',
  recommendation: 'Recommendations',
  limitation: 'Limitations',
} as const;
export type PhraseCategory = keyof typeof PHRASE_CATEGORY_LABELS;

export const phraseSchema = z.object({
  id: idSchema,
  category: z.enum(listKeys(PHRASE_CATEGORY_LABELS)),
  text: z.string(),
});
export type Phrase = z.infer<typeof phraseSchema>;
