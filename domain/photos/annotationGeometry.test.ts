import { buildPhoto } from '@/test/builders/documentBuilders';
import { buildAnnotationLayers } from './annotationGeometry';

function buildLayers(shape, start, end) {
  return buildAnnotationLayers(
    buildPhoto({ widthPx: 2000, heightPx: 1000, annotations: [{ shape, start, end }] }),
  );
}

test('draws nothing on a photo without annotations', () => {
  expect(buildAnnotationLayers(buildPhoto())).toEqual([]);
});

test('puts the head of an arrow at its end point', () => {
  const [layer] = buildLayers('arrow', { x: 0.1, y: 0.5 }, { x: 0.5, y: 0.5 });

  expect(layer.pathData).toBe('M200 500L1000 500M913 550L1000 500L913 450');
});

test('shortens the head of a short arrow to half its length', () => {
  const [layer] = buildLayers('arrow', { x: 0.46, y: 0.5 }, { x: 0.5, y: 0.5 });

  expect(layer.pathData).toBe('M920 500L1000 500M965 520L1000 500L965 480');
});

test('keeps a circle round on a photo that is not square', () => {
  const [layer] = buildLayers('circle', { x: 0.5, y: 0.3 }, { x: 0.5, y: 0.7 });

  expect(layer.pathData).toBe('M800 500a200 200 0 1 0 400 0a200 200 0 1 0 -400 0Z');
});

test('draws a wider outline beneath the stroke', () => {
  const layers = buildLayers('arrow', { x: 0, y: 0 }, { x: 1, y: 1 });

  expect(layers.map(({ strokeWidth }) => strokeWidth)).toEqual([32, 18]);
});
