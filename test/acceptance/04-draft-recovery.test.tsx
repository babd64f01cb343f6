import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderDraft, typeText } from '@/test/support/editorActions';

test('recovers a force-quit draft once, with its edits up to the last autosave', async () => {
  const { device, relaunchApp } = await renderDraft({ propertyLine1: '14 Albion Terrace' });
  const statements = [];
  device.onOperation = ({ target }) => void statements.push(target);
  await typeText('Town', 'York');
  await waitFor(() => expect(statements.join()).toMatch(/insert into "autosaves".*COMMIT/));

  await relaunchApp();

  expect(await screen.findByText('Unfinished draft recovered')).toBeOnTheScreen();
  expect(await screen.findAllByText('14 Albion Terrace')).toHaveLength(1);
  await pressButton('Resume');
  expect(await screen.findByLabelText('Town')).toHaveDisplayValue('York');
});
