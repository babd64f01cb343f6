import { truncate } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createTestServices } from '@/test/support/createTestServices';
import { queueFile, queuePhoto } from '@/test/support/testImages';

let services;
let device;

beforeEach(async () => {
  ({ services, device } = await createTestServices());
});

async function readMetadata(path) {
  return sharp(await device.fileStore.readBytes(services.files.getUri(path))).metadata();
}

function createImage(background = 'tan') {
  return sharp({ create: { width: 400, height: 300, channels: 4, background } });
}

test.each([
  ['filePath', 2000, 1500],
  ['printImagePath', 900, 675],
  ['thumbnailPath', 480, 360],
])('stores a camera image at %s as %i × %i', async (pathName, width, height) => {
  const photo = await services.media.storePhoto(
    await queuePhoto(device, { widthPx: 4032, heightPx: 3024 }),
  );

  expect(await readMetadata(photo[pathName])).toMatchObject({ format: 'jpeg', width, height });
});

test('does not enlarge a small image', async () => {
  const photo = await services.media.storePhoto(
    await queuePhoto(device, { widthPx: 300, heightPx: 400 }),
  );

  expect(photo).toMatchObject({ widthPx: 300, heightPx: 400 });
});

test('keeps the print image of pure noise within 140 KB', async () => {
  const photo = await services.media.storePhoto(
    await queuePhoto(device, { widthPx: 1000, heightPx: 1000, isNoisy: true }),
  );

  expect((await readMetadata(photo.printImagePath)).size).toBeLessThanOrEqual(140_000);
});

test('removes the GPS metadata of a picked image', async () => {
  const bytes = await createImage()
    .withExif({ IFD3: { GPSLatitude: '53/1 57/1 0/1' } })
    .jpeg()
    .toBuffer();

  const photo = await services.media.storePhoto(await queueFile(device, bytes));

  expect((await readMetadata(photo.filePath)).exif).toBeUndefined();
});

test('keeps the capture time of a library image', async () => {
  const photo = await services.media.storePhoto(
    await queuePhoto(device, { takenAt: '2026-12-01T14:30:00.000Z' }),
  );

  expect(photo.takenAt).toBe('2026-12-01T14:30:00.000Z');
});

test('dates an image without a capture time by the clock', async () => {
  device.clock.setCurrentTime('2027-02-03T10:00:00Z');

  const photo = await services.media.storePhoto(await queuePhoto(device));

  expect(photo.takenAt).toBe('2027-02-03T10:00:00.000Z');
});

test('refuses a file above 100 MB', async () => {
  const image = await queuePhoto(device);
  await truncate(fileURLToPath(image.uri), 100_000_001);

  await expect(services.media.storePhoto(image)).rejects.toMatchObject({
    userMessage: 'The picture is larger than 100 MB. Choose a smaller one.',
  });
});

test('keeps the transparency of a logo', async () => {
  const { uri } = await queueFile(device, await createImage('transparent').png().toBuffer());

  const path = await services.media.storeBrandImage(uri, 'logo');

  expect(await readMetadata(path)).toMatchObject({ format: 'png', hasAlpha: true });
});

test.each([
  ['logo', 300_000],
  ['badge', 80_000],
])('keeps a photographed %s within %i bytes', async (kind, maxSizeBytes) => {
  const { uri } = await queuePhoto(device, { widthPx: 900, heightPx: 900, isNoisy: true });

  const path = await services.media.storeBrandImage(uri, kind);

  expect((await readMetadata(path)).size).toBeLessThanOrEqual(maxSizeBytes);
});
