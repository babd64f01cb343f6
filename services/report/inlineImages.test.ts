import { range } from 'es-toolkit';
import { describeError } from '@/services/errors';
import { createTestServices } from '@/test/support/createTestServices';
import { getReportHtml, listImageSources } from '@/test/support/reportText';
import { queuePhoto } from '@/test/support/testImages';
import { inlineImages } from './inlineImages';

let services;
let device;

beforeAll(async () => {
  ({ services, device } = await createTestServices());
  await device.fileStore.writeBase64(services.files.getUri('branding/logo.png'), 'AAEC');
});

test('replaces a path with the bytes of its file', async () => {
  expect(await inlineImages(services, '<img src="branding/logo.png">')).toBe(
    '<img src="data:image/png;base64,AAEC">',
  );
});

test('leaves user text that resembles an image source unchanged', async () => {
  const html = getReportHtml({ findings: '<img src="branding/logo.png">' });

  expect(await inlineImages(services, html)).toBe(html);
});

test('names the kind of image that is missing', async () => {
  expect(await inlineImages(services, '<img src="signatures/a.png">').catch(describeError)).toMatch(
    /^A signature is missing/,
  );
});

test('rejects text that alone exceeds the page limit', async () => {
  expect(await inlineImages(services, 'Ł'.repeat(6_100_000)).catch(describeError)).toMatch(
    /too much text/,
  );
});

describe('with images that would take the page above 12 MB', () => {
  let html;

  beforeAll(async () => {
    const { uri } = await queuePhoto(device, { widthPx: 1000, heightPx: 750, isNoisy: true });
    const paths = range(4).map((index) => `photos/${index}.jpg`);
    for (const path of paths) await device.fileStore.copyFile(uri, services.files.getUri(path));
    const images = ['branding/logo.png', ...paths].map((path) => `<img src="${path}">`);
    html = await inlineImages(services, images.join('') + 'x'.repeat(11_600_000));
  });

  test('shrinks the page to the limit', () => {
    expect(html.length).toBeLessThanOrEqual(12_000_000);
  });

  test('keeps every photo', () => {
    expect(
      listImageSources(html).filter((source) => source.startsWith('data:image/jpeg;base64,/9j/')),
    ).toHaveLength(4);
  });

  test('leaves a small image as it is', () => {
    expect(listImageSources(html)[0]).toBe('data:image/png;base64,AAEC');
  });
});
