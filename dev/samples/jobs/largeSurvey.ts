import { createRoom } from '@/domain/document/createDraft';
import type { Room } from '@/domain/document/schema';
import type { Reading } from '@/domain/moisture/schema';
import { range, round } from 'es-toolkit';
import { createRandom } from '../createRandom';
import { PRICE_ITEMS } from '../sampleCatalog';
import type { SampleJob } from '../sampleJob';
import {
  buildCostLine,
  buildDoor,
  buildMarker,
  buildReadings,
  buildRectangle,
  buildWindow,
} from './jobParts';
import { TERRACE_FINDINGS, TERRACE_SURVEY } from './terraceSurvey';

export interface SurveyParameters {
  seed: number;
  /** At least 1. */
  roomCount: number;
  readingCount: number;
  photoCount: number;
  costLineCount: number;
}

export const LARGEST_SURVEY: SurveyParameters = {
  seed: 1,
  roomCount: 20,
  readingCount: 300,
  photoCount: 50,
  costLineCount: 60,
};

const UNBROKEN_WORD = 'Unbroken'.repeat(25);

const ROOM_NAMES = ['Lounge', 'Dining room', 'Kitchen', 'Office', 'Store', 'Bedroom', 'Bathroom'];
const LOCATION_NAMES = ['Front wall', 'Chimney breast', 'Rear wall', 'Party wall', 'Window reveal'];
const HEIGHTS_MM = [150, 500, 1000, 1500, 2000];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length];
}

/** Deals the readings to the rooms in turn, one location with all its heights at a time. */
function buildLocations(
  { roomCount, readingCount }: SurveyParameters,
  getRandom: () => number,
): Reading[][] {
  return range(Math.ceil(readingCount / HEIGHTS_MM.length)).map((index) => {
    const excess = getRandom() ** 2 * 40;
    const values = HEIGHTS_MM.slice(0, readingCount - index * HEIGHTS_MM.length).map(
      (heightMm, step) => [heightMm, round(9 + getRandom() * 3 + excess / 2 ** step, 1)],
    );
    const indexInRoom = Math.floor(index / roomCount);
    const location = LOCATION_NAMES[indexInRoom] ?? `Test point ${indexInRoom + 1}`;
    return buildReadings(
      `location-${index}`,
      { roomId: `room-${index % roomCount}`, location },
      Object.fromEntries(values),
    );
  });
}

function buildRoom(index: number, locationIndexes: number[], getRandom: () => number): Room {
  const [widthM, lengthM] = [round(2.5 + getRandom() * 4, 1), round(2.5 + getRandom() * 2.5, 1)];
  return createRoom({
    id: `room-${index}`,
    name: `${getCyclicItem(ROOM_NAMES, index)} ${index + 1}`,
    storey: Math.floor(index / ROOM_NAMES.length),
    air: {
      temperatureC: 19,
      relativeHumidityPercent: Math.round(45 + getRandom() * 30),
      surfaceTemperatureC: round(12 + getRandom() * 6, 1),
    },
    plan: buildRectangle(widthM, lengthM, {
      openings: [buildWindow(0, 0.6, 1.2), buildDoor(2, 0.3)],
      markers: locationIndexes.map((locationIndex) =>
        buildMarker(
          `location-${locationIndex}`,
          0.4 + getRandom() * (widthM - 0.8),
          0.4 + getRandom() * (lengthM - 0.8),
        ),
      ),
      dampSegments: [{ wallIndex: 3, offset: 0, length: round(0.5 + getRandom() * 2, 1) }],
    }),
  });
}

/** Returns the same survey for the same `parameters`. Its photos are named `photo-0` onwards. */
export function buildLargeSurvey(parameters: SurveyParameters): SampleJob<string> {
  const { seed, roomCount, photoCount, costLineCount } = parameters;
  const getRandom = createRandom(seed);
  const locations = buildLocations(parameters, getRandom);
  const rooms = range(roomCount).map((index) =>
    buildRoom(index, range(index, locations.length, roomCount), getRandom),
  );

  return {
    type: 'dampSurvey',
    photos: range(photoCount).map((index) => ({
      imageName: `photo-${index}`,
      roomId: getCyclicItem(rooms, index).id,
      defectId: index < 2 * roomCount && index % 2 === 0 ? `finding-${index % roomCount}` : null,
      caption:
        index === 1
          ? UNBROKEN_WORD
          : `${getCyclicItem(rooms, index).name}, view ${Math.floor(index / roomCount) + 1}`,
    })),
    content: {
      ...TERRACE_SURVEY.content,
      customerName: 'Example & Sample <Hotels> Ltd',
      propertyLine1: 'The Example Hotel',
      propertyLine2: '1–9 Sample Parade',
      coverPhotoId: photoCount > 0 ? 'photo-0' : null,
      findings: `Dampness affects rooms on every floor.\n${UNBROKEN_WORD}`,
      rooms,
      readings: locations.flat(),
      defects: rooms.map(({ id }, index) => ({
        ...getCyclicItem(TERRACE_FINDINGS, index),
        id: `finding-${index}`,
        roomId: id,
        exteriorElement: null,
      })),
      costLines: range(costLineCount).map((index) => {
        const priceItem = getCyclicItem(Object.values(PRICE_ITEMS), index);
        const description =
          index === 1
            ? UNBROKEN_WORD
            : `${getCyclicItem(rooms, index).name}: ${priceItem.description}`;
        return buildCostLine(
          { ...priceItem, id: `cost-${index}`, description },
          priceItem.unit ? round(1 + getRandom() * 12, 1) : 1,
        );
      }),
    },
  };
}
