// Regenerates images.json: npx tsx dev/samples/images/writeImages.ts
// Base64 in JSON loads the same way in Node, a browser and Expo Go.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { EXTERIOR_IMAGES } from './exteriorImages';
import { GRAPHICS } from './graphics';
import { INTERIOR_IMAGES } from './interiorImages';

async function encodeDrawings(
  drawings: Record<string, () => string>,
  setFormat: (image: Sharp) => Sharp,
): Promise<Record<string, string>> {
  const base64ByName: Record<string, string> = {};
  for (const [name, drawSvg] of Object.entries(drawings)) {
    const bytes = await setFormat(sharp(Buffer.from(drawSvg()))).toBuffer();
    base64ByName[name] = bytes.toString('base64');
  }
  return base64ByName;
}

async function writeImages(): Promise<void> {
  const images = {
    photos: await encodeDrawings({ ...EXTERIOR_IMAGES, ...INTERIOR_IMAGES }, (image) =>
      image.jpeg({ quality: 62, mozjpeg: true }),
    ),
    graphics: await encodeDrawings(GRAPHICS, (image) => image.png({ palette: true })),
  };
  await writeFile(path.join(__dirname, 'images.json'), `${JSON.stringify(images, null, 2)}\n`);
}

void writeImages();
