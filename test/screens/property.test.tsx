import { fireEvent, screen } from '@testing-library/react-native';
import { storeDraft } from '@/test/builders/storedDocuments';
import { openDocument, pressButton, renderDraft, typeText } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

test('fills an empty address from the location', async () => {
  await renderDraft();

  await pressButton('Use my location');

  expect(await screen.findByDisplayValue('12 Example Street')).toBeOnTheScreen();
});

test.each([
  ['Keep what I typed', '14 Albion Terrace'],
  ['Replace', '12 Example Street'],
])('asks before replacing a typed address, and "%s" leaves %s', async (answer, expectedAddress) => {
  await renderDraft({ propertyLine1: '14 Albion Terrace' });

  await pressButton('Use my location');
  await pressButton(answer);

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue(expectedAddress);
});

test('discards the position of a rejected address', async () => {
  await renderDraft({ propertyLine1: '14 Albion Terrace' });

  await pressButton('Use my location');
  await pressButton('Keep what I typed');

  await screen.findByLabelText('Address');
  expect(screen.queryByText('GPS position')).toBeNull();
});

test('removes a stored position', async () => {
  await renderDraft({ lat: 53.8, lng: -1.5 });

  await pressButton('Remove GPS position');

  expect(screen.queryByText('GPS position')).toBeNull();
});

test('keeps the coordinates when the address lookup has no signal', async () => {
  const { device } = await renderDraft();
  device.locationProvider.geocoderOutcome = 'rejected';

  await pressButton('Use my location');

  expect(await screen.findByText('Address lookup needs signal')).toBeOnTheScreen();
  expect(screen.getByText('53.80080, -1.54910')).toBeOnTheScreen();
});

test('shows the normalised postcode after the field loses focus', async () => {
  await renderDraft();
  await typeText('Postcode', 'yo104ab');
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('yo104ab');

  await fireEvent(screen.getByLabelText('Postcode'), 'blur', { nativeEvent: {} });

  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('YO10 4AB');
});

test('offers the details of an earlier customer', async () => {
  await renderApp({
    async seedData(services) {
      await storeDraft(services, {
        customerName: 'Example Lettings',
        customerEmail: 'lettings@example.com',
      });
      await storeDraft(services);
    },
  });
  await openDocument('DS-0002');

  await typeText('Customer name', 'lett');
  await pressButton('Use the details of Example Lettings');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('lettings@example.com');
});
