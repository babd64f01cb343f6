import { uniq } from 'es-toolkit';
import { PROPERTY_TYPE_LABELS, type Branding, type Document } from '@/domain/document/schema';
import { formatLongDate } from '@/domain/format/dates';
import { joinParts } from '@/domain/format/text';
import { FAN_SYSTEM_LABELS, VENTILATION_PURPOSE_LABELS } from '@/domain/ventilation/schema';
import type { Fact } from '../html/facts';

function listVisitFacts({
  type,
  inspectionDate,
  certificate,
  ventilation,
  fans,
}: Document): Fact[] {
  const visitDate = formatLongDate(inspectionDate);
  switch (type) {
    case 'dampCert':
      return [
        {
          label: 'Work completed',
          value: certificate.completionDate ? formatLongDate(certificate.completionDate) : '',
        },
        {
          label: 'Inspected',
          value: visitDate,
          detail: certificate.surveyReference.trim() && `Survey ${certificate.surveyReference}`,
        },
      ];
    case 'ventCert':
      return [
        {
          label: 'Tested',
          value: visitDate,
          detail: VENTILATION_PURPOSE_LABELS[ventilation.purpose],
        },
        {
          label: 'System',
          value: uniq(fans.map(({ system }) => FAN_SYSTEM_LABELS[system])).join(', '),
        },
      ];
    default:
      return [{ label: 'Inspected', value: visitDate }];
  }
}

export function listCoverFacts(document: Document, { engineer }: Branding): Fact[] {
  const {
    type,
    customerName,
    customerPhone,
    customerEmail,
    reference,
    revision,
    issuedAt,
    propertyType,
    lat,
    lng,
  } = document;
  return [
    {
      label: 'Prepared for',
      value: customerName,
      detail: joinParts([customerPhone, customerEmail], '\n'),
    },
    {
      label: 'Reference',
      value: reference,
      detail: joinParts(
        [
          issuedAt ? `Issued ${formatLongDate(issuedAt)}` : 'Not yet issued',
          revision > 0 && 'Replaces earlier versions',
        ],
        '\n',
      ),
    },
    {
      label: type === 'dampSurvey' || type === 'conditionReport' ? 'Surveyor' : 'Engineer',
      value: engineer.name,
      detail: engineer.qualification,
    },
    ...listVisitFacts(document),
    {
      label: 'Property',
      value: PROPERTY_TYPE_LABELS[propertyType],
      detail: lat === null || lng === null ? '' : `GPS ${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    },
  ];
}
