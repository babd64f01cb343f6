import { screen } from '@testing-library/react-native';
import { buildCostLine } from '@/test/builders/documentBuilders';
import { ISSUABLE_CONTENT } from '@/test/builders/storedDocuments';
import {
  drawStroke,
  pressButton,
  renderIssuedDocument,
  renderTab,
  submitSignature,
  toggleCheckbox,
  typeText,
} from '@/test/support/editorActions';
import { renderMainTab } from '@/test/support/mainTabActions';

async function renderEngineerPad() {
  const app = await renderTab('Signatures');
  await pressButton('Sign as engineer');
  return app;
}

describe('the pad', () => {
  test('signs under the name of the engineer', async () => {
    await renderEngineerPad();

    await submitSignature();

    expect(await screen.findByLabelText('Signature of S. Sample')).toBeOnTheScreen();
  });

  test('refuses a pad that was cleared', async () => {
    await renderEngineerPad();

    await drawStroke();
    await pressButton('Clear');
    await pressButton('Accept');

    expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await renderEngineerPad();

    await typeText('Your name', ' ');
    await submitSignature();

    expect(await screen.findByText('Enter the name of the person signing')).toBeOnTheScreen();
  });

  test('asks before a drawn signature is discarded', async () => {
    await renderEngineerPad();

    await drawStroke();
    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the strokes for a retry when the disk is full', async () => {
    const { device } = await renderEngineerPad();
    await drawStroke();
    device.isDiskFull = true;
    await pressButton('Accept');
    await screen.findByText(/storage is full/);

    device.isDiskFull = false;
    await pressButton('Retry');

    expect(await screen.findByLabelText('Signature of S. Sample')).toBeOnTheScreen();
  });
});

describe('the customer', () => {
  test('sees the total, the wording and the terms, and none of the editor', async () => {
    await renderTab('Signatures', { ...ISSUABLE_CONTENT, costLines: [buildCostLine()] });

    await pressButton('Ask customer to sign');

    expect(await screen.findByText('£120.00')).toBeOnTheScreen();
    expect(screen.getByText('Engineer’s declaration')).toBeOnTheScreen();
    expect(screen.getByText('Terms and conditions')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('locks the draft by signing', async () => {
    await renderTab('Signatures', ISSUABLE_CONTENT);

    await pressButton('Ask customer to sign');
    await submitSignature();
    await pressButton('Done');

    expect(await screen.findByText('Signed by the customer')).toBeOnTheScreen();
  });

  test('can sign first, once the engineer has seen what else is missing', async () => {
    await renderTab('Signatures', { ...ISSUABLE_CONTENT, postcode: '' });
    await pressButton('Ask customer to sign');
    await screen.findByRole('button', { name: 'Add postcode' });

    await pressButton('Let the customer sign first');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Mrs J. Example');
  });

  test('cannot sign a survey that has no room', async () => {
    await renderTab('Signatures', { ...ISSUABLE_CONTENT, rooms: [] });

    await pressButton('Ask customer to sign');

    expect(await screen.findByRole('button', { name: 'Add a room' })).toBeOnTheScreen();
    expect(screen.queryByText('Let the customer sign first')).toBeNull();
  });
});

describe('the saved signature', () => {
  test('is kept while signing and then applied with one tap', async () => {
    await renderEngineerPad();
    await toggleCheckbox('Save my signature for next time');
    await submitSignature();
    await pressButton('Remove engineer signature');
    await pressButton('Remove signature');

    await pressButton('Use my saved signature');

    expect(await screen.findByLabelText('Signature of S. Sample')).toBeOnTheScreen();
  });

  test('is not offered to a colleague who signs under another name', async () => {
    await renderEngineerPad();

    await typeText('Your name', 'A. Colleague');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('is added from Settings', async () => {
    await renderMainTab('Settings');
    await pressButton(/S\. Sample/);

    await pressButton('Add signature');
    await submitSignature();

    expect(await screen.findByLabelText('Your saved signature')).toBeOnTheScreen();
  });
});

test('shows the signatures of an issued document without actions', async () => {
  await renderTab('Signatures', {}, renderIssuedDocument);

  expect(await screen.findByLabelText('Signature of S. Sample')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /sign/i })).toBeNull();
});
