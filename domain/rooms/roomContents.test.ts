import {
  buildDefect,
  buildDocument,
  buildPhoto,
  buildPlan,
  buildReading,
  buildRoom,
} from '@/test/builders/documentBuilders';
import { describeRoomContents, describeRoomDeletion, selectRoomContents } from './roomContents';

const CONTENTS = selectRoomContents(
  buildDocument({
    readings: [
      buildReading(),
      buildReading({ id: 'reading-2' }),
      buildReading({ id: 'reading-3', roomId: 'room-2' }),
    ],
    defects: [buildDefect({ roomId: 'room-1' })],
    photos: [buildPhoto({ roomId: 'room-1' }), buildPhoto({ id: 'photo-2' })],
  }),
  'room-1',
);

test('counts only what belongs to the room', () => {
  expect(describeRoomContents(buildRoom(), CONTENTS)).toBe(
    '2\u00A0readings · 1\u00A0finding · 1\u00A0photo',
  );
});

test.each([
  ['dampSurvey', 'No readings'],
  ['conditionReport', 'No defects'],
])('describes an empty room of a %s as "%s"', (type, expected) => {
  expect(describeRoomContents(buildRoom(), buildDocument({ type }))).toBe(expected);
});

test('says what a deletion removes and what it keeps', () => {
  const air = { temperatureC: 20, relativeHumidityPercent: null, surfaceTemperatureC: null };

  expect(describeRoomDeletion(buildRoom({ plan: buildPlan(), air }), CONTENTS)).toBe(
    'Its plan, 2 readings and air conditions will be deleted too. Its 1 finding and 1 photo will stay in the document, with no room. This can’t be undone.',
  );
});

test('lists nothing for the deletion of an empty room', () => {
  expect(describeRoomDeletion(buildRoom(), buildDocument())).toBe('This can’t be undone.');
});
