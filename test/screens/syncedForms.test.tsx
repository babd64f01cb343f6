import { screen } from '@testing-library/react-native';
import { addConcurrentVersion } from '@/dev/fakes/concurrentVersion';
import { createFakeSyncStore } from '@/dev/fakes/fakeSyncStore';
import { createPriceItem } from '@/domain/costs/priceList';
import { readVersionMetadata } from '@/services/sync/versionRepository';
import { buildCompany, buildEngineer } from '@/test/builders/catalogBuilders';
import { createTestDevice } from '@/test/support/createTestDevice';
import { pressButton, selectTab, typeText } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';
import { setAppState } from '@/test/support/systemEvents';

/** Opens Settings with `record` synced. The result delivers another device's later edit of it. */
async function renderSyncedRecord(record) {
  const { kind, value } = record;
  const syncStore = createFakeSyncStore();
  const { seed: metadata } = await renderApp({
    device: createTestDevice({ syncStore }),
    async seedData({ catalog, database, profile, settings, sync }) {
      await profile.saveCompany(buildCompany());
      await profile.saveEngineer(buildEngineer());
      await catalog.saveItem(record);
      await settings.updateSettings({ syncEnabled: true, entitlement: 'active' });
      await sync.requestSync();
      return database.runQuery((orm) => readVersionMetadata(orm, { kind, id: value.id }));
    },
  });
  await selectTab('Settings');

  return async function deliverEdit(changes) {
    const vector = { ...metadata.vector, tablet: 1 };
    const edit = { ...metadata.edit, vector };
    addConcurrentVersion(syncStore, { kind, value: { ...value, ...changes } }, { vector, edit });
    await setAppState('active');
  };
}

test('an open price keeps a synced change to a field that the user has not touched', async () => {
  const value = { ...createPriceItem('price-1'), description: 'Air brick' };
  const deliverEdit = await renderSyncedRecord({ kind: 'priceItem', value });
  await pressButton(/Price list/);
  await pressButton(/Air brick/);
  await typeText('Description', 'Clay air brick');
  await deliverEdit({ unitPricePence: 5200 });
  await screen.findByText('£52.00', { includeHiddenElements: true });

  await pressButton('Save price');

  expect(await screen.findByRole('button', { name: /Clay air brick.*£52\.00/ })).toBeOnTheScreen();
});

test('an open phrase shows a synced change to its text', async () => {
  const value = { id: 'phrase-1', category: 'finding', text: 'The wall is wet.' };
  const deliverEdit = await renderSyncedRecord({ kind: 'phrase', value });
  await pressButton(/Saved phrases/);
  await pressButton('The wall is wet.');

  await deliverEdit({ text: 'The wall is damp.' });

  expect(await screen.findByDisplayValue('The wall is damp.')).toBeOnTheScreen();
});
