import { screen } from '@testing-library/react-native';
import { pressButton, selectOption, typeText } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

test('a fresh install opens company setup, then Home with no documents', async () => {
  await renderApp();
  expect(await screen.findByText('Set up your company')).toBeOnTheScreen();

  await typeText('Company name', 'Example Damp Ltd');
  await typeText('Engineer name', 'S. Sample');
  await selectOption('No');
  await pressButton('Save and start');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
