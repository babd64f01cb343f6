import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import { buildPhoto, buildRoom } from '@/test/builders/documentBuilders';
import {
  openDocument,
  pressButton,
  renderDraft,
  renderIssuedDocument,
  renderTab,
  selectTab,
} from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';
import { queuePhoto, queueUnreadablePhoto } from '@/test/support/testImages';

function buildPhotos(count) {
  return range(count).map((index) => buildPhoto({ id: `photo-${index}` }));
}

test('adds a photo from the camera', async () => {
  const { device } = await renderTab('Photos');
  await queuePhoto(device);

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('shows which photo of a library selection it is importing', async () => {
  const { device } = await renderTab('Photos');
  await queuePhoto(device);
  const { uri } = await queuePhoto(device);
  device.onOperation = ({ target }) => (target === uri ? createPendingPromise() : undefined);

  await pressButton('From library');

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('takes no more photos from the library than the limit allows', async () => {
  const { device } = await renderTab('Photos', { photos: buildPhotos(49) });
  await queuePhoto(device);
  await queuePhoto(device);

  await pressButton('From library');

  expect(await screen.findByText('50 of 50')).toBeOnTheScreen();
  expect(device.imagePicker.queuedImages).toHaveLength(1);
});

test('explains the limit in place of the buttons at 50 photos', async () => {
  await renderTab('Photos', { photos: buildPhotos(50) });

  expect(await screen.findByText('A document holds up to 50 photos')).toBeOnTheScreen();
  expect(screen.queryByText('Take photo')).toBeNull();
});

test.each([
  ['isCameraDenied', 'Take photo', 'From library'],
  ['isLibraryDenied', 'From library', 'Take photo'],
])('with %s, withdraws "%s" and keeps "%s"', async (denial, deniedLabel, allowedLabel) => {
  const { device } = await renderTab('Photos');
  device.imagePicker[denial] = true;

  await pressButton(deniedLabel);

  await screen.findByText(/access is off/);
  expect(screen.queryByText(deniedLabel)).toBeNull();
  expect(screen.getByText(allowedLabel)).toBeOnTheScreen();
});

test('links to the settings when both sources are denied', async () => {
  const { device } = await renderTab('Photos');
  Object.assign(device.imagePicker, { isCameraDenied: true, isLibraryDenied: true });
  await pressButton('Take photo');
  await screen.findByText('Camera access is off');
  await pressButton('From library');
  await screen.findByText('Camera and library access are off');

  await pressButton('Settings');

  expect(device.systemLinks.openedUrls).toEqual(['app-settings:']);
});

test('names an unreadable image as the cause of a failed import', async () => {
  const { device } = await renderTab('Photos');
  await queueUnreadablePhoto(device);

  await pressButton('From library');

  expect(await screen.findByText(/The picture couldn’t be read/)).toBeOnTheScreen();
});

test('keeps a camera photo for a retry when the disk is full', async () => {
  const { device } = await renderTab('Photos');
  await queuePhoto(device);
  device.freeSpaceBytes = 0;
  await pressButton('Take photo');
  await screen.findByText(/storage is full/);
  device.freeSpaceBytes = 1e9;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('shows a photo taken while Android killed the app', async () => {
  const { device, relaunchApp } = await renderTab('Photos');
  await queuePhoto(device);
  device.imagePicker.isNextPickInterrupted = true;
  await pressButton('Take photo');
  await waitFor(() => expect(device.imagePicker.queuedImages).toEqual([]));

  await relaunchApp();
  await openDocument('DS-0001');
  await selectTab('Photos');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('links a photo added from a room to that room', async () => {
  const { device } = await renderDraft({ rooms: [buildRoom()] });
  await queuePhoto(device);
  await selectTab('Rooms');
  await pressButton(/Living room/);

  await pressButton('Add photo');
  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Photo 1, Living room' })).toBeOnTheScreen();
});

test('offers no way to add a photo to an issued document', async () => {
  await renderIssuedDocument();

  await selectTab('Photos');

  expect(await screen.findByText('No photos were added')).toBeOnTheScreen();
  expect(screen.queryByText('Take photo')).toBeNull();
});

test('adds a logo during company setup', async () => {
  const { device } = await renderApp();
  await queuePhoto(device);

  await pressButton('Add logo');
  await pressButton('From library');

  expect(await screen.findByLabelText('Your logo')).toBeOnTheScreen();
});
