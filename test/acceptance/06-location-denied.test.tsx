import { screen } from '@testing-library/react-native';
import { pressButton, renderDraft, typeText } from '@/test/support/editorActions';

test('asks for the address by hand when location permission is denied', async () => {
  const { device } = await renderDraft();
  device.locationProvider.permission = 'denied';

  await pressButton('Use my location');

  expect(await screen.findByText('Location off – enter address by hand')).toBeOnTheScreen();
  await typeText('Address', '14 Albion Terrace');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('14 Albion Terrace');
});
