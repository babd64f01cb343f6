import { screen } from '@testing-library/react-native';
import { pressButton, renderDraft, typeText } from '@/test/support/editorActions';

test('lists one document after Save is tapped twice', async () => {
  await renderDraft();
  await typeText('Address', '14 Albion Terrace');

  await pressButton('Save');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findAllByText('14 Albion Terrace')).toHaveLength(1);
});
