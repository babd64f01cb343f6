import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { NodeDevice } from '@/dev/node/createNodeDevice';
import type { PickedImage } from '@/services/device/imagePicker';
import type { SignatureCapture } from '@/services/device/nativeViews';

export const SIGNATURE_CAPTURE: SignatureCapture = {
  pngBase64:
    'iVBORw0KGgoAAAANSUhEUgAAAAwAAAAECAYAAAC6Jt6KAAAACXBIWXMAAAsTAAALEwEAmpwYAAAAVElEQVQImX3NsQmAUAxF0VM6g5VrWAhi7yyu4BiOIjiF3V9BwR0kIPgV8TaPJI9cblrsWHBgQp3dHzTY0F1ziQErEkZU78+RX4QlbGGdY/FXzinQn7C0DT3sh+RMAAAAAElFTkSuQmCC',
  strokes: [
    [
      { x: 20, y: 90 },
      { x: 100, y: 10 },
      { x: 260, y: 70 },
    ],
  ],
};

/** Adds a JPEG to what the next camera or library pick returns. */
export async function queuePhoto(
  device: NodeDevice,
  { widthPx = 400, heightPx = 300, isNoisy = false, takenAt = null as string | null } = {},
) {
  const noise = isNoisy ? ({ type: 'gaussian', mean: 128, sigma: 80 } as const) : undefined;
  const image = sharp({
    create: {
      width: widthPx,
      height: heightPx,
      channels: 3,
      background: 'tan',
      ...(noise && { noise }),
    },
  });
  return queueFile(device, await image.jpeg().toBuffer(), takenAt);
}

/** Adds a file that is not an image to what the next pick returns. */
export function queueUnreadablePhoto(device: NodeDevice) {
  return queueFile(device, Buffer.from('not an image'));
}

export async function queueFile(
  device: NodeDevice,
  bytes: Uint8Array,
  takenAt: string | null = null,
) {
  const uri = device.fileStore.getCacheUri(`ImagePicker/${randomUUID()}.jpg`);
  await device.fileStore.writeBytes(uri, bytes);
  const image: PickedImage = { uri, takenAt };
  device.imagePicker.queuedImages.push(image);
  return image;
}
