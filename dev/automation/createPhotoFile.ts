import sharp from 'sharp';

/** Returns a JPEG of a phone camera's size, for `chooseFiles`. */
export async function createPhotoFile(
  name = 'photo.jpg',
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const image = sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'tan' } });
  return { name, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}
