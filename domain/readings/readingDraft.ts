import { isEqual, omit } from 'es-toolkit';
import type { Document } from '@/domain/document/schema';
import { isBlank } from '@/domain/format/text';
import { validateNumberText, type NumberValidation } from '@/domain/input/validateNumberText';
import { formatReadingValue, MAX_READING_VALUES } from '@/domain/moisture/bands';
import type { Reading } from '@/domain/moisture/schema';
import { createUniqueName } from '@/domain/rooms/createUniqueName';
import { suggestHeightMm } from './heights';
import { applyKey, type KeypadKey } from './keypad';

/** A reading as it stands in the keypad sheet. */
export interface ReadingDraft extends Omit<Reading, 'value' | 'takenAt'> {
  valueText: string;
  /** True while `valueText` is a stored value, which the next digit replaces. */
  isValueSelected: boolean;
  /** True once the user has set this reading's height. A change of location then leaves it alone. */
  isHeightPicked: boolean;
  /** As `isHeightPicked`, for the material. */
  isMaterialPicked: boolean;
}

const INPUT_FLAGS = ['isValueSelected', 'isHeightPicked', 'isMaterialPicked'] as const;

function listRoomReadings(readings: Reading[], roomId: string): Reading[] {
  return readings.filter((reading) => reading.roomId === roomId);
}

function suggestMaterial(previousReading: Reading | undefined, location: string): string {
  return previousReading?.location === location.trim() ? previousReading.material : '';
}

/** The meter and the scale carry over within the document, and the location within the room. */
export function createNextDraft(
  { readings, meterId }: Pick<Document, 'readings' | 'meterId'>,
  fields: { id: string; roomId: string; location?: string },
): ReadingDraft {
  const previousReading = listRoomReadings(readings, fields.roomId).at(-1);
  const location = fields.location ?? previousReading?.location ?? '';
  return {
    ...fields,
    location,
    equipmentId: meterId,
    scale: readings.at(-1)?.scale ?? 'percentWME',
    material: suggestMaterial(previousReading, location),
    heightMm: suggestHeightMm(previousReading, location),
    valueText: '',
    isValueSelected: false,
    isHeightPicked: false,
    isMaterialPicked: false,
  };
}

export function createDraftFromReading(reading: Reading): ReadingDraft {
  return {
    ...omit(reading, ['value', 'takenAt']),
    valueText: formatReadingValue(reading),
    isValueSelected: true,
    isHeightPicked: true,
    isMaterialPicked: true,
  };
}

export function changeDraftLocation(
  draft: ReadingDraft,
  location: string,
  readings: Reading[],
): ReadingDraft {
  const previousReading = listRoomReadings(readings, draft.roomId).at(-1);
  return {
    ...draft,
    location,
    heightMm: draft.isHeightPicked ? draft.heightMm : suggestHeightMm(previousReading, location),
    material: draft.isMaterialPicked ? draft.material : suggestMaterial(previousReading, location),
  };
}

export function applyDraftKey(draft: ReadingDraft, key: KeypadKey): ReadingDraft {
  const text = draft.isValueSelected && key !== 'backspace' ? '' : draft.valueText;
  return { ...draft, valueText: applyKey(text, key), isValueSelected: false };
}

/** Ignores the meter, because picking one stores it in the document at once. */
export function hasDraftChanged(draft: ReadingDraft, initialDraft: ReadingDraft): boolean {
  const ignoredFields = ['equipmentId', ...INPUT_FLAGS] as const;
  return !isEqual(omit(draft, ignoredFields), omit(initialDraft, ignoredFields));
}

export function validateDraftValue({ valueText, scale }: ReadingDraft): NumberValidation {
  return validateNumberText(valueText, {
    decimalPlaces: 1,
    min: 0,
    max: MAX_READING_VALUES[scale],
  });
}

/**
 * Readings share a marker and a profile through their location name, so one that has a height and a
 * blank location is given a name that is unique among its room's `readings`.
 */
export function completeDraft(
  draft: ReadingDraft,
  measurement: Pick<Reading, 'value' | 'takenAt'>,
  readings: Reading[],
): Reading {
  const usedNames = listRoomReadings(readings, draft.roomId).map(({ location }) => location);
  const needsName = draft.heightMm !== null && isBlank(draft.location);
  return {
    ...omit(draft, ['valueText', ...INPUT_FLAGS]),
    ...measurement,
    location: needsName ? createUniqueName('Wall profile', usedNames) : draft.location.trim(),
  };
}
