import { fitViewport, revealBounds, unprojectPoint, zoomViewport } from './viewport';

const BOUNDS = { left: 0, top: 0, right: 4, bottom: 2 };
const FRAME = { left: 0, top: 0, right: 400, bottom: 400 };

test('centres fitted bounds in the frame', () => {
  expect(fitViewport(BOUNDS, FRAME)).toEqual({ x: 0, y: 100, scale: 100 });
});

test('keeps the focal point still while zooming', () => {
  const focus = { x: 100, y: 50 };

  expect(unprojectPoint(focus, zoomViewport({ x: 0, y: 0, scale: 50 }, focus, 2))).toEqual({
    x: 2,
    y: 1,
  });
});

test('reveals bounds by panning when they fit at the current scale', () => {
  expect(revealBounds({ x: 300, y: 20, scale: 50 }, BOUNDS, FRAME)).toEqual({
    x: 200,
    y: 20,
    scale: 50,
  });
});
