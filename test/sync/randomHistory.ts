import * as fc from 'fast-check';
import { createNodeCryptoProvider } from '@/dev/node/nodeCryptoProvider';
import { createRandom } from '@/dev/samples/createRandom';
import { buildCompany, buildEquipment } from '@/test/builders/catalogBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import {
  clearStore,
  createSyncApp,
  launchApp,
  listDocuments,
  listRecords,
  runSync,
} from './syncDevices';
import {
  addPhoto,
  createBackup,
  issueDocument,
  restoreBackup,
  setFindings,
  storeFile,
} from './userActions';

const APP_COUNT = 3;

/** Returns what a user would miss if `record` were lost: its words, photos, issue and voiding. */
export function listFacts({ kind, value }) {
  if (kind === 'equipment') return value.serial.split(' ');
  if (kind !== 'document') return [];
  return [
    ...value.findings.split(' '),
    ...value.photos.map(({ filePath }) => filePath),
    ...(value.issuedPdf ? [`${value.issuedPdf.path} issued as ${value.reference}`] : []),
    ...(value.status === 'void' ? [`${value.issuedPdf.path} void`] : []),
  ];
}

export async function listAllFacts(app) {
  return (await listRecords(app)).flatMap(listFacts);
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
    const facts = await action(history, app, documents[selector % documents.length]);
    facts.forEach((fact) => history.expectedFacts.add(fact));
  };
}

const listDocumentFacts = (value) => listFacts({ kind: 'document', value });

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
    history.expectedFacts.add(findings);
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
    listDocumentFacts(await issueDocument(app, id)),
  ),
  void: defineDocumentStep(['issued'], async (history, app, { id }) =>
    listDocumentFacts(await app.issue.voidDocument(id, history.createWord())),
  ),
  revise: defineDocumentStep(['issued'], async (history, app, { id }) =>
    appendWord(history, app, await app.drafts.reviseDocument(id)),
  ),
  delete: defineDocumentStep(['draft', 'issued', 'void'], async (history, app, document) => {
    await app.documents.deleteDocument(document.id);
    listDocumentFacts(document).forEach((fact) => history.expectedFacts.delete(fact));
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
    history.expectedFacts.add(word);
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
    history.backup = { facts: await listAllFacts(app), source: await createBackup(app) };
    await runSync(app);
  },
  /** A restore discards, by the user's choice, what no other device holds. */
  async restore(history, app) {
    if (history.backup === null) return;
    await closeEditor(app);
    const discardedFacts = new Set(await listAllFacts(app));
    for (const otherApp of history.apps.filter((candidate) => candidate !== app))
      (await listAllFacts(otherApp)).forEach((fact) => discardedFacts.delete(fact));
    discardedFacts.forEach((fact) => history.expectedFacts.delete(fact));

    await restoreBackup(app, history.backup.source);
    history.backup.facts.forEach((fact) => history.expectedFacts.add(fact));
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
    expectedFacts: new Set(),
    createWord: () => `word${(wordCount += 1)}`,
  };

  for (let appIndex = 0; appIndex < APP_COUNT; appIndex += 1) {
    const app = await createSyncApp(snapshot, { cryptoProvider });
    app.testDevice.clock.advanceTime({ years: appIndex - 1 });
    app.syncStore.getTransferOutcome = () => selectTransferOutcome(getRandom());
    history.apps.push(app);
  }
  await STEPS.create(history, history.apps[0]);

  for (const { name, appIndex, selector } of steps)
    await STEPS[name](history, history.apps[appIndex], selector);
  return history;
}
