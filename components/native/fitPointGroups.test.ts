import { fitPointGroups } from './fitPointGroups';

const POINT_GROUPS = [{ color: 'black', points: [{ x: 600, y: 100, time: 1 }] }];

test('leaves strokes that fit the canvas unchanged', () => {
  expect(fitPointGroups(POINT_GROUPS, { width: 800, height: 300 })).toEqual(POINT_GROUPS);
});

test('shrinks strokes in proportion after the canvas has become narrower', () => {
  expect(fitPointGroups(POINT_GROUPS, { width: 304, height: 300 })).toEqual([
    { color: 'black', points: [{ x: 300, y: 50, time: 1 }] },
  ]);
});
