import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import { pressButton, renderIssuedDocument, typeText } from '@/test/support/editorActions';

test('revises an issued document as a draft -R1 and leaves the original unchanged', async () => {
  const { device, seed: original, killApp } = await renderIssuedDocument();

  await pressButton('Revise');
  expect(await screen.findByText(/^DS-0001-R1 · Saved/)).toBeOnTheScreen();
  await typeText('Address', '16 Albion Terrace');
  await pressButton('Back');
  await screen.findByText('16 Albion Terrace');

  await killApp();
  const { services } = await createTestServices(device);
  expect(await services.documents.getDocument(original.id)).toEqual(original);
});
