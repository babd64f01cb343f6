import { createRoom } from '@/domain/document/createDraft';
import type { Room } from '@/domain/document/schema';
import type { Reading } from '@/domain/moisture/schema';
import {
  buildDoor,
  buildMarker,
  buildPlacement,
  buildPolygon,
  buildReadings,
  buildRectangle,
  buildWindow,
} from './jobParts';

/** The street is on the left of the plan and the party wall along its top. */
export const TERRACE_ROOMS: Room[] = [
  createRoom({
    id: 'living-room',
    name: 'Living room',
    placement: buildPlacement(0, 0),
    air: { temperatureC: 19, relativeHumidityPercent: 54, surfaceTemperatureC: 15.5 },
    plan: buildPolygon('0,0 4.2,0 4.2,3.4 0,3.4 0,2.9 -0.7,2.4 -0.7,1 0,0.5', {
      openings: [
        buildDoor(2, 0.3),
        buildWindow(4, 0.18, 0.5),
        buildWindow(5, 0.2, 1),
        buildWindow(6, 0.18, 0.5),
      ],
      markers: [
        buildMarker('bay', -0.1, 1.7),
        buildMarker('skirting', 0.55, 3),
        buildMarker('party-wall', 1.3, 0.55),
      ],
      dampSegments: [
        { wallIndex: 0, offset: 0, length: 1.2 },
        { wallIndex: 3, offset: 0, length: 0.5 },
        { wallIndex: 4, offset: 0, length: 0.85 },
        { wallIndex: 5, offset: 0, length: 1.4 },
        { wallIndex: 6, offset: 0, length: 0.85 },
        { wallIndex: 7, offset: 0, length: 0.5 },
      ],
    }),
  }),
  createRoom({
    id: 'dining-room',
    name: 'Dining room',
    placement: buildPlacement(4.2, 0),
    plan: buildPolygon('0,0 1.2,0 1.2,0.35 2.6,0.35 2.6,0 3.8,0 3.8,3.4 0,3.4', {
      openings: [buildWindow(5, 0.35, 0.9), buildDoor(6, 2.7, 'end')],
      markers: [
        { kind: 'damp', x: 1.9, y: 0.65, label: '', readingIds: [] },
        buildMarker('chimney', 2.45, 0.75),
        buildMarker('alcove', 0.6, 0.45),
      ],
    }),
  }),
  createRoom({
    id: 'kitchen',
    name: 'Kitchen',
    placement: buildPlacement(8, 1.6),
    air: { temperatureC: 18.5, relativeHumidityPercent: 74, surfaceTemperatureC: 12.9 },
    plan: buildRectangle(3.2, 3, {
      openings: [buildWindow(0, 0.7, 1.2), buildDoor(1, 1.9, 'end'), buildDoor(3, 0.22)],
      markers: [buildMarker('kitchen-corner', 2.75, 0.45), buildMarker('kitchen-floor', 1.3, 0.45)],
    }),
  }),
  createRoom({
    id: 'hall',
    name: 'Hall',
    placement: buildPlacement(0, 3.4),
    plan: buildRectangle(8, 1.2, {
      openings: [buildDoor(3, 0.22)],
      markers: [buildMarker('hall', 1.6, 0.75)],
    }),
  }),
  createRoom({
    id: 'front-bedroom',
    name: 'Front bedroom',
    storey: 1,
    placement: buildPlacement(0, 0),
    plan: buildRectangle(4.2, 4.6, {
      openings: [buildDoor(1, 3.62, 'end'), buildWindow(3, 0.35, 0.8), buildWindow(3, 2.3, 1.2)],
      markers: [buildMarker('front-bedroom', 0.5, 1.7)],
    }),
  }),
  createRoom({
    id: 'back-bedroom',
    name: 'Back bedroom',
    storey: 1,
    placement: buildPlacement(4.2, 0),
    plan: buildRectangle(3.8, 3.4, {
      openings: [buildWindow(1, 0.35, 0.9), buildDoor(2, 2.7, 'end')],
    }),
  }),
  createRoom({
    id: 'bathroom',
    name: 'Bathroom',
    storey: 1,
    placement: buildPlacement(8, 1.6),
    plan: buildRectangle(3.2, 3, { openings: [buildWindow(1, 1, 0.9), buildDoor(3, 0.22)] }),
  }),
  createRoom({
    id: 'landing',
    name: 'Landing',
    storey: 1,
    placement: buildPlacement(4.2, 3.4),
    plan: buildRectangle(3.8, 1.2, {}),
  }),
];

export const TERRACE_READINGS: Reading[] = [
  buildReadings(
    'bay',
    { roomId: 'living-room', location: 'Bay wall' },
    { 150: 38.5, 500: 26.5, 1000: 17.8, 1500: 11.2 },
  ),
  buildReadings(
    'skirting',
    { roomId: 'living-room', location: 'Front skirting', material: 'Timber' },
    { 100: 24 },
  ),
  buildReadings(
    'party-wall',
    { roomId: 'living-room', location: 'Party wall' },
    { 150: 19.4, 500: 15.1, 1000: 11.6, 1500: 10.4 },
  ),
  buildReadings(
    'chimney',
    { roomId: 'dining-room', location: 'Chimney breast' },
    { 150: 12.1, 500: 13.4, 1000: 18.6, 1500: 31 },
  ),
  buildReadings('alcove', { roomId: 'dining-room', location: 'Left alcove' }, { 150: 11.4 }),
  buildReadings('kitchen-corner', { roomId: 'kitchen', location: 'Outside corner' }, { 2200: 18 }),
  buildReadings(
    'kitchen-floor',
    { roomId: 'kitchen', location: 'Below the window' },
    { 150: 12.6 },
  ),
  buildReadings('hall', { roomId: 'hall', location: 'Party wall' }, { 150: 12.2 }),
  buildReadings(
    'front-bedroom',
    { roomId: 'front-bedroom', location: 'Below the window' },
    { 500: 10.8 },
  ),
].flat();
