import { buildEquipment } from '@/test/builders/catalogBuilders';
import {
  buildDefect,
  buildDocument,
  buildMarker,
  buildPhoto,
  buildPlan,
  buildReading,
  buildRoom,
  buildSignature,
} from '@/test/builders/documentBuilders';
import { applyEdit } from './applyEdit';

function buildMarkedDocument(overrides = {}) {
  const room = buildRoom({ plan: buildPlan({ markers: [buildMarker()] }) });
  return buildDocument({ rooms: [room], readings: [buildReading()], ...overrides });
}

function removeAndRestoreItem(source, list, id) {
  const removed = applyEdit(source, { kind: 'removeItem', list, id });
  return applyEdit(removed, { kind: 'restoreItem', list, id, source });
}

test('stores a valid postcode in uppercase with one space', () => {
  const document = applyEdit(buildDocument(), {
    kind: 'updateFields',
    changes: { postcode: 'sw1a1aa' },
  });

  expect(document.postcode).toBe('SW1A 1AA');
});

test('keeps an invalid postcode as typed', () => {
  const document = applyEdit(buildDocument(), {
    kind: 'updateFields',
    changes: { postcode: 'sw1' },
  });

  expect(document.postcode).toBe('sw1');
});

test('moves an item to the given index', () => {
  const photos = ['a', 'b', 'c'].map((id) => buildPhoto({ id }));

  const document = applyEdit(buildDocument({ photos }), {
    kind: 'moveItem',
    list: 'photos',
    id: 'a',
    toIndex: 2,
  });

  expect(document.photos.map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});

test('removes the readings of a removed room', () => {
  const document = applyEdit(buildMarkedDocument(), {
    kind: 'removeItem',
    list: 'rooms',
    id: 'room-1',
  });

  expect(document.readings).toEqual([]);
});

test('keeps the photos of a removed room, without the link', () => {
  const source = buildMarkedDocument({ photos: [buildPhoto({ roomId: 'room-1' })] });

  const document = applyEdit(source, { kind: 'removeItem', list: 'rooms', id: 'room-1' });

  expect(document.photos).toMatchObject([{ id: 'photo-1', roomId: null }]);
});

test('removes a marker with its last reading', () => {
  const document = applyEdit(buildMarkedDocument(), {
    kind: 'removeItem',
    list: 'readings',
    id: 'reading-1',
  });

  expect(document.rooms[0].plan.markers).toEqual([]);
});

test('adds a reading at a marked location to that marker, whatever its case and spacing', () => {
  const item = buildReading({ id: 'reading-2', location: ' front  WALL' });

  const document = applyEdit(buildMarkedDocument(), { kind: 'saveItem', list: 'readings', item });

  expect(document.rooms[0].plan.markers[0].readingIds).toEqual(['reading-1', 'reading-2']);
});

test('renumbers a marker when an earlier room gains a location', () => {
  const source = buildMarkedDocument();
  source.rooms.unshift(buildRoom({ id: 'hall' }));
  const item = buildReading({ id: 'reading-2', roomId: 'hall' });

  const document = applyEdit(source, { kind: 'saveItem', list: 'readings', item });

  expect(document.rooms[1].plan.markers[0].label).toBe('2');
});

test('restores a reading with its marker and its meter', () => {
  const source = buildMarkedDocument({
    readings: [buildReading({ equipmentId: 'meter-1' })],
    equipment: [buildEquipment()],
  });

  expect(removeAndRestoreItem(source, 'readings', 'reading-1')).toEqual(source);
});

test('restores a defect with its photo links', () => {
  const source = buildDocument({
    defects: [buildDefect()],
    photos: [buildPhoto({ defectId: 'defect-1' })],
  });

  expect(removeAndRestoreItem(source, 'defects', 'defect-1')).toEqual(source);
});

test('restores a cover photo at its index', () => {
  const source = buildDocument({
    photos: ['a', 'b'].map((id) => buildPhoto({ id })),
    coverPhotoId: 'a',
  });

  expect(removeAndRestoreItem(source, 'photos', 'a')).toEqual(source);
});

test('assigns readings without a meter to the picked meter', () => {
  const document = applyEdit(buildMarkedDocument(), {
    kind: 'selectEquipment',
    slot: 'meterId',
    equipment: buildEquipment(),
  });

  expect(document.readings[0].equipmentId).toBe('meter-1');
});

test('keeps the copy of a replaced meter that a reading uses', () => {
  const source = applyEdit(buildMarkedDocument(), {
    kind: 'selectEquipment',
    slot: 'meterId',
    equipment: buildEquipment(),
  });

  const document = applyEdit(source, {
    kind: 'selectEquipment',
    slot: 'meterId',
    equipment: buildEquipment({ id: 'meter-2' }),
  });

  expect(document.equipment.map(({ id }) => id)).toEqual(['meter-1', 'meter-2']);
});

test('drops the copy of a replaced meter that no reading uses', () => {
  const source = buildDocument({ meterId: 'meter-1', equipment: [buildEquipment()] });

  const document = applyEdit(source, {
    kind: 'selectEquipment',
    slot: 'meterId',
    equipment: buildEquipment({ id: 'meter-2' }),
  });

  expect(document.equipment.map(({ id }) => id)).toEqual(['meter-2']);
});

test('records the required fields that are missing when the customer signs', () => {
  const source = buildDocument({ customerName: 'J. Example', propertyLine1: '1 Sample Street' });

  const document = applyEdit(source, {
    kind: 'addSignature',
    signature: buildSignature({ role: 'customer' }),
  });

  expect(document.signatures[0].editableFields).toEqual(['postcode']);
});
