import { screen, waitFor } from '@testing-library/react-native';
import { buildRoom } from '@/test/builders/documentBuilders';
import { pressButton, renderTab, typeText } from '@/test/support/editorActions';

test('hides Scan and offers drawing on a device without scanning', async () => {
  await renderTab('Rooms', { rooms: [buildRoom()] });

  expect(await screen.findByRole('button', { name: 'Draw/edit plan' })).toBeEnabled();
  expect(screen.getByText('Scanning not available – draw plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan room' })).toBeNull();
});

test('prints a drawn plan in the PDF', async () => {
  const { device } = await renderTab('Rooms', { rooms: [buildRoom()] });
  await pressButton('Draw/edit plan');
  await pressButton(/Living room/);

  await pressButton('Rectangle');
  await typeText('Width', '4.2');
  await typeText('Length', '3.4');
  await pressButton('Create plan');
  await pressButton('Save');
  await pressButton('Preview PDF');

  await waitFor(() => expect(device.printer.jobs).toHaveLength(1));
  const drawings = device.printer.jobs[0].html.match(/<svg.*?<\/svg>/gs).join('');
  for (const expectedLabel of ['Living room', '14.3 m²', 'A: 4.20 m', 'B: 3.40 m']) {
    expect(drawings).toContain(`>${expectedLabel}</text>`);
  }
});
