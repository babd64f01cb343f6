import { fireEvent, screen } from '@testing-library/react-native';
import { buildDefect, buildPhoto, buildRoom } from '@/test/builders/documentBuilders';
import {
  pressButton,
  renderDraft,
  renderIssuedDocument,
  selectOption,
  selectTab,
  toggleSwitch,
  typeText,
} from '@/test/support/editorActions';

const ARROW = { shape: 'arrow', start: { x: 0.1, y: 0.1 }, end: { x: 0.5, y: 0.5 } };

async function renderViewer(photo = {}, renderDocument = renderDraft) {
  await renderDocument({
    rooms: [buildRoom(), buildRoom({ id: 'room-2', name: 'Kitchen' })],
    defects: [buildDefect({ roomId: 'room-1', cause: 'leak' })],
    photos: [
      buildPhoto({ caption: 'Front', ...photo }),
      buildPhoto({ id: 'photo-2', caption: 'Rear' }),
    ],
  });
  await selectTab('Photos');
  await pressButton(/^Photo 1/);
}

function findTile(name) {
  return screen.findByRole('button', { name });
}

test('shows the photo chosen in the thumbnail strip', async () => {
  await renderViewer();

  await pressButton('Show photo 2');

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('keeps a caption when its sheet is closed without Done', async () => {
  await renderViewer();
  await pressButton(/Edit photo details/);

  await typeText('Caption', 'Tide mark at Tŷ Gwyn');
  await pressButton('Close');

  expect(await screen.findByText('Tide mark at Tŷ Gwyn')).toBeOnTheScreen();
});

test('gives a photo the room of the finding that it is linked to', async () => {
  await renderViewer();
  await pressButton(/Edit photo details/);

  await pressButton('Finding');
  await selectOption(/Leak/);

  expect(await screen.findByRole('button', { name: 'Room' })).toHaveTextContent(/Living room/);
});

test('unlinks the finding when a photo moves to another room', async () => {
  await renderViewer({ roomId: 'room-1', defectId: 'defect-1' });
  await pressButton(/Edit photo details/);

  await pressButton('Room');
  await selectOption('Kitchen');

  expect(await screen.findByRole('button', { name: 'Finding' })).toHaveTextContent(/No finding/);
});

test('moves a photo to the end', async () => {
  await renderViewer();

  await pressButton('Move');
  await pressButton('To the end');
  await pressButton('Back');

  expect(await findTile('Photo 2, Front')).toBeOnTheScreen();
});

test('makes a photo the cover', async () => {
  await renderViewer();

  await toggleSwitch('Cover photo');
  await pressButton('Back');

  expect(await findTile('Photo 1, Front, cover')).toBeOnTheScreen();
});

test('removes a photo', async () => {
  await renderViewer();

  await pressButton('Remove');

  expect(await findTile('Photo 1, Rear')).toBeOnTheScreen();
});

test('restores a removed photo at its index on Undo', async () => {
  await renderViewer();
  await pressButton('Remove');

  await pressButton('Undo');

  expect(await findTile('Photo 1, Front')).toBeOnTheScreen();
});

test('shows the photo of an issued document without its tools', async () => {
  await renderViewer({}, renderIssuedDocument);

  expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit photo details|Mark|Remove/ })).toBeNull();
});

test('adds an annotation through a screen reader action', async () => {
  await renderViewer();
  await pressButton('Mark');

  await fireEvent(await screen.findByLabelText('Photo with 0 marks'), 'accessibilityAction', {
    nativeEvent: { actionName: 'centre' },
  });

  expect(await screen.findByLabelText('Photo with 1 mark')).toBeOnTheScreen();
});

test('undoes the newest annotation of an earlier visit', async () => {
  await renderViewer({ annotations: [ARROW, ARROW] });
  await pressButton('Mark');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Photo with 1 mark')).toBeOnTheScreen();
});

test('restores cleared annotations on Undo', async () => {
  await renderViewer({ annotations: [ARROW, ARROW] });
  await pressButton('Mark');
  await pressButton('Clear marks');
  await screen.findByLabelText('Photo with 0 marks');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Photo with 2 marks')).toBeOnTheScreen();
});
