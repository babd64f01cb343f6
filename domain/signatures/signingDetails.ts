import { calculateLineNetPence } from '@/domain/costs/totals';
import type { Document } from '@/domain/document/schema';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { CAUSE_LABELS, DAMP_TYPE_LABELS, type Defect } from '@/domain/findings/schema';
import { sortDefectsBySeverity } from '@/domain/findings/severity';
import { formatPence } from '@/domain/format/numbers';
import { isBlank, joinParts } from '@/domain/format/text';
import { describeTreatmentExtent } from '@/domain/treatments/formatTreatment';
import { describeGuarantee } from '@/domain/treatments/guarantee';
import type { Treatment } from '@/domain/treatments/schema';
import { formatFanName } from '@/domain/ventilation/formatAirflow';
import { AIRFLOW_RESULT_LABELS, getFanResult } from '@/domain/ventilation/results';

export interface SigningDetail {
  label: string;
  paragraphs: string[];
}

function describeDefect(defect: Defect, { type, rooms }: Document): string {
  const severity = getDefectTerms(type).severityLabels[defect.severity].toLowerCase();
  const text = joinParts([defect.cause && CAUSE_LABELS[defect.cause], defect.description], '. ');
  return joinParts([`${formatDefectLocation(defect, rooms)} (${severity})`, text], ': ');
}

function describeTreatment(treatment: Treatment): string {
  const work = joinParts([treatment.method, describeTreatmentExtent(treatment)], ' · ');
  return joinParts([treatment.area, work], ': ');
}

/** Returns the content of `document` that a signer reads, without its empty sections. */
export function listSigningDetails(document: Document): SigningDetail[] {
  const { type, dampTypes, defects, treatments, fans, costLines, certificate } = document;
  const isCertificate = type === 'dampCert';
  const details: SigningDetail[] = [
    {
      label: isCertificate ? 'Covers' : 'Damp found',
      paragraphs: [dampTypes.map((dampType) => DAMP_TYPE_LABELS[dampType]).join(', ')],
    },
    {
      label: isCertificate ? 'Description of the work' : 'Summary',
      paragraphs: [document.findings],
    },
    {
      label: getDefectTerms(type).heading,
      paragraphs: sortDefectsBySeverity(defects).map((defect) => describeDefect(defect, document)),
    },
    { label: 'Treatments', paragraphs: treatments.map(describeTreatment) },
    { label: 'Guarantee', paragraphs: [describeGuarantee(certificate) ?? ''] },
    { label: 'Aftercare', paragraphs: [certificate.aftercare] },
    {
      label: 'Fans',
      paragraphs: fans.map(
        (fan) => `${formatFanName(fan)}: ${AIRFLOW_RESULT_LABELS[getFanResult(fan)]}`,
      ),
    },
    { label: 'Recommendations', paragraphs: [document.recommendations] },
    {
      label: 'Estimated costs, net',
      paragraphs: costLines.map((line) =>
        joinParts([line.description, formatPence(calculateLineNetPence(line))], ': '),
      ),
    },
  ];
  return details.filter(({ paragraphs }) => !paragraphs.every(isBlank));
}
