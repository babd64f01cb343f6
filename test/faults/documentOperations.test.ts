import { listRecordFilePaths } from '@/domain/records/filePaths';
import { buildPhoto } from '@/test/builders/documentBuilders';
import {
  ALL_DOCUMENTS,
  isFileStored,
  ISSUABLE_CONTENT,
  storeDraft,
  storeIssuedDocument,
} from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';
import { runWithFault } from '@/test/support/runWithFault';
import { queuePhoto } from '@/test/support/testImages';

const CONTENT = { ...ISSUABLE_CONTENT, photos: [buildPhoto()] };
const storeSurveyDraft = (services) => storeDraft(services, CONTENT);
const storeIssuedSurvey = (services) => storeIssuedDocument(services, CONTENT);

/** `states` holds the results of `describeArchive` before and after the action. */
const ACTIONS = {
  save: {
    storeDocument: storeSurveyDraft,
    async run({ editorSession }, id) {
      await editorSession.openDocument(id);
      editorSession.editOpenDocument(id, { kind: 'removeItem', list: 'photos', id: 'photo-1' });
      await editorSession.closeDocument(id);
    },
    states: [['DS-0001 draft photos=1'], ['DS-0001 draft photos=0']],
  },
  'photo import': {
    storeDocument: storeSurveyDraft,
    async run({ editorSession, media }, id, device) {
      await editorSession.openDocument(id);
      const item = await media.storePhoto(await queuePhoto(device));
      await editorSession.editDocument(id, { kind: 'saveItem', list: 'photos', item });
    },
    states: [['DS-0001 draft photos=1'], ['DS-0001 draft photos=2']],
  },
  issue: {
    storeDocument: storeSurveyDraft,
    run: ({ issue }, id) => issue.issueDocument(id),
    states: [['DS-0001 draft photos=1'], ['DS-0001 issued photos=1 pdf']],
  },
  revise: {
    storeDocument: storeIssuedSurvey,
    run: ({ drafts }, id) => drafts.reviseDocument(id),
    states: [
      ['DS-0001 issued photos=1 pdf'],
      ['DS-0001 issued photos=1 pdf', 'DS-0001-R1 draft photos=1'],
    ],
  },
  delete: {
    storeDocument: storeIssuedSurvey,
    run: ({ documents }, id) => documents.deleteDocument(id),
    states: [['DS-0001 issued photos=1 pdf'], []],
  },
};

/** Returns one line per document, which also names each of its files that is missing. */
async function describeArchive(services) {
  const lines = [];
  for (const { id } of await services.documents.listDocuments(ALL_DOCUMENTS)) {
    const value = await services.documents.getDocument(id);
    let line = `${value.reference} ${value.status} photos=${value.photos.length}${value.issuedPdf ? ' pdf' : ''}`;
    for (const path of listRecordFilePaths({ kind: 'document', value })) {
      if (!(await isFileStored(services, path))) line += ` missing=${path}`;
    }
    lines.push(line);
  }
  return lines.sort();
}

/** Returns the relaunched services, or null when `action` has no operation at `faultIndex`. */
async function relaunchAfterFault(action, faultKind, faultIndex) {
  const { services, device, relaunch } = await createTestServices();
  const { id } = await action.storeDocument(services);
  const fault = { kind: faultKind, operationIndex: faultIndex };
  const outcome = await runWithFault(device, fault, () => action.run(services, id, device));
  return outcome === null ? null : relaunch();
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

describe.each(Object.entries(ACTIONS))('%s', (_name, action) => {
  test.each(['error', 'kill'])(
    'is all or nothing when each operation in turn ends in an injected %s',
    async (faultKind) => {
      expect.hasAssertions();
      for (let faultIndex = 0; ; faultIndex += 1) {
        const services = await relaunchAfterFault(action, faultKind, faultIndex);
        if (services === null) break;

        expect(action.states).toContainEqual(await describeArchive(services));
        expect((await services.drafts.createDraft('dampSurvey')).reference).toBe('DS-0002');
      }
    },
  );
});
