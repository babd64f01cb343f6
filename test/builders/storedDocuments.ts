import { listRecordFilePaths } from '@/domain/records/filePaths';
import { buildProfile } from './catalogBuilders';
import { buildRoom, buildSignature } from './documentBuilders';

/** The least content with which a survey or a ventilation certificate can be issued. */
export const ISSUABLE_CONTENT = {
  customerName: 'Mrs J. Example',
  propertyLine1: '14 Albion Terrace',
  town: 'York',
  postcode: 'YO10 4AB',
  rooms: [buildRoom()],
  signatures: [buildSignature()],
};

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Stores a draft with `content` and an image at each path it names. Sets up a company if needed. */
export async function storeDraft(services, { type = 'dampSurvey', ...content } = {}) {
  if (!(await services.profile.findProfile())) await services.profile.completeSetup(buildProfile());
  const draft = { ...(await services.drafts.createDraft(type)), ...content };
  for (const path of listRecordFilePaths({ kind: 'document', value: draft })) {
    await services.device.fileStore.writeBase64(services.files.getUri(path), ONE_PIXEL_PNG);
  }
  return services.editorSession.updateDocument(draft.id, () => draft);
}

export async function storeIssuedDocument(services, content = {}) {
  const draft = await storeDraft(services, { ...ISSUABLE_CONTENT, ...content });
  return services.issue.issueDocument(draft.id);
}

export async function isFileStored(services, path) {
  return (await services.device.fileStore.getSizeBytes(services.files.getUri(path))) !== null;
}

export async function storeIssuedRevision(services, sourceId, changes = {}) {
  const { id } = await services.drafts.reviseDocument(sourceId);
  await services.editorSession.updateDocument(id, (draft) => ({
    ...draft,
    ...changes,
    signatures: ISSUABLE_CONTENT.signatures,
  }));
  return services.issue.issueDocument(id);
}
