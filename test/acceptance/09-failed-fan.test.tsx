import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderTab, typeText } from '@/test/support/editorActions';

async function renderFanTest() {
  const app = await renderTab('Ventilation', { type: 'ventCert' });
  await pressButton('Add fan');
  await typeText('Required', '15');
  await typeText('Measured', '12');
  await pressButton('Save fan');
  return app;
}

test('shows Fail for a fan that measures 12 l/s against 15 l/s', async () => {
  await renderFanTest();

  expect(await screen.findByText('Overall result: Fail')).toBeOnTheScreen();
});

test('marks that fan Fail on the certificate', async () => {
  const { device } = await renderFanTest();

  await pressButton('Preview PDF');

  await waitFor(() => expect(device.printer.jobs).toHaveLength(1));
  expect(device.printer.jobs[0].html).toMatch(/15 l\/s.*12\.0 l\/s.*>Fail</s);
});
