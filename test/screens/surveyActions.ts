import { fireEvent, screen } from '@testing-library/react-native';
import { renderDraft, selectTab } from '@/test/support/editorActions';

export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Opens a stored document with `content` on the tab `tabName`. */
export async function renderTab(tabName, content = {}, renderDocument = renderDraft) {
  const app = await renderDocument(content);
  await selectTab(tabName);
  return app;
}
