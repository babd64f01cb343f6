import { buildReading } from '@/test/builders/documentBuilders';
import {
  applyDraftKey,
  changeDraftLocation,
  completeDraft,
  createDraftFromReading,
  createNextDraft,
  hasDraftChanged,
  validateDraftValue,
} from './readingDraft';

const MEASUREMENT = { value: 20, takenAt: '2027-01-08T09:30:00.000Z' };
const PREVIOUS_READING = buildReading({
  location: 'Front wall',
  scale: 'relative',
  material: 'Brick',
  heightMm: 500,
});

function buildDraft(overrides = {}) {
  const { roomId = 'room-1' } = overrides;
  const document = { readings: [PREVIOUS_READING], meterId: 'meter-1' };
  return { ...createNextDraft(document, { id: 'reading-2', roomId }), ...overrides };
}

test('carries the meter, scale, location and material over within a room', () => {
  expect(buildDraft()).toMatchObject({
    equipmentId: 'meter-1',
    scale: 'relative',
    location: 'Front wall',
    material: 'Brick',
    valueText: '',
  });
});

test('carries only the meter and the scale into another room', () => {
  expect(buildDraft({ roomId: 'room-2' })).toMatchObject({
    equipmentId: 'meter-1',
    scale: 'relative',
    location: '',
    material: '',
    heightMm: null,
  });
});

test('resets a suggested height when the location changes', () => {
  expect(changeDraftLocation(buildDraft(), 'Party wall', [PREVIOUS_READING]).heightMm).toBe(150);
});

test('keeps a picked height when the location changes', () => {
  const draft = buildDraft({ heightMm: 1500, isHeightPicked: true });

  expect(changeDraftLocation(draft, 'Party wall', [PREVIOUS_READING]).heightMm).toBe(1500);
});

test('clears a carried-over material when the location changes', () => {
  expect(changeDraftLocation(buildDraft(), 'Skirting', [PREVIOUS_READING]).material).toBe('');
});

test('keeps a picked material when the location changes', () => {
  const draft = buildDraft({ material: 'Timber', isMaterialPicked: true });

  expect(changeDraftLocation(draft, 'Skirting', [PREVIOUS_READING]).material).toBe('Timber');
});

test('replaces a stored value with the first digit', () => {
  const draft = createDraftFromReading(buildReading({ value: 26.5 }));

  expect(applyDraftKey(draft, '3').valueText).toBe('3');
});

test('does not count a change of meter as unsaved', () => {
  expect(hasDraftChanged(buildDraft({ equipmentId: 'meter-2' }), buildDraft())).toBe(false);
});

test.each([
  ['percentWME', '0', 0],
  ['percentWME', '100', 100],
  ['percentWME', '18.', 18],
  ['relative', '999', 999],
])('accepts the %s value %s', (scale, valueText, expected) => {
  expect(validateDraftValue(buildDraft({ scale, valueText })).value).toBe(expected);
});

test.each([
  ['percentWME', '100.1', 'Enter a number from 0 to 100'],
  ['relative', '1000', 'Enter a number from 0 to 999'],
  ['percentWME', '19.96', 'Use at most 1 decimal place'],
])('rejects the %s value %s', (scale, valueText, expected) => {
  expect(validateDraftValue(buildDraft({ scale, valueText })).errorMessage).toBe(expected);
});

test('gives a blank location with a height a name that the room has not used', () => {
  const draft = buildDraft({ location: ' ', heightMm: 150 });
  const readings = [buildReading({ location: 'Wall profile' })];

  expect(completeDraft(draft, MEASUREMENT, readings).location).toBe('Wall profile 2');
});

test('leaves the location blank when there is no height', () => {
  expect(
    completeDraft(buildDraft({ location: '', heightMm: null }), MEASUREMENT, []).location,
  ).toBe('');
});
