import type { Document } from '@/domain/document/schema';
import type { Services } from '@/services/createServices';
import { generateCameraImage } from './images/generateCameraImage';
import { buildLargeSurvey, LARGEST_SURVEY, type SurveyParameters } from './jobs/largeSurvey';
import { storeSampleDraft } from './storeSampleJob';

/** Stores a generated draft survey with distinct 2000 px photos. Node only. */
export function storeLargeSurvey(
  services: Services,
  overrides: Partial<SurveyParameters> = {},
  noiseAmplitude?: number,
): Promise<Document> {
  const parameters = { ...LARGEST_SURVEY, ...overrides };
  const { fileStore } = services.device;
  let imageSeed = parameters.seed * parameters.photoCount;

  return storeSampleDraft(services, buildLargeSurvey(parameters), async (imageName) => {
    const uri = fileStore.getCacheUri(`samples/${imageName}.jpg`);
    await fileStore.writeBytes(uri, await generateCameraImage(imageSeed, noiseAmplitude));
    imageSeed += 1;
    return services.media.storePhoto({ uri, takenAt: null });
  });
}
