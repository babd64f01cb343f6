import { z } from 'zod';
import { companySchema, engineerSchema } from '@/domain/company/schema';
import { outsideAirSchema, roomAirSchema } from '@/domain/condensation/schema';
import { costLineSchema } from '@/domain/costs/schema';
import { equipmentSchema } from '@/domain/equipment/schema';
import {
  DAMP_TYPE_LABELS,
  defectSchema,
  exteriorChecklistSchema,
  inspectionSchema,
} from '@/domain/findings/schema';
import { readingSchema } from '@/domain/moisture/schema';
import { photoSchema } from '@/domain/photos/schema';
import { placementSchema, planSchema } from '@/domain/plan/schema';
import {
  calendarDateSchema,
  filePathSchema,
  idSchema,
  instantSchema,
  listKeys,
} from '@/domain/primitives';
import { signatureSchema } from '@/domain/signatures/schema';
import { templateTextSchema } from '@/domain/templates/schema';
import { certificateSchema, treatmentSchema } from '@/domain/treatments/schema';
import { fanSchema, ventilationSchema } from '@/domain/ventilation/schema';
import { documentTypeSchema } from './documentTypes';

export const STATUS_LABELS = { draft: 'Draft', issued: 'Issued', void: 'Void' } as const;
export type DocumentStatus = keyof typeof STATUS_LABELS;

export const PROPERTY_TYPE_LABELS = {
  residential: 'Residential',
  commercial: 'Commercial',
} as const;

const roomSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** 0 is the ground floor and -1 the cellar. */
  storey: z.int(),
  plan: planSchema.nullable(),
  /** Null until the user arranges the room. Such a room is positioned automatically. */
  placement: placementSchema.nullable(),
  air: roomAirSchema,
});
export type Room = z.infer<typeof roomSchema>;

/** Everything that a report prints besides the document. */
const brandingSchema = z.object({
  company: companySchema,
  engineer: engineerSchema.pick({ name: true, qualification: true }),
  template: templateTextSchema,
});
export type Branding = z.infer<typeof brandingSchema>;

const issuedPdfSchema = z.object({
  path: filePathSchema,
  pageCount: z.int(),
  sizeBytes: z.int(),
});
export type IssuedPdf = z.infer<typeof issuedPdfSchema>;

/** The child entities of a document. The array order is the display order. */
const collectionsSchema = z.object({
  rooms: z.array(roomSchema),
  readings: z.array(readingSchema),
  defects: z.array(defectSchema),
  fans: z.array(fanSchema),
  treatments: z.array(treatmentSchema),
  costLines: z.array(costLineSchema),
  photos: z.array(photoSchema),
  signatures: z.array(signatureSchema),
  /** Copies of the meters and instruments as they were when picked. */
  equipment: z.array(equipmentSchema),
});
export type Collections = z.infer<typeof collectionsSchema>;
export type CollectionName = keyof Collections;
export type CollectionItem<Name extends CollectionName> = Collections[Name][number];

/** The fields that the editor changes. */
const fieldsSchema = z.object({
  customerName: z.string(),
  customerPhone: z.string(),
  customerEmail: z.string(),
  propertyLine1: z.string(),
  propertyLine2: z.string(),
  town: z.string(),
  /** Normalised when valid, and otherwise as typed. */
  postcode: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  propertyType: z.enum(listKeys(PROPERTY_TYPE_LABELS)),
  inspectionDate: calendarDateSchema,
  dampTypes: z.array(z.enum(listKeys(DAMP_TYPE_LABELS))),
  findings: z.string(),
  recommendations: z.string(),
  inspection: inspectionSchema,
  outsideAir: outsideAirSchema,
  exteriorChecklist: exteriorChecklistSchema,
  certificate: certificateSchema,
  ventilation: ventilationSchema,
  vatRatePercent: z.number().min(0).max(100),
  coverPhotoId: idSchema.nullable(),
  /** The item of `equipment` that new moisture readings use. */
  meterId: idSchema.nullable(),
  /** The item of `equipment` that measured the airflow. */
  instrumentId: idSchema.nullable(),
});
export type DocumentFields = z.infer<typeof fieldsSchema>;

export const documentSchema = z.object({
  id: idSchema,
  type: documentTypeSchema,
  status: z.enum(listKeys(STATUS_LABELS)),
  /** The result of `formatReference` for `type`, `sequenceNumber` and `revision`. */
  reference: z.string().regex(/^[A-Z]{2}-\d{4,}(-R\d+)?$/),
  sequenceNumber: z.int().positive(),
  revision: z.int().nonnegative(),
  /** The id of revision 0, which every revision of a document shares. */
  originalId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  issuedAt: instantSchema.nullable(),
  issuedBranding: brandingSchema.nullable(),
  issuedPdf: issuedPdfSchema.nullable(),
  voidedAt: instantSchema.nullable(),
  voidReason: z.string(),
  /** Identifies this state of the document. Every change assigns a new token. */
  saveToken: idSchema,
  ...fieldsSchema.shape,
  ...collectionsSchema.shape,
});
export type Document = z.infer<typeof documentSchema>;
