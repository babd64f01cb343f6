import { buildFakePhoto } from '@/dev/fakes/fakePhoto';
import { createDraft, createRoom } from '@/domain/document/createDraft';

const TAKEN_AT = '2027-01-08T09:30:00.000Z';

export function buildDocument(overrides = {}) {
  const { id = 'document-1', type = 'dampSurvey', sequenceNumber = 1 } = overrides;
  const draft = createDraft({
    id,
    type,
    sequenceNumber,
    saveToken: 'token-1',
    vatRatePercent: 20,
    currentTime: new Date(TAKEN_AT),
  });
  return { ...draft, ...overrides };
}

export function buildPlan(overrides = {}) {
  const walls = [
    { x1: 0, y1: 0, x2: 4, y2: 0 },
    { x1: 4, y1: 0, x2: 4, y2: 3 },
    { x1: 4, y1: 3, x2: 0, y2: 3 },
    { x1: 0, y1: 3, x2: 0, y2: 0 },
  ];
  return { walls, openings: [], markers: [], dampSegments: [], ...overrides };
}

export function buildMarker(overrides = {}) {
  return { x: 1, y: 1, label: '1', kind: 'reading', readingIds: ['reading-1'], ...overrides };
}

export function buildRoom(overrides = {}) {
  return createRoom({ id: 'room-1', name: 'Living room', ...overrides });
}

export function buildReading(overrides = {}) {
  return {
    id: 'reading-1',
    roomId: 'room-1',
    equipmentId: null,
    location: 'Front wall',
    value: 12,
    scale: 'percentWME',
    heightMm: null,
    material: '',
    takenAt: TAKEN_AT,
    ...overrides,
  };
}

export function buildDefect(overrides = {}) {
  return {
    id: 'defect-1',
    roomId: null,
    exteriorElement: null,
    cause: null,
    description: 'Blown plaster',
    action: '',
    severity: 'medium',
    ...overrides,
  };
}

export function buildAirflowReading(overrides = {}) {
  return {
    id: 'airflow-1',
    location: '',
    roomKind: 'bathroom',
    direction: 'extract',
    requiredLps: 15,
    measuredLps: 18,
    backgroundLps: null,
    inputUnit: 'lps',
    ...overrides,
  };
}

export function buildFan(overrides = {}) {
  return {
    id: 'fan-1',
    roomId: null,
    equipmentId: null,
    make: 'Example',
    model: '100 mm',
    location: 'Bathroom',
    installType: 'new',
    system: 'intermittent',
    airflowReadings: [buildAirflowReading()],
    ...overrides,
  };
}

export function buildTreatment(overrides = {}) {
  return {
    id: 'treatment-1',
    roomId: null,
    area: 'Front wall',
    method: 'Injected damp-proof course',
    product: 'Example cream',
    lengthM: 4,
    replasterHeightM: 1.2,
    ...overrides,
  };
}

export function buildCostLine(overrides = {}) {
  return {
    id: 'cost-1',
    description: 'Replastering',
    quantityThousandths: 1000,
    unit: '',
    unitPricePence: 10000,
    vatApplies: true,
    ...overrides,
  };
}

/** The photo's files are named after its id and are not created. */
export function buildPhoto(overrides = {}) {
  const { id = 'photo-1' } = overrides;
  return { ...buildFakePhoto(id), takenAt: TAKEN_AT, ...overrides };
}

/** The signature's image file is not created. */
export function buildSignature(overrides = {}) {
  const { role = 'engineer' } = overrides;
  return {
    id: `signature-${role}`,
    role,
    signerName: 'S. Sample',
    imagePath: `signatures/${role}.png`,
    strokes: [
      [
        { x: 0, y: 20 },
        { x: 80, y: 0 },
      ],
    ],
    signedAt: TAKEN_AT,
    signedTemplate: null,
    editableFields: [],
    ...overrides,
  };
}
