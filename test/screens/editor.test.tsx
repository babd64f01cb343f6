import { screen, waitFor } from '@testing-library/react-native';
import { buildEquipment } from '@/test/builders/catalogBuilders';
import { buildSignature } from '@/test/builders/documentBuilders';
import {
  ISSUABLE_CONTENT,
  storeIssuedDocument,
  storeIssuedRevision,
} from '@/test/builders/storedDocuments';
import {
  openDocument,
  pressButton,
  renderDraft,
  renderIssuedDocument,
  selectTab,
  typeText,
} from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

test('jumps to the tab of a missing requirement', async () => {
  await renderDraft({ ...ISSUABLE_CONTENT, signatures: [] });

  await pressButton('Issue');
  await pressButton(/Engineer signature/);

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Signatures' })).toBeSelected());
});

test('jumps to the same requirement a second time', async () => {
  await renderDraft({ ...ISSUABLE_CONTENT, postcode: '' });
  await pressButton('Issue');
  await pressButton('Add postcode');
  await selectTab('Costs');

  await pressButton('Issue');
  await pressButton('Add postcode');

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Property' })).toBeSelected());
});

test('warns about an overdue calibration and still issues', async () => {
  await renderDraft({
    ...ISSUABLE_CONTENT,
    meterId: 'meter-1',
    equipment: [buildEquipment({ calibrationDate: '2025-06-03' })],
  });

  await pressButton('Issue');
  expect(
    await screen.findByText('Example Pin meter was last calibrated over 12 months ago'),
  ).toBeOnTheScreen();
  await pressButton('Issue now');

  expect(await screen.findByText('DS-0001 issued')).toBeOnTheScreen();
});

test('shows the overall result before a ventilation certificate is issued', async () => {
  await renderDraft({ ...ISSUABLE_CONTENT, type: 'ventCert' });

  await pressButton('Issue');

  expect(await screen.findByText('Overall result: Incomplete')).toBeOnTheScreen();
});

test('leads from a superseded document to its revision', async () => {
  await renderApp({
    seedData: async (services) =>
      storeIssuedRevision(services, (await storeIssuedDocument(services)).id),
  });
  await openDocument('DS-0001');
  await screen.findByText('Superseded by DS-0001-R1');

  await pressButton('Open');

  expect(await screen.findByText('DS-0001-R1 · Issued')).toBeOnTheScreen();
});

test('issues on a retry after a failed print', async () => {
  const { device } = await renderDraft(ISSUABLE_CONTENT);
  device.printer.outcome = 'rejected';
  await pressButton('Issue');
  await pressButton('Issue now');
  await screen.findByText('Not issued. Your draft has been kept.');

  device.printer.outcome = 'resolved';
  await pressButton('Try again');

  expect(await screen.findByText('DS-0001 issued')).toBeOnTheScreen();
});

test('shows an issued document as text, without fields', async () => {
  await renderIssuedDocument();

  expect(screen.getByText('14 Albion Terrace')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Address')).toBeNull();
});

test('unlocks a signed draft only after confirming the removal of the signature', async () => {
  await renderDraft({ ...ISSUABLE_CONTENT, signatures: [buildSignature({ role: 'customer' })] });
  expect(screen.queryByLabelText('Address')).toBeNull();

  await pressButton('Edit');
  await pressButton('Remove signature and edit');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('14 Albion Terrace');
});

test('voids an issued document with a reason', async () => {
  await renderIssuedDocument();

  await pressButton('More actions');
  await pressButton('Void');
  await typeText('Reason', 'Wrong address');
  await pressButton('Void document');

  expect(await screen.findByText('DS-0001 · Void')).toBeOnTheScreen();
});

test('opens a new certificate from a survey', async () => {
  await renderIssuedDocument();

  await pressButton('More actions');
  await pressButton('Create certificate from this survey');

  expect(await screen.findByText(/^DC-0001 · Saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Mrs J. Example');
});

test('returns to an empty Home after deleting the only document', async () => {
  await renderDraft();

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton(/^Delete/);

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('returns to an invalid field on another tab instead of issuing', async () => {
  await renderDraft(ISSUABLE_CONTENT);
  await typeText('Email', 'j.example.com');
  await selectTab('Signatures');

  await pressButton('Issue');

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Property' })).toBeSelected());
  expect(screen.queryByText('Issue DS-0001?')).toBeNull();
});

test('asks before leaving with text that could not be saved', async () => {
  await renderDraft();
  await typeText('Town', 'x'.repeat(501));

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
