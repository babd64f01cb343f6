import type { Photo } from '@/domain/photos/schema';
import type { SignatureRole } from '@/domain/signatures/schema';
import type { Services } from '@/services/createServices';
import type { SignatureCapture } from '@/services/device/nativeViews';
import images from './images/images.json';
import { SIGNATURE_STROKES } from './signatureStrokes';

export type SampleImageName = keyof typeof images.photos;

export const SIGNATURE_CAPTURES: Record<SignatureRole, SignatureCapture> = {
  engineer: { pngBase64: images.graphics.engineerSignature, strokes: SIGNATURE_STROKES.engineer },
  customer: { pngBase64: images.graphics.customerSignature, strokes: SIGNATURE_STROKES.customer },
};

async function writeCacheFile(
  { device }: Services,
  fileName: string,
  base64: string,
): Promise<string> {
  const uri = device.fileStore.getCacheUri(`samples/${fileName}`);
  await device.fileStore.writeBase64(uri, base64);
  return uri;
}

export async function storeSamplePhoto(services: Services, name: SampleImageName): Promise<Photo> {
  const uri = await writeCacheFile(services, `${name}.jpg`, images.photos[name]);
  return services.media.storePhoto({ uri, takenAt: null });
}

/** Returns the path of the stored image. */
export async function storeBrandGraphic(
  services: Services,
  name: 'logo' | 'wideLogo' | 'badge',
): Promise<string> {
  const uri = await writeCacheFile(services, `${name}.png`, images.graphics[name]);
  return services.media.storeBrandImage(uri, name === 'badge' ? 'badge' : 'logo');
}
