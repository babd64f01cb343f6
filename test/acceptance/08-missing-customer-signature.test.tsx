import { screen } from '@testing-library/react-native';
import { ISSUABLE_CONTENT } from '@/test/builders/storedDocuments';
import { pressButton, renderDraft } from '@/test/support/editorActions';

test('blocks issuing a condition report without the customer signature', async () => {
  await renderDraft({ ...ISSUABLE_CONTENT, type: 'conditionReport' });

  await pressButton('Issue');

  expect(await screen.findByText('1 thing before you can issue')).toBeOnTheScreen();
  expect(screen.getByText('Customer signature')).toBeOnTheScreen();
});
