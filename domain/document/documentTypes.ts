import { z } from 'zod';

export const documentTypeSchema = z.enum(['dampSurvey', 'dampCert', 'ventCert', 'conditionReport']);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export type EditorTab =
  | 'Property'
  | 'Rooms'
  | 'Readings'
  | 'Findings'
  | 'Treatments'
  | 'Ventilation'
  | 'Costs'
  | 'Photos'
  | 'Signatures';

export type ReportSection =
  | 'summary'
  | 'roomResults'
  | 'inspection'
  | 'exterior'
  | 'treatments'
  | 'aftercare'
  | 'storeyPlans'
  | 'rooms'
  | 'defects'
  | 'ventilation'
  | 'wholeDwelling'
  | 'installationChecklist'
  | 'observations'
  | 'recommendations'
  | 'costs'
  | 'photos'
  | 'equipment'
  | 'declaration'
  | 'terms';

export interface DocumentTypeDefinition {
  label: string;
  /** The heading of the PDF. */
  reportTitle: string;
  description: string;
  prefix: string;
  tabs: EditorTab[];
  requiresRoom: boolean;
  requiresCustomerSignature: boolean;
  /** In print order. A section with no content is omitted. */
  reportSections: ReportSection[];
}

export const DOCUMENT_TYPES: Record<DocumentType, DocumentTypeDefinition> = {
  dampSurvey: {
    label: 'Damp survey',
    reportTitle: 'Damp survey report',
    description: 'Rooms, plan, readings and advice',
    prefix: 'DS',
    tabs: ['Property', 'Rooms', 'Readings', 'Findings', 'Costs', 'Photos', 'Signatures'],
    requiresRoom: true,
    requiresCustomerSignature: false,
    reportSections: [
      'summary',
      'roomResults',
      'inspection',
      'exterior',
      'storeyPlans',
      'rooms',
      'defects',
      'ventilation',
      'photos',
      'equipment',
      'recommendations',
      'costs',
      'declaration',
      'terms',
    ],
  },
  dampCert: {
    label: 'Damp certificate',
    reportTitle: 'Damp proofing certificate',
    description: 'Treatment done and its guarantee',
    prefix: 'DC',
    tabs: ['Property', 'Treatments', 'Rooms', 'Readings', 'Photos', 'Signatures'],
    requiresRoom: false,
    requiresCustomerSignature: true,
    reportSections: [
      'treatments',
      'aftercare',
      'declaration',
      'storeyPlans',
      'rooms',
      'photos',
      'inspection',
      'equipment',
      'terms',
    ],
  },
  ventCert: {
    label: 'Ventilation certificate',
    reportTitle: 'Ventilation certificate',
    description: 'Fans and measured airflow',
    prefix: 'VC',
    tabs: ['Property', 'Ventilation', 'Findings', 'Photos', 'Signatures'],
    requiresRoom: false,
    requiresCustomerSignature: false,
    reportSections: [
      'ventilation',
      'wholeDwelling',
      'installationChecklist',
      'equipment',
      'observations',
      'recommendations',
      'declaration',
      'photos',
      'terms',
    ],
  },
  conditionReport: {
    label: 'Condition report',
    reportTitle: 'Property condition report',
    description: 'Defects, photos and estimated costs',
    prefix: 'CR',
    tabs: ['Property', 'Rooms', 'Findings', 'Costs', 'Photos', 'Signatures'],
    requiresRoom: false,
    requiresCustomerSignature: true,
    reportSections: [
      'summary',
      'inspection',
      'exterior',
      'defects',
      'storeyPlans',
      'rooms',
      'photos',
      'recommendations',
      'costs',
      'declaration',
      'terms',
    ],
  },
};

export function hasTab(type: DocumentType, tab: EditorTab): boolean {
  return DOCUMENT_TYPES[type].tabs.includes(tab);
}
