import { screen } from '@testing-library/react-native';
import { createPriceItem } from '@/domain/costs/priceList';
import { pressButton, typeText } from '@/test/support/editorActions';
import { renderMainTab } from '@/test/support/mainTabActions';

async function renderPriceList(descriptions = []) {
  const app = await renderMainTab('Settings', async ({ catalog, createId }) => {
    for (const description of descriptions) {
      await catalog.saveItem({
        kind: 'priceItem',
        value: { ...createPriceItem(createId()), description },
      });
    }
  });
  await pressButton(/Price list/);
  return app;
}

async function typeNewPrice() {
  await pressButton('Add price');
  await typeText('Description', 'Air brick');
  await typeText('Unit price, net', '45');
}

test('adds a price', async () => {
  await renderPriceList();

  await typeNewPrice();
  await pressButton('Save price');

  expect(await screen.findByRole('button', { name: /Air brick.*£45\.00/ })).toBeOnTheScreen();
});

test('keeps a typed price for a retry when the disk is full', async () => {
  const { device } = await renderPriceList();
  await typeNewPrice();
  device.isDiskFull = true;
  await pressButton('Save price');
  await screen.findByText(/storage is full/);

  device.isDiskFull = false;
  await pressButton('Retry');

  expect(await screen.findByText('£45.00')).toBeOnTheScreen();
});

test('lists only the prices that match a search', async () => {
  await renderPriceList(['Air brick', 'Tanking']);
  await screen.findByText('Air brick');

  await typeText('Search', 'tank');

  expect(screen.getByText('Tanking')).toBeOnTheScreen();
  expect(screen.queryByText('Air brick')).toBeNull();
});

test('brings a removed price back with Undo', async () => {
  await renderPriceList(['Air brick']);
  await pressButton(/Air brick/);
  await pressButton('Remove price');
  await screen.findByText('No prices yet');

  await pressButton('Undo');

  expect(await screen.findByText('Air brick')).toBeOnTheScreen();
});
