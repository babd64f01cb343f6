import { uniq } from 'es-toolkit';
import { findSignature } from '@/domain/document/issueRequirements';
import { PROPERTY_TYPE_LABELS, type Branding, type Document } from '@/domain/document/schema';
import { formatCoordinates } from '@/domain/format/address';
import { formatLongDate } from '@/domain/format/dates';
import { isBlank, joinParts } from '@/domain/format/text';
import { FAN_SYSTEM_LABELS, VENTILATION_PURPOSE_LABELS } from '@/domain/ventilation/schema';
import type { Fact } from '../html/facts';

function listVisitFacts(document: Document): Fact[] {
  const { certificate, fans, inspection, ventilation } = document;
  const visitDate = formatLongDate(document.inspectionDate);
  switch (document.type) {
    case 'dampCert':
      return [
        {
          label: 'Work completed',
          value: certificate.completionDate ? formatLongDate(certificate.completionDate) : '',
        },
        { label: 'Inspected', value: visitDate },
        { label: 'Survey reference', value: certificate.surveyReference },
      ];
    case 'ventCert':
      return [
        { label: 'Tested', value: visitDate },
        { label: 'Purpose', value: VENTILATION_PURPOSE_LABELS[ventilation.purpose] },
        {
          label: 'System',
          value: uniq(fans.map(({ system }) => FAN_SYSTEM_LABELS[system])).join('\n'),
        },
      ];
    default:
      return [
        { label: 'Inspected', value: visitDate },
        { label: 'Weather', value: inspection.weather },
      ];
  }
}

function describeIssue({ issuedAt, revision }: Document): string {
  const issueText = issuedAt ? `Issued ${formatLongDate(issuedAt)}` : 'Not yet issued';
  return joinParts([issueText, revision > 0 && issuedAt && 'Replaces earlier versions'], '\n');
}

function describePosition({ lat, lng }: Document): string {
  return lat === null || lng === null ? '' : `GPS ${formatCoordinates(lat, lng)}`;
}

/** The profile's engineer is only a default: whoever signs is named, without another's qualification. */
function describeEngineer(document: Document, engineer: Branding['engineer']): Omit<Fact, 'label'> {
  const name = findSignature(document, 'engineer')?.signerName ?? engineer.name;
  return { value: name, detail: name === engineer.name ? engineer.qualification : '' };
}

export function listCoverFacts(document: Document, { engineer }: Branding): Fact[] {
  const { type, customerName, customerPhone, customerEmail, reference, propertyType } = document;
  const isCertificate = type === 'dampCert' || type === 'ventCert';
  return [
    {
      label: 'Prepared for',
      value: customerName,
      detail: joinParts([customerPhone, customerEmail], '\n'),
    },
    { label: 'Reference', value: reference, detail: describeIssue(document) },
    {
      label: isCertificate ? 'Engineer' : 'Surveyor',
      ...describeEngineer(document, engineer),
    },
    {
      label: 'Property',
      value: PROPERTY_TYPE_LABELS[propertyType],
      detail: describePosition(document),
    },
    ...listVisitFacts(document),
  ].filter(({ value, detail = '' }) => !isBlank(value + detail));
}
