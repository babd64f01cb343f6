import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import type { Document } from '@/domain/document/schema';
import { reconcileMarkers } from '@/domain/moisture/reconcileMarkers';
import type { Photo } from '@/domain/photos/schema';
import type { Services } from '@/services/createServices';
import { SIGNATURE_CAPTURES } from './sampleImages';
import type { SampleJob } from './sampleJob';

/** Stores `job` as a draft of the sample company. `storePhoto` supplies each of its photos. */
export async function storeSampleDraft<ImageName extends string>(
  { catalog, device, drafts, editorSession }: Services,
  job: SampleJob<ImageName>,
  storePhoto: (imageName: ImageName) => Promise<Photo>,
): Promise<Document> {
  const takenAt = device.clock.getCurrentTime().toISOString();
  const photos: Photo[] = [];
  for (const { imageName, ...details } of job.photos) {
    photos.push({ ...(await storePhoto(imageName)), ...details, id: imageName, takenAt });
  }

  const { meterId = null, instrumentId } = job.content;
  const equipment = (await catalog.listItems('equipment')).filter(
    ({ id }) => id === meterId || id === instrumentId,
  );
  const readings = (job.content.readings ?? []).map((reading) => ({
    ...reading,
    equipmentId: meterId,
    takenAt,
  }));

  const { id } = await drafts.createDraft(job.type);
  return editorSession.updateDocument(id, (draft) =>
    reconcileMarkers({ ...draft, ...job.content, photos, equipment, readings }),
  );
}

/** Adds the signatures that the type of `draft` requires, and issues it. */
export async function signAndIssue(
  { issue, profile, signatures }: Services,
  draft: Document,
): Promise<Document> {
  await signatures.applySavedSignature(draft.id);
  if (DOCUMENT_TYPES[draft.type].requiresCustomerSignature) {
    const { template } = await profile.getBranding(draft);
    await signatures.signDocument(draft.id, {
      role: 'customer',
      signerName: draft.customerName,
      capture: SIGNATURE_CAPTURES.customer,
      template,
    });
  }
  return issue.issueDocument(draft.id);
}
