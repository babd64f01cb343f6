import { buildPlan } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';

async function storePendingScan() {
  const { services, relaunch } = await createTestServices();
  const { id } = await storeDraft(services);
  await services.editorSession.openDocument(id);
  await services.editorSession.setPendingScan({
    room: { id: 'room-1', name: 'Kitchen', storey: 0, plan: buildPlan() },
  });
  return { id, relaunch, services };
}

test('keeps a pending scan out of the recovered draft', async () => {
  const { id, relaunch } = await storePendingScan();

  const { documents } = await relaunch();

  expect((await documents.getDocument(id)).rooms).toEqual([]);
});

test('deletes a pending scan with its document', async () => {
  const { id, services } = await storePendingScan();

  await services.documents.deleteDocument(id);

  expect((await services.settings.getSettings()).pendingScans).toEqual({});
});
