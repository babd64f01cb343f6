import { buildLargeSurvey } from './largeSurvey';

const PARAMETERS = { seed: 7, roomCount: 3, readingCount: 23, photoCount: 4, costLineCount: 11 };

test('builds the requested number of each item', () => {
  const { content, photos } = buildLargeSurvey(PARAMETERS);

  expect(
    [content.rooms, content.readings, photos, content.costLines].map(({ length }) => length),
  ).toEqual([3, 23, 4, 11]);
});

test('builds the same survey from the same seed', () => {
  expect(buildLargeSurvey(PARAMETERS)).toEqual(buildLargeSurvey(PARAMETERS));
});

test('builds a different survey from another seed', () => {
  expect(buildLargeSurvey({ ...PARAMETERS, seed: 8 })).not.toEqual(buildLargeSurvey(PARAMETERS));
});
