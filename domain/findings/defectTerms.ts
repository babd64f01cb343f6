import type { DocumentType } from '@/domain/document/documentTypes';
import { SEVERITY_LABELS, type Severity } from './schema';

const PRIORITY_LABELS: Record<Severity, string> = {
  low: 'Routine',
  medium: 'Soon',
  high: 'Urgent',
};

/** The words in which a document type presents a `Defect`. */
export interface DefectTerms {
  noun: string;
  heading: string;
  severityName: string;
  severityLabels: Record<Severity, string>;
}

const FINDING_TERMS: DefectTerms = {
  noun: 'finding',
  heading: 'Findings',
  severityName: 'Priority',
  severityLabels: PRIORITY_LABELS,
};

const DEFECT_TERMS: DefectTerms = {
  noun: 'defect',
  heading: 'Defects',
  severityName: 'Severity',
  severityLabels: SEVERITY_LABELS,
};

export function getDefectTerms(type: DocumentType): DefectTerms {
  return type === 'conditionReport' ? DEFECT_TERMS : FINDING_TERMS;
}
