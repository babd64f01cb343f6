import { buildPhoto } from '@/test/builders/documentBuilders';
import { listImageSources } from '@/test/support/reportText';
import { renderPhotoGrid } from './photos';

const LANDSCAPE = buildPhoto({ widthPx: 2000, heightPx: 1500 });
const PORTRAIT = buildPhoto({ widthPx: 1500, heightPx: 2000 });
const PANORAMA = buildPhoto({ widthPx: 2000, heightPx: 200 });

function countPhotosByRow(photos) {
  return renderPhotoGrid(photos, null).map(({ markup }) => listImageSources(markup).length);
}

test('fits two landscape photos in a row', () => {
  expect(countPhotosByRow([LANDSCAPE, LANDSCAPE, LANDSCAPE])).toEqual([2, 1]);
});

test('fits four portrait photos in a row', () => {
  expect(countPhotosByRow(Array(5).fill(PORTRAIT))).toEqual([4, 1]);
});

test('gives a panorama a row of its own', () => {
  expect(countPhotosByRow([PORTRAIT, PANORAMA, PORTRAIT])).toEqual([1, 1, 1]);
});

test('draws an annotation as a vector in the pixels of its photo', () => {
  const annotations = [{ shape: 'arrow', start: { x: 0, y: 0 }, end: { x: 0.5, y: 0.5 } }];

  const [{ markup }] = renderPhotoGrid([{ ...LANDSCAPE, annotations }], null);

  expect(markup).toMatch(/viewBox="0 0 2000 1500"[^]*d="M0 0L1000 750/);
});
