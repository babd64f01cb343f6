import { LIMITS } from '@/constants/limits';
import sharp from 'sharp';
import { createRandom } from '@/dev/samples/createRandom';
import images from './images.json';

/** Sensor noise of this amplitude gives a file of 400 to 600 KB, as a phone's photo of a room is. */
const NOISE_AMPLITUDE = 22;
const JPEG_QUALITY = 80;

/** Returns a 2000 px JPEG, portrait for every third `seed`. Each `seed` gives a distinct image. Node only. */
export async function generateCameraImage(
  seed: number,
  noiseAmplitude = NOISE_AMPLITUDE,
): Promise<Uint8Array> {
  const getRandom = createRandom(seed);
  const photos = Object.values(images.photos);
  const edgesPx = [LIMITS.photoEdgePx, (LIMITS.photoEdgePx * 3) / 4];
  const [width, height] = seed % 3 === 2 ? edgesPx.reverse() : edgesPx;
  const { data, info } = await sharp(
    Buffer.from(photos[Math.floor(getRandom() * photos.length)], 'base64'),
  )
    .resize(width, height)
    .flop(getRandom() < 0.5)
    .linear(
      [0, 1, 2].map(() => 0.96 + getRandom() * 0.08),
      [0, 0, 0],
    )
    .raw()
    .toBuffer({ resolveWithObject: true });

  const pixels = new Uint8ClampedArray(data);
  for (let offset = 0; offset < pixels.length; offset += info.channels) {
    const noise = (getRandom() - 0.5) * noiseAmplitude;
    for (let channel = 0; channel < info.channels; channel += 1) pixels[offset + channel] += noise;
  }
  return sharp(pixels, { raw: info }).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
