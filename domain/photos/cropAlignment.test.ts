import { getCropAlignment } from './cropAlignment';

const DRAG = { start: { x: 0.5, y: 0.9 }, end: { x: 0.5, y: 0.1 } };

test('crops a photo without annotations about its centre', () => {
  expect(getCropAlignment([], 'y')).toBe('Mid');
});

test('keeps the tip of an arrow in view', () => {
  expect(getCropAlignment([{ shape: 'arrow', ...DRAG }], 'y')).toBe('Min');
});

test('keeps the centre of a circle in view', () => {
  expect(getCropAlignment([{ shape: 'circle', ...DRAG }], 'y')).toBe('Mid');
});
