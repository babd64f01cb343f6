import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderTab, typeText } from '@/test/support/editorActions';

async function addLine(description, price) {
  await pressButton('Add line');
  await typeText('Description', description);
  await typeText('Unit price, net', price);
  await pressButton('Save line');
}

/** The company charges 20 % and shows its VAT number. */
async function renderEstimate() {
  const app = await renderTab('Costs', { type: 'conditionReport' });
  await addLine('Replastering', '100');
  await addLine('Air brick', '50');
  return app;
}

test('totals lines of £100 and £50 with VAT at 20 %', async () => {
  await renderEstimate();

  expect(await screen.findByLabelText('Net £150.00')).toHaveTextContent('£150.00');
  expect(screen.getByLabelText('VAT £30.00')).toHaveTextContent('£30.00');
  expect(screen.getByLabelText('Total £180.00')).toHaveTextContent('£180.00');
});

test('prints the totals and the VAT number in the PDF', async () => {
  const { device } = await renderEstimate();

  await pressButton('Preview PDF');

  await waitFor(() => expect(device.printer.jobs).toHaveLength(1));
  const [{ html }] = device.printer.jobs;
  expect(html).toMatch(/£150\.00.*£30\.00.*£180\.00/s);
  expect(html).toContain('GB 999 9999 73');
});
