import { createAnnotationAt, createDraggedAnnotation } from './createAnnotation';

test('ends a drag that leaves the photo at its edge', () => {
  expect(createDraggedAnnotation('arrow', { x: 0.5, y: 0.5 }, { x: 1.4, y: -0.2 }).end).toEqual({
    x: 1,
    y: 0,
  });
});

test('treats a very short drag as a tap', () => {
  expect(createDraggedAnnotation('circle', { x: 0.5, y: 0.5 }, { x: 0.51, y: 0.5 })).toBeNull();
});

test('centres a circle on a tap', () => {
  expect(createAnnotationAt('circle', { x: 0.5, y: 0.3 })).toEqual({
    shape: 'circle',
    start: { x: 0.4, y: 0.3 },
    end: { x: 0.6, y: 0.3 },
  });
});

test('keeps the tail of an arrow to a corner inside the photo', () => {
  expect(createAnnotationAt('arrow', { x: 1, y: 0 })).toEqual({
    shape: 'arrow',
    start: { x: 0.83, y: 0.17 },
    end: { x: 1, y: 0 },
  });
});
