import { screen, waitFor } from '@testing-library/react-native';
import { ISSUABLE_CONTENT } from '@/test/builders/storedDocuments';
import {
  pressButton,
  renderDraft,
  renderIssuedDocument,
  typeText,
} from '@/test/support/editorActions';
import { renderMainTab } from '@/test/support/mainTabActions';

async function renderIssuedPreview() {
  const app = await renderIssuedDocument();
  await pressButton('View PDF');
  await screen.findByTestId('pdf-viewer');
  return app;
}

async function renderIssuedScreen() {
  const app = await renderDraft(ISSUABLE_CONTENT);
  await pressButton('Issue');
  await pressButton('Issue now');
  await screen.findByRole('heading', { name: 'DS-0001 issued' });
  return app;
}

describe('the preview', () => {
  test('shows text that was typed a moment earlier', async () => {
    const { device } = await renderDraft();
    await typeText('Customer name', 'Łukasz Sample');

    await pressButton('Preview PDF');
    await screen.findByTestId('pdf-viewer');

    expect(device.printer.jobs[0].html).toContain('Łukasz Sample');
  });

  test('shows progress until the PDF is ready', async () => {
    const { device } = await renderDraft();
    let resumePrinting;
    const printStart = new Promise((resolve) => (resumePrinting = resolve));
    device.onOperation = ({ name }) => (name === 'printToPdf' ? printStart : undefined);

    await pressButton('Preview PDF');
    expect(await screen.findByText('Laying out the pages')).toBeOnTheScreen();
    resumePrinting();

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });

  test('names the cause of a failure', async () => {
    const { device } = await renderDraft();
    device.isDiskFull = true;

    await pressButton('Preview PDF');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  test('shows the PDF after a retry', async () => {
    const { device } = await renderDraft();
    device.printer.outcome = 'rejected';
    await pressButton('Preview PDF');
    await screen.findByText('Couldn’t show the PDF');
    device.printer.outcome = 'resolved';

    await pressButton('Try again');

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });

  test('shows the stored file of an issued document', async () => {
    const { device, seed } = await renderIssuedPreview();

    expect(screen.getByTestId('pdf-viewer')).toHaveAccessibilityValue({
      text: device.fileStore.getDocumentUri(seed.issuedPdf.path),
    });
  });
});

describe('the success screen', () => {
  test('plays the success haptic once', async () => {
    const { device } = await renderIssuedScreen();

    expect(device.haptics.playedEffects).toEqual(['success']);
  });

  test('opens the PDF from its row', async () => {
    await renderIssuedScreen();

    await pressButton(/Damp survey DS-0001\.pdf/);

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });
});

describe.each([
  ['the preview', renderIssuedPreview],
  ['the success screen', renderIssuedScreen],
])('sending from %s', (_name, renderScreen) => {
  test('shares the PDF under a readable name', async () => {
    const { device } = await renderScreen();

    await pressButton('Share');

    await waitFor(() =>
      expect(device.shareSheet.sharedFiles).toMatchObject([{ name: 'Damp survey DS-0001.pdf' }]),
    );
  });

  test('opens the mail composer', async () => {
    const { device } = await renderScreen();

    await pressButton('Email');

    await waitFor(() =>
      expect(device.mailComposer.messages).toMatchObject([{ subject: 'Damp survey DS-0001' }]),
    );
  });

  test('points to Share when there is no mail account', async () => {
    const { device } = await renderScreen();
    device.mailComposer.hasAccount = false;

    await pressButton('Email');

    expect(await screen.findByText('No mail account set up – use Share')).toBeOnTheScreen();
  });
});

test('previews wording that has not been saved', async () => {
  const { device } = await renderMainTab('Settings');
  await pressButton(/Wording and terms/);
  await pressButton(/Damp certificate/);
  await typeText('Terms and conditions', 'Unsaved terms');

  await pressButton('Preview');
  await screen.findByTestId('pdf-viewer');

  expect(device.printer.jobs[0].html).toContain('Unsaved terms');
});
