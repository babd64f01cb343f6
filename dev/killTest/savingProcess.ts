// The child process of the kill test. It launches the app and runs random steps until it is killed.
import { appendFileSync, writeSync } from 'node:fs';
import path from 'node:path';
import { createServices, type Services } from '@/services/createServices';
import { interceptOperations } from '@/dev/fakes/interceptOperations';
import { createNodeDevice } from '@/dev/node/createNodeDevice';
import { createNodeFileStore } from '@/dev/node/nodeFileStore';
import { createRandom } from '@/dev/samples/createRandom';
import { setUpSampleCompany } from '@/dev/samples/setUpSampleCompany';
import {
  CONTAINER_DIRECTORY_NAME,
  JOURNAL_FILE_NAME,
  type ArchiveModel,
  type JournalEntry,
} from './archiveModel';
import { buildCreateStep, listSteps } from './steps';

export interface SavingProcessOptions {
  directory: string;
  model: ArchiveModel;
  seed: number;
  /** The index of the SQL or file operation at which to write to stdout. The parent then kills. */
  signalIndex: number;
}

function launchServices({ directory, signalIndex }: SavingProcessOptions): Promise<Services> {
  const device = createNodeDevice(
    createNodeFileStore(path.join(directory, CONTAINER_DIRECTORY_NAME)),
  );
  let operationCount = 0;
  function countOperation(): void {
    // After the parent has exited this write throws EPIPE, so no orphan process keeps running.
    if (operationCount >= signalIndex) writeSync(process.stdout.fd, '.');
    operationCount += 1;
  }
  return createServices({
    ...device,
    fileStore: interceptOperations(device.fileStore, countOperation),
    openSqlConnection: async () =>
      interceptOperations(await device.openSqlConnection(), countOperation),
  });
}

async function runSteps(options: SavingProcessOptions): Promise<never> {
  const getRandom = createRandom(options.seed);
  const pickItem = <Item>(items: Item[]): Item | undefined =>
    items[Math.floor(getRandom() * items.length)];
  const services = await launchServices(options);
  await services.files.deleteReleasedFiles();
  if (!(await services.profile.findProfile())) await setUpSampleCompany(services);

  let { model } = options;
  while (true) {
    const reference = pickItem(Object.keys(model.documents));
    const summaries = await services.documents.listDocuments({
      query: '',
      type: null,
      status: null,
    });
    const documentId = summaries.find((summary) => summary.reference === reference)?.id ?? '';
    const steps = reference
      ? listSteps(model, model.documents[reference], `Finding ${getRandom()}. `)
      : [];
    const step = pickItem(steps) ?? buildCreateStep(model);

    const entry: JournalEntry = {
      stepName: step.name,
      acknowledged: model,
      pending: step.expected,
    };
    appendFileSync(path.join(options.directory, JOURNAL_FILE_NAME), `${JSON.stringify(entry)}\n`);
    await step.run(services, documentId);
    model = step.expected;
  }
}

void runSteps(JSON.parse(process.argv[2]));
