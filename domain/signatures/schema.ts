import { z } from 'zod';
import {
  filePathSchema,
  idSchema,
  instantSchema,
  listKeys,
  pointSchema,
} from '@/domain/primitives';
import { templateTextSchema } from '@/domain/templates/schema';

export const SIGNATURE_ROLE_LABELS = { engineer: 'Engineer', customer: 'Customer' } as const;
export type SignatureRole = keyof typeof SIGNATURE_ROLE_LABELS;

/** The text fields that every document needs before it can be issued. */
export const requiredFieldSchema = z.enum(['propertyLine1', 'postcode', 'customerName']);
export type RequiredField = z.infer<typeof requiredFieldSchema>;

export const signatureImageSchema = z.object({
  imagePath: filePathSchema,
  strokes: z.array(z.array(pointSchema)),
});
export type SignatureImage = z.infer<typeof signatureImageSchema>;

export const signatureSchema = signatureImageSchema.extend({
  id: idSchema,
  role: z.enum(listKeys(SIGNATURE_ROLE_LABELS)),
  signerName: z.string(),
  signedAt: instantSchema,
  /** The wording and terms that a customer signed. Null for an engineer. */
  signedTemplate: templateTextSchema.nullable(),
  /** The required fields that were missing when a customer signed. They stay editable. */
  editableFields: z.array(requiredFieldSchema),
});
export type Signature = z.infer<typeof signatureSchema>;
