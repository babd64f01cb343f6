import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '@/test/builders/catalogBuilders';
import { pressButton, selectTab, submitSignature, typeText } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';
import { queuePhoto } from '@/test/support/testImages';

test('creates, issues and shares a damp survey without a network request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const { device } = await renderApp({
    seedData: ({ profile }) => profile.completeSetup(buildProfile()),
  });

  await pressButton('New');
  await pressButton(/Damp survey/);
  await typeText('Address', '14 Albion Terrace');
  await typeText('Postcode', 'yo104ab');
  await typeText('Customer name', 'Mrs J. Example');

  await selectTab('Rooms');
  await pressButton('Add room');
  await typeText('Room name', 'Living room');
  await pressButton('Save room');

  await selectTab('Readings');
  await pressButton('Add reading in Living room');
  await pressButton('2');
  await pressButton('4');
  await pressButton('Done');

  await selectTab('Photos');
  await queuePhoto(device);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: /^Photo 1/ });

  await selectTab('Signatures');
  await pressButton('Sign as engineer');
  await submitSignature();
  await pressButton('Ask customer to sign');
  await submitSignature();
  await pressButton('Done');

  await pressButton('Issue');
  await pressButton('Issue now');
  await pressButton('Share');

  await waitFor(() =>
    expect(device.shareSheet.sharedFiles).toMatchObject([{ name: 'Damp survey DS-0001.pdf' }]),
  );
  expect(fetchSpy).not.toHaveBeenCalled();
});
