import { delay } from 'es-toolkit';
import { buildRoom } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';
import { queuePhoto } from '@/test/support/testImages';

let services;
let device;
let relaunch;
let target;

beforeEach(async () => {
  ({ services, device, relaunch } = await createTestServices());
  const { id: documentId } = await storeDraft(services, { rooms: [buildRoom()] });
  await services.editorSession.openDocument(documentId);
  target = { documentId, roomId: 'room-1', defectId: null };
});

async function interruptPick(pickTarget) {
  await queuePhoto(device);
  device.imagePicker.isNextPickInterrupted = true;
  void services.media.pickImages('camera', { target: pickTarget, selectionLimit: 1 });
  while (device.imagePicker.isNextPickInterrupted) await delay(1);
}

async function relaunchBehindCamera(pickTarget) {
  await interruptPick(pickTarget);
  services = await relaunch();
}

function loadDraft() {
  return services.documents.getDocument(target.documentId);
}

test('adds a photo to its room after Android killed the app behind the camera', async () => {
  await relaunchBehindCamera(target);

  await services.media.recoverPendingPhotos();

  expect((await loadDraft()).photos).toMatchObject([{ roomId: 'room-1' }]);
});

test('saves typed text before it opens the camera', async () => {
  services.editorSession.editOpenDocument(target.documentId, {
    kind: 'updateFields',
    changes: { findings: 'Tide mark at 600 mm' },
  });

  await relaunchBehindCamera(target);

  expect((await loadDraft()).findings).toBe('Tide mark at 600 mm');
});

test('recovers a later photo when Android destroys only the activity', async () => {
  await relaunchBehindCamera(target);
  await services.media.recoverPendingPhotos();

  await interruptPick(target);

  expect(await services.media.recoverPendingPhotos()).toBe(1);
});

test('recovers a photo only once', async () => {
  await relaunchBehindCamera(target);
  await services.media.recoverPendingPhotos();

  expect(await services.media.recoverPendingPhotos()).toBe(0);
});

test('retries a recovery that failed on a full disk', async () => {
  await relaunchBehindCamera(target);
  device.isDiskFull = true;
  await expect(services.media.recoverPendingPhotos()).rejects.toThrow('Not enough space');
  device.isDiskFull = false;

  await services.media.recoverPendingPhotos();

  expect((await loadDraft()).photos).toHaveLength(1);
});

test('never adds an interrupted logo pick to the document of an earlier pick', async () => {
  await services.media.pickImages('camera', { target, selectionLimit: 1 });
  await relaunchBehindCamera(null);

  await services.media.recoverPendingPhotos();

  expect((await loadDraft()).photos).toEqual([]);
});
