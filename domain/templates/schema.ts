import { z } from 'zod';
import { documentTypeSchema } from '@/domain/document/documentTypes';

export const templateTextSchema = z.object({ wording: z.string(), terms: z.string() });
export type TemplateText = z.infer<typeof templateTextSchema>;

/** Each document type has one template, whose id is that type. */
export const templateSchema = templateTextSchema.extend({ id: documentTypeSchema });
export type Template = z.infer<typeof templateSchema>;
