import { describeCostLine, formatVatRate } from '@/domain/costs/formatCosts';
import { calculateCostTotals, calculateLineNetPence } from '@/domain/costs/totals';
import type { Document } from '@/domain/document/schema';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { formatDampTypes } from '@/domain/findings/formatDampTypes';
import { CAUSE_LABELS } from '@/domain/findings/schema';
import { sortDefectsBySeverity } from '@/domain/findings/severity';
import { formatPence } from '@/domain/format/numbers';
import { isBlank, joinParts } from '@/domain/format/text';
import type { TemplateText } from '@/domain/templates/schema';
import { describeTreatmentExtent } from '@/domain/treatments/formatTreatment';
import { describeGuarantee } from '@/domain/treatments/guarantee';
import { formatFanName } from '@/domain/ventilation/formatAirflow';
import { AIRFLOW_RESULT_LABELS, getFanResult } from '@/domain/ventilation/results';

interface SigningEntry {
  heading?: string;
  /** An amount or a result, shown beside `heading`. */
  value?: string;
  text?: string;
}

export interface SigningSection {
  title: string;
  entries: SigningEntry[];
}

function listDefectEntries({ type, rooms, defects }: Document): SigningEntry[] {
  return sortDefectsBySeverity(defects).map((defect) => ({
    heading: joinParts(
      [formatDefectLocation(defect, rooms), defect.cause && CAUSE_LABELS[defect.cause]],
      ' · ',
    ),
    value: getDefectTerms(type).severityLabels[defect.severity],
    text: joinParts([defect.description, defect.action], '\n'),
  }));
}

function listTreatmentEntries({ treatments }: Document): SigningEntry[] {
  return treatments.map((treatment) => ({
    heading: treatment.area,
    text: joinParts(
      [treatment.method, treatment.product, describeTreatmentExtent(treatment)],
      ' · ',
    ),
  }));
}

function listFanEntries({ fans }: Document): SigningEntry[] {
  return fans.map((fan) => ({
    heading: formatFanName(fan),
    value: AIRFLOW_RESULT_LABELS[getFanResult(fan)],
  }));
}

function listCostEntries(document: Document): SigningEntry[] {
  const { vatPence } = calculateCostTotals(document);
  const lineEntries = document.costLines.map((line) => ({
    heading: line.description,
    value: formatPence(calculateLineNetPence(line)),
    text: describeCostLine(line),
  }));
  const vatEntry = {
    heading: `VAT at ${formatVatRate(document.vatRatePercent)}`,
    value: formatPence(vatPence),
  };
  return vatPence === 0 ? lineEntries : [...lineEntries, vatEntry];
}

function hasContent({ entries }: SigningSection): boolean {
  return entries.some((entry) => !Object.values(entry).every(isBlank));
}

/** Returns what the signer of `document` reads, in order and without its empty sections. */
export function listSigningSections(document: Document, template: TemplateText): SigningSection[] {
  const dampTypes = formatDampTypes(document.dampTypes);
  return [
    { title: 'Summary', entries: [{ heading: dampTypes, text: document.findings }] },
    { title: getDefectTerms(document.type).heading, entries: listDefectEntries(document) },
    { title: 'Treatments', entries: listTreatmentEntries(document) },
    { title: 'Guarantee', entries: [{ text: describeGuarantee(document.certificate) ?? '' }] },
    { title: 'Aftercare', entries: [{ text: document.certificate.aftercare }] },
    { title: 'Fans', entries: listFanEntries(document) },
    { title: 'Recommendations', entries: [{ text: document.recommendations }] },
    { title: 'Estimated costs', entries: listCostEntries(document) },
    { title: 'Engineer’s declaration', entries: [{ text: template.wording }] },
    { title: 'Terms and conditions', entries: [{ text: template.terms }] },
  ].filter(hasContent);
}
