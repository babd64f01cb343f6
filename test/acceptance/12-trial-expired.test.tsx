import { screen, waitFor } from '@testing-library/react-native';
import { storeIssuedDocument } from '@/test/builders/storedDocuments';
import { openDocument, pressButton } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

function renderAfterTrial() {
  return renderApp({
    async seedData(services, { clock }) {
      await storeIssuedDocument(services);
      clock.advanceTime({ days: 15 });
    },
  });
}

test('15 days into the trial, New document opens the subscribe prompt and creates nothing', async () => {
  await renderAfterTrial();

  await pressButton('New');
  await pressButton(/Damp certificate/);

  expect(
    await screen.findByRole('heading', { name: 'Your free trial has ended' }),
  ).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findAllByRole('button', { name: /DS-\d{4}/ })).toHaveLength(1);
});

test('15 days into the trial, an issued PDF can still be shared', async () => {
  const { device } = await renderAfterTrial();

  await openDocument('DS-0001');
  await pressButton('View PDF');
  await screen.findByTestId('pdf-viewer');
  await pressButton('Share');

  await waitFor(() =>
    expect(device.shareSheet.sharedFiles).toMatchObject([{ name: 'Damp survey DS-0001.pdf' }]),
  );
});
