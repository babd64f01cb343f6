import { buildEquipment } from '@/test/builders/catalogBuilders';
import {
  buildAirflowReading,
  buildCostLine,
  buildDefect,
  buildFan,
  buildPhoto,
  buildPlan,
  buildReading,
  buildRoom,
  buildSignature,
  buildTreatment,
} from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';
import { writeRecord } from './recordRepository';
import { rooms } from './schema/documentChildren';

test('reads back a document with every kind of child', async () => {
  const { services, relaunch } = await createTestServices();
  const draft = await storeDraft(services, {
    customerName: `Łukasz O'Brien"; DROP TABLE documents; --`,
    rooms: [buildRoom({ id: 'z', plan: buildPlan() }), buildRoom()],
    readings: Array.from({ length: 450 }, (_, index) => buildReading({ id: `reading-${index}` })),
    defects: [buildDefect()],
    fans: [
      buildFan(),
      buildFan({
        id: 'fan-2',
        airflowReadings: [buildAirflowReading({ id: 'airflow-2', measuredLps: null })],
      }),
    ],
    treatments: [buildTreatment()],
    costLines: [buildCostLine()],
    photos: [buildPhoto()],
    signatures: [buildSignature()],
    equipment: [buildEquipment()],
  });

  const { documents } = await relaunch();

  expect(await documents.getDocument(draft.id)).toEqual(draft);
});

test('deletes child rows with their document', async () => {
  const { services } = await createTestServices();
  const draft = await storeDraft(services, { rooms: [buildRoom()] });

  await services.documents.deleteDocument(draft.id);

  expect(await services.database.runQuery((orm) => orm.select().from(rooms))).toEqual([]);
});

test('rolls back a transaction that throws', async () => {
  const { services } = await createTestServices();

  const result = services.database.runTransaction(async (transaction) => {
    await writeRecord(transaction, { kind: 'equipment', value: buildEquipment() });
    throw new Error('Injected failure');
  });

  await expect(result).rejects.toThrow('Injected failure');
  expect(await services.catalog.listItems('equipment')).toEqual([]);
});

test('refuses a database from a newer version', async () => {
  const { services, relaunch } = await createTestServices();
  await services.database.runQuery((orm) => orm.run('PRAGMA user_version = 99'));

  await expect(relaunch()).rejects.toMatchObject({
    userMessage:
      'Your records were saved by a newer version of Tidemark. Update the app to open them.',
  });
});
