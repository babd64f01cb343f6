import {
  buildCostLine,
  buildDocument,
  buildFan,
  buildMarker,
  buildPhoto,
  buildPlan,
  buildReading,
  buildRoom,
  buildSignature,
} from '@/test/builders/documentBuilders';
import { createCertificateFromSurvey, createDuplicate } from './copies';

const plan = buildPlan({
  markers: [buildMarker()],
  dampSegments: [{ wallIndex: 0, offset: 0, length: 2 }],
});
const survey = buildDocument({
  sequenceNumber: 42,
  customerName: 'J. Example',
  inspectionDate: '2026-03-01',
  findings: 'Wet front wall',
  exteriorChecklist: { roof: 'defective' },
  rooms: [
    buildRoom({
      plan,
      air: { temperatureC: 19, relativeHumidityPercent: 60, surfaceTemperatureC: 14 },
    }),
  ],
  readings: [buildReading()],
  fans: [buildFan()],
  costLines: [buildCostLine()],
  photos: [buildPhoto()],
  signatures: [buildSignature()],
});

describe('createDuplicate', () => {
  const duplicate = createDuplicate(survey, buildDocument({ id: 'copy', sequenceNumber: 43 }));

  test('keeps the customer, walls, fans, text and costs', () => {
    expect(duplicate).toMatchObject({
      reference: 'DS-0043',
      customerName: 'J. Example',
      findings: 'Wet front wall',
      rooms: [{ plan: { walls: plan.walls } }],
      fans: [{ airflowReadings: [{ requiredLps: 15 }] }],
      costLines: [{ unitPricePence: 10000 }],
    });
  });

  test('drops the evidence of the earlier visit', () => {
    expect(duplicate).toMatchObject({
      inspectionDate: '2027-01-08',
      readings: [],
      photos: [],
      signatures: [],
      rooms: [{ plan: { markers: [], dampSegments: [] }, air: { temperatureC: null } }],
      fans: [{ airflowReadings: [{ measuredLps: null }] }],
    });
  });

  test('drops checklist results', () => {
    expect(duplicate.exteriorChecklist).toEqual({});
  });
});

describe('createCertificateFromSurvey', () => {
  const certificate = createCertificateFromSurvey(
    survey,
    buildDocument({ id: 'certificate', type: 'dampCert' }),
  );

  test('cites the survey under its own reference', () => {
    expect(certificate).toMatchObject({
      reference: 'DC-0001',
      certificate: { surveyReference: 'DS-0042' },
    });
  });

  test('carries over damp segments but not readings', () => {
    expect(certificate).toMatchObject({
      readings: [],
      rooms: [{ plan: { markers: [], dampSegments: [{ length: 2 }] } }],
    });
  });
});
