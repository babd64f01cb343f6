import { z } from 'zod';
import { filePathSchema } from '@/domain/primitives';
import { signatureImageSchema } from '@/domain/signatures/schema';

// A device has one company and one engineer. Fixed ids let the user's devices share both records.
export const COMPANY_ID = 'company';
export const ENGINEER_ID = 'engineer';

export const STANDARD_VAT_RATE_PERCENT = 20;

const accreditationSchema = z.object({
  name: z.string(),
  badgePath: filePathSchema.nullable(),
});
export type Accreditation = z.infer<typeof accreditationSchema>;

export const companySchema = z.object({
  id: z.literal(COMPANY_ID),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  isVatRegistered: z.boolean(),
  vatNumber: z.string(),
  showVatNumber: z.boolean(),
  defaultVatRatePercent: z.number().min(0).max(100),
  logoPath: filePathSchema.nullable(),
  accreditations: z.array(accreditationSchema),
  brandColor: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
});
export type Company = z.infer<typeof companySchema>;

export const engineerSchema = z.object({
  id: z.literal(ENGINEER_ID),
  name: z.string(),
  qualification: z.string(),
  savedSignature: signatureImageSchema.nullable(),
});
export type Engineer = z.infer<typeof engineerSchema>;

export interface Profile {
  company: Company;
  engineer: Engineer;
}
