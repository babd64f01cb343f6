import { omit, pick } from 'es-toolkit';
import type { Fan } from '@/domain/ventilation/schema';
import { createRoom } from './createDraft';
import { formatReference } from './reference';
import type { Document, Room } from './schema';

const CUSTOMER_AND_PROPERTY_FIELDS = [
  'customerName',
  'customerPhone',
  'customerEmail',
  'propertyLine1',
  'propertyLine2',
  'town',
  'postcode',
  'lat',
  'lng',
  'propertyType',
] as const;

function removeRoomMeasurements(room: Room): Room {
  const plan = room.plan && {
    ...room.plan,
    markers: room.plan.markers.filter(({ kind }) => kind === 'damp'),
  };
  return createRoom({ ...omit(room, ['air']), plan });
}

function removeRoomEvidence(room: Room): Room {
  const plan = room.plan && { ...room.plan, markers: [], dampSegments: [] };
  return removeRoomMeasurements({ ...room, plan });
}

function removeFanMeasurements(fan: Fan): Fan {
  const airflowReadings = fan.airflowReadings.map((reading) => ({
    ...reading,
    measuredLps: null,
    backgroundLps: null,
  }));
  return { ...fan, airflowReadings };
}

/** Fills the empty `draft` from `source`, without the evidence of the visit that `source` records. */
export function createDuplicate(source: Document, draft: Document): Document {
  return {
    ...draft,
    ...pick(source, CUSTOMER_AND_PROPERTY_FIELDS),
    ...pick(source, [
      'dampTypes',
      'findings',
      'recommendations',
      'defects',
      'treatments',
      'costLines',
      'vatRatePercent',
    ]),
    inspection: { ...source.inspection, weather: '' },
    certificate: { ...source.certificate, completionDate: draft.certificate.completionDate },
    ventilation: { ...source.ventilation, checklist: {} },
    rooms: source.rooms.map(removeRoomEvidence),
    fans: source.fans.map(removeFanMeasurements),
  };
}

/** Fills the empty certificate `draft` with the customer, property and plans of `survey`. */
export function createCertificateFromSurvey(survey: Document, draft: Document): Document {
  return {
    ...draft,
    ...pick(survey, CUSTOMER_AND_PROPERTY_FIELDS),
    dampTypes: survey.dampTypes,
    rooms: survey.rooms.map(removeRoomMeasurements),
    certificate: { ...draft.certificate, surveyReference: survey.reference },
  };
}

/** Returns a draft with all the content of `source` except its signatures. */
export function createRevision(
  source: Document,
  identity: Pick<Document, 'id' | 'saveToken' | 'revision' | 'createdAt'>,
): Document {
  return {
    ...source,
    ...identity,
    reference: formatReference({ ...source, revision: identity.revision }),
    status: 'draft',
    updatedAt: identity.createdAt,
    issuedAt: null,
    issuedBranding: null,
    issuedPdf: null,
    voidedAt: null,
    voidReason: '',
    signatures: [],
  };
}
