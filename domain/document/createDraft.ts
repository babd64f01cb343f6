import { getCalendarDate } from '@/domain/format/dates';
import { DEFAULT_VENTILATION_STANDARD } from '@/domain/ventilation/schema';
import type { DocumentType } from './documentTypes';
import { formatReference } from './reference';
import type { Document, Room } from './schema';

export interface DraftParameters {
  id: string;
  saveToken: string;
  type: DocumentType;
  sequenceNumber: number;
  vatRatePercent: number;
  currentTime: Date;
}

export function createDraft({ currentTime, ...parameters }: DraftParameters): Document {
  const today = getCalendarDate(currentTime);
  return {
    ...parameters,
    status: 'draft',
    reference: formatReference({ ...parameters, revision: 0 }),
    revision: 0,
    originalId: parameters.id,
    createdAt: currentTime.toISOString(),
    updatedAt: currentTime.toISOString(),
    issuedAt: null,
    issuedBranding: null,
    issuedPdf: null,
    voidedAt: null,
    voidReason: '',
    customerName: '',
    customerPhone: '',
    customerEmail: '',
    propertyLine1: '',
    propertyLine2: '',
    town: '',
    postcode: '',
    lat: null,
    lng: null,
    propertyType: 'residential',
    inspectionDate: today,
    dampTypes: [],
    findings: '',
    recommendations: '',
    inspection: { purpose: '', weather: '', occupancy: '', construction: '', limitations: '' },
    outsideAir: { temperatureC: null, relativeHumidityPercent: null },
    exteriorChecklist: {},
    certificate: {
      completionDate: parameters.type === 'dampCert' ? today : null,
      guaranteeYears: null,
      aftercare: '',
      surveyReference: '',
    },
    ventilation: {
      purpose: 'performance',
      standard: DEFAULT_VENTILATION_STANDARD,
      bedroomCount: null,
      floorAreaM2: null,
      wholeDwellingRateLps: null,
      checklist: {},
    },
    coverPhotoId: null,
    meterId: null,
    instrumentId: null,
    rooms: [],
    readings: [],
    defects: [],
    fans: [],
    treatments: [],
    costLines: [],
    photos: [],
    signatures: [],
    equipment: [],
  };
}

export function createRoom(fields: Pick<Room, 'id' | 'name'> & Partial<Room>): Room {
  return {
    storey: 0,
    plan: null,
    placement: null,
    air: { temperatureC: null, relativeHumidityPercent: null, surfaceTemperatureC: null },
    ...fields,
  };
}
