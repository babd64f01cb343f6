import { isCalibrationOverdue } from '@/domain/equipment/calibration';
import type { Equipment } from '@/domain/equipment/schema';
import { isBlank } from '@/domain/format/text';
import { normalizePostcode } from '@/domain/input/normalizePostcode';
import { listKeys } from '@/domain/primitives';
import {
  requiredFieldSchema,
  type RequiredField,
  type Signature,
  type SignatureRole,
} from '@/domain/signatures/schema';
import { DOCUMENT_TYPES, type EditorTab } from './documentTypes';
import type { Document } from './schema';

export type RequirementName = RequiredField | 'room' | 'engineerSignature' | 'customerSignature';

export interface Requirement {
  label: string;
  actionLabel: string;
  tab: EditorTab;
  isMissing(document: Document): boolean;
}

export function findSignature(
  { signatures }: Pick<Document, 'signatures'>,
  role: SignatureRole,
): Signature | undefined {
  return signatures.find((signature) => signature.role === role);
}

export const REQUIREMENTS: Record<RequirementName, Requirement> = {
  propertyLine1: {
    label: 'Address',
    actionLabel: 'Add address',
    tab: 'Property',
    isMissing: ({ propertyLine1 }) => isBlank(propertyLine1),
  },
  postcode: {
    label: 'Postcode',
    actionLabel: 'Add postcode',
    tab: 'Property',
    isMissing: ({ postcode }) => normalizePostcode(postcode) === null,
  },
  customerName: {
    label: 'Customer name',
    actionLabel: 'Add customer name',
    tab: 'Property',
    isMissing: ({ customerName }) => isBlank(customerName),
  },
  room: {
    label: 'At least one room',
    actionLabel: 'Add a room',
    tab: 'Rooms',
    isMissing: ({ type, rooms }) => DOCUMENT_TYPES[type].requiresRoom && rooms.length === 0,
  },
  engineerSignature: {
    label: 'Engineer signature',
    actionLabel: 'Add engineer signature',
    tab: 'Signatures',
    isMissing: (document) => !findSignature(document, 'engineer'),
  },
  customerSignature: {
    label: 'Customer signature',
    actionLabel: 'Add customer signature',
    tab: 'Signatures',
    isMissing: (document) =>
      DOCUMENT_TYPES[document.type].requiresCustomerSignature &&
      !findSignature(document, 'customer'),
  },
};

/** Returns the requirements that block issuing `document`, in editor order. */
export function listMissingRequirements(document: Document): RequirementName[] {
  return listKeys(REQUIREMENTS).filter((name) => REQUIREMENTS[name].isMissing(document));
}

export function listMissingFields(document: Document): RequiredField[] {
  return requiredFieldSchema.options.filter((name) => REQUIREMENTS[name].isMissing(document));
}

/** Returns the equipment whose calibration was overdue on the inspection date. It does not block. */
export function listOverdueEquipment({
  equipment,
  inspectionDate,
}: Pick<Document, 'equipment' | 'inspectionDate'>): Equipment[] {
  return equipment.filter((item) => isCalibrationOverdue(item, inspectionDate));
}
