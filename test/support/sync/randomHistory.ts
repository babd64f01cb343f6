import * as fc from 'fast-check';
import { createNodeCryptoProvider } from '@/dev/node/nodeCryptoProvider';
import { createRandom } from '@/dev/samples/createRandom';
import { buildCompany, buildEquipment } from '@/test/builders/catalogBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { createBackupSource, restoreBackup } from '@/test/support/backupInstalls';
import {
  clearStore,
  createSyncApp,
  launchApp,
  listDocuments,
  listRecords,
  runSync,
} from './syncDevices';
import { addPhoto, issueDocument, setFindings, storeFile } from './userActions';

const APP_COUNT = 3;

/** Returns one string for each word, photo, issue and voiding in `record`. */
function listContentTokens({ kind, value }) {
  if (kind === 'equipment') return value.serial.split(' ');
  if (kind !== 'document') return [];
  return [
    ...value.findings.split(' '),
    ...value.photos.map(({ filePath }) => filePath),
    ...(value.issuedPdf ? [`${value.issuedPdf.path} issued as ${value.reference}`] : []),
    ...(value.status === 'void' ? [`${value.issuedPdf.path} void`] : []),
  ];
}

export async function listAllContentTokens(app) {
  return (await listRecords(app)).flatMap(listContentTokens);
}

export async function closeEditor({ editorSession }) {
  const documentId = editorSession.getOpenDocumentId();
  if (documentId !== null) await editorSession.closeDocument(documentId);
}

/** Runs `action` on a document with one of `statuses`, if there is one, and expects its result to last. */
function defineDocumentStep(statuses, action) {
  return async (history, app, selector) => {
    await closeEditor(app);
    const documents = (await listDocuments(app)).filter(({ status }) => statuses.includes(status));
    if (documents.length === 0) return;
    const tokens = await action(history, app, documents[selector % documents.length]);
    tokens.forEach((token) => history.expectedTokens.add(token));
  };
}

const listDocumentTokens = (value) => listContentTokens({ kind: 'document', value });

async function appendWord(history, app, { id, findings }) {
  const text = `${findings} ${history.createWord()}`;
  await setFindings(app, id, text);
  return text.split(' ');
}

/** Each step receives the history, the app that acts, and a number that selects its target. */
const STEPS = {
  sync: (_history, app) => runSync(app),
  async create(history, app) {
    const { findings } = await storeDraft(app, { findings: history.createWord() });
    history.expectedTokens.add(findings);
  },
  edit: defineDocumentStep(['draft'], appendWord),
  editAndLeaveOpen: defineDocumentStep(['draft'], async (history, app, draft) => {
    await app.editorSession.openDocument(draft.id);
    return appendWord(history, app, draft);
  }),
  addPhoto: defineDocumentStep(['draft'], async (_history, app, { id }) => [
    (await addPhoto(app, id)).filePath,
  ]),
  issue: defineDocumentStep(['draft'], async (_history, app, { id }) =>
    listDocumentTokens(await issueDocument(app, id)),
  ),
  void: defineDocumentStep(['issued'], async (history, app, { id }) =>
    listDocumentTokens(await app.issue.voidDocument(id, history.createWord())),
  ),
  revise: defineDocumentStep(['issued'], async (history, app, { id }) =>
    appendWord(history, app, await app.drafts.reviseDocument(id)),
  ),
  delete: defineDocumentStep(['draft', 'issued', 'void'], async (history, app, document) => {
    await app.documents.deleteDocument(document.id);
    listDocumentTokens(document).forEach((token) => history.expectedTokens.delete(token));
    return [];
  }),
  async editMeter(history, app, selector) {
    const meters = await app.catalog.listItems('equipment');
    const meter = meters[selector % meters.length] ?? buildEquipment({ id: app.createId() });
    const word = history.createWord();
    await app.catalog.saveItem({
      kind: 'equipment',
      value: { ...meter, serial: `${meter.serial} ${word}` },
    });
    history.expectedTokens.add(word);
  },
  async editCompany(history, app) {
    const logoPath = await storeFile(app, 'branding', 'png');
    await app.profile.saveCompany(buildCompany({ name: history.createWord(), logoPath }));
  },
  async setFault(_history, app, selector) {
    app.syncStore.fault = [null, null, 'unreachable', 'full'][selector % 4];
  },
  clearStore: async (_history, app) => clearStore(app),
  async relaunch(history, app) {
    history.apps[history.apps.indexOf(app)] = await launchApp(app.testDevice);
  },
  // A backup or a restore ends by starting a sync, which must not overlap the next step.
  async backUp(history, app) {
    await closeEditor(app);
    history.backup = {
      tokens: await listAllContentTokens(app),
      source: await createBackupSource(app),
    };
    await runSync(app);
  },
  /** A restore discards, by the user's choice, what no other device holds. */
  async restore(history, app) {
    if (history.backup === null) return;
    await closeEditor(app);
    const discardedTokens = new Set(await listAllContentTokens(app));
    for (const otherApp of history.apps.filter((candidate) => candidate !== app)) {
      (await listAllContentTokens(otherApp)).forEach((token) => discardedTokens.delete(token));
    }
    discardedTokens.forEach((token) => history.expectedTokens.delete(token));

    await restoreBackup(app, history.backup.source);
    history.backup.tokens.forEach((token) => history.expectedTokens.add(token));
    await runSync(app);
  },
};

const STEP_WEIGHTS = { sync: 24, edit: 6, create: 2, issue: 2, delete: 2 };

export const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: STEP_WEIGHTS[name] ?? 1,
    })),
  ),
  appIndex: fc.nat(APP_COUNT - 1),
  selector: fc.nat(11),
});

function selectTransferOutcome(randomValue) {
  if (randomValue < 0.05) return 'dropped';
  return randomValue < 0.2 ? 'delayed' : 'delivered';
}

/** Runs `steps` on three devices whose ids, delays and dropped transfers all come from `seed`. */
export async function runHistory(seed, steps) {
  const getRandom = createRandom(seed);
  const getRandomBytes = (length) => Uint8Array.from({ length }, () => getRandom() * 256);
  const cryptoProvider = { ...createNodeCryptoProvider(), getRandomBytes };
  const snapshot = {};
  let wordCount = 0;
  const history = {
    apps: [],
    backup: null,
    expectedTokens: new Set(),
    createWord: () => `word${(wordCount += 1)}`,
  };

  for (let appIndex = 0; appIndex < APP_COUNT; appIndex += 1) {
    const app = await createSyncApp(snapshot, { cryptoProvider });
    app.testDevice.clock.advanceTime({ years: appIndex - 1 });
    app.syncStore.getTransferOutcome = () => selectTransferOutcome(getRandom());
    history.apps.push(app);
  }
  await STEPS.create(history, history.apps[0]);

  for (const { name, appIndex, selector } of steps) {
    await STEPS[name](history, history.apps[appIndex], selector);
  }
  return history;
}
