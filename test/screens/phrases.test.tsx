import { screen } from '@testing-library/react-native';
import { buildProfile } from '@/test/builders/catalogBuilders';
import { pressButton, renderTab, selectTab, typeText } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

const FAN_PHRASE = 'The room has no working extractor fan.';

async function renderPhrasesScreen(searchText) {
  const app = await renderApp({
    seedData: (services) => services.profile.completeSetup(buildProfile()),
  });
  await selectTab('Settings');
  await pressButton(/Saved phrases/);
  await typeText('Search phrases', searchText);
  return app;
}

describe('a phrase field', () => {
  test('appends a searched phrase to the typed text', async () => {
    await renderTab('Findings', { findings: 'Mould in the bathroom.' });

    await pressButton('Insert phrase: Findings');
    await typeText('Search phrases', 'FAN working');
    await pressButton(/extractor/);

    expect(
      screen.getByDisplayValue('Mould in the bathroom. The room has no working extractor fan.'),
    ).toBeOnTheScreen();
  });

  test('offers typed text once it is saved as a phrase', async () => {
    await renderTab('Findings', { recommendations: 'Replace the hopper head.' });

    await pressButton('Save as phrase: Recommendations');
    await pressButton('Save phrase');
    await pressButton('Insert phrase: Recommendations');

    expect(
      await screen.findByRole('button', { name: 'Replace the hopper head.' }),
    ).toBeOnTheScreen();
  });
});

describe('the Saved phrases screen', () => {
  test('says when no phrase matches', async () => {
    await renderPhrasesScreen('hopper');

    expect(await screen.findByText('No matching phrases')).toBeOnTheScreen();
  });

  test('adds a phrase', async () => {
    await renderPhrasesScreen('hopper');

    await pressButton('Add phrase');
    await typeText('Phrase', 'The hopper head is cracked.');
    await pressButton('Save phrase');

    expect(
      await screen.findByRole('button', { name: 'The hopper head is cracked.' }),
    ).toBeOnTheScreen();
  });

  test('edits a phrase', async () => {
    await renderPhrasesScreen('working');

    await pressButton(FAN_PHRASE);
    await typeText('Phrase', 'The fan is not working.');
    await pressButton('Save phrase');

    expect(await screen.findByText('The fan is not working.')).toBeOnTheScreen();
    expect(screen.queryByText(FAN_PHRASE)).toBeNull();
  });

  test('restores a removed phrase with Undo', async () => {
    await renderPhrasesScreen('working');
    await pressButton(FAN_PHRASE);
    await pressButton('Remove phrase');
    await screen.findByText('No matching phrases');

    await pressButton('Undo');

    expect(await screen.findByText(FAN_PHRASE)).toBeOnTheScreen();
  });

  test('keeps the typed phrase when the disk is full', async () => {
    const { device } = await renderPhrasesScreen('');
    await pressButton('Add phrase');
    await typeText('Phrase', 'The hopper head is cracked.');
    device.isDiskFull = true;

    await pressButton('Save phrase');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('The hopper head is cracked.');
  });
});
