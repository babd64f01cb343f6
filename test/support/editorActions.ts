import { fireEvent, screen } from '@testing-library/react-native';
import { storeDraft, storeIssuedDocument } from '@/test/builders/storedDocuments';
import { renderApp } from './renderApp';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function toggleSwitch(name) {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

export async function drawStroke() {
  await fireEvent.press(await screen.findByTestId('signature-pad'));
}

export async function submitSignature() {
  await drawStroke();
  await pressButton('Accept');
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the document with `reference` from Home. */
export async function openDocument(reference) {
  await pressButton(new RegExp(`${reference}(?!-)`));
  await screen.findByRole('tab', { name: 'Property' });
}

async function renderEditor(seedData, device) {
  const app = await renderApp({ device, seedData });
  await openDocument(app.seed.reference);
  return app;
}

/** Launches the app and opens a stored draft with `content`. */
export function renderDraft(content = {}, device = undefined) {
  return renderEditor((services) => storeDraft(services, content), device);
}

export function renderIssuedDocument(content = {}, device = undefined) {
  return renderEditor((services) => storeIssuedDocument(services, content), device);
}

/** Opens a stored document with `content` on the tab `tabName`. */
export async function renderTab(tabName, content = {}, renderDocument = renderDraft) {
  const app = await renderDocument(content);
  await selectTab(tabName);
  return app;
}
