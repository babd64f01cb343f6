import { act, screen } from '@testing-library/react-native';
import { storeDraft } from '@/test/builders/storedDocuments';
import { pressButton, selectTab } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';
import { setAppState } from '@/test/support/systemEvents';

async function renderHome(trialAgeDays, storeState = {}) {
  const app = await renderApp({
    async seedData(services, { clock, entitlements }) {
      await storeDraft(services);
      clock.advanceTime({ days: trialAgeDays });
      Object.assign(entitlements, storeState);
    },
  });
  await screen.findByRole('button', { name: /DS-0001/ });
  return app;
}

async function renderPrompt(storeState) {
  const app = await renderHome(15, storeState);
  await pressButton('Subscribe');
  await screen.findByText(/£14.99|Price not available/);
  return app;
}

describe('during the trial', () => {
  test('Settings shows the days left', async () => {
    await renderHome(5);

    await selectTab('Settings');

    expect(await screen.findByText('Free trial · 9 days left')).toBeOnTheScreen();
  });

  test('Home gains a notice when three days are left', async () => {
    const { device } = await renderHome(10);
    expect(screen.queryByText(/left in your trial/)).not.toBeOnTheScreen();

    device.clock.advanceTime({ days: 1 });
    await setAppState('active');

    expect(await screen.findByText('3 days left in your trial')).toBeOnTheScreen();
  });

  test('a store that never answers delays neither launch nor New', async () => {
    await renderHome(1, { connection: 'unresponsive' });

    await pressButton('New');
    await pressButton(/Damp certificate/);

    expect(await screen.findByRole('tab', { name: 'Property' })).toBeOnTheScreen();
  });
});

describe('the subscribe prompt', () => {
  test('shows the title, price and period from the store', async () => {
    await renderPrompt();

    expect(screen.getByText('Tidemark Monthly')).toBeOnTheScreen();
    expect(screen.getByText('£14.99 every month')).toBeOnTheScreen();
  });

  test.each([
    ['Terms of use', 'https://example.com/terms'],
    ['Privacy policy', 'https://example.com/privacy'],
  ])('opens %s', async (label, expectedUrl) => {
    const { device } = await renderPrompt();

    await pressButton(label);

    expect(device.systemLinks.openedUrls).toEqual([expectedUrl]);
  });

  test('unblocks New after a purchase', async () => {
    await renderPrompt();

    await pressButton('Subscribe');
    await pressButton('Done');
    await pressButton('New');
    await pressButton(/Damp certificate/);

    expect(await screen.findByRole('tab', { name: 'Property' })).toBeOnTheScreen();
  });

  test.each([
    ['Subscribe', { purchaseOutcome: 'purchased' }, 'Purchase complete. Thank you.'],
    ['Subscribe', { purchaseOutcome: 'pending' }, 'Purchase pending'],
    ['Subscribe', { purchaseOutcome: 'cancelled' }, 'Purchase cancelled'],
    ['Restore purchases', { hasRestorablePurchase: true }, 'Subscription restored'],
    ['Restore purchases', { hasRestorablePurchase: false }, 'Nothing to restore'],
  ])('after %s with store state %j shows "%s"', async (label, storeState, expectedText) => {
    await renderPrompt(storeState);

    await pressButton(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('becomes active when a pending purchase is approved', async () => {
    const { device } = await renderPrompt({ purchaseOutcome: 'pending' });
    await pressButton('Subscribe');
    await screen.findByText('Purchase pending');

    await act(async () => device.entitlements.emitStatus('active'));

    expect(await screen.findByText('You’re subscribed')).toBeOnTheScreen();
  });

  test('shows "Store unavailable" until a retry reaches the store', async () => {
    const { device } = await renderPrompt({ connection: 'unreachable' });
    await screen.findByText('Store unavailable');
    device.entitlements.connection = 'reachable';

    await pressButton('Try again');

    await screen.findByText('£14.99 every month');
    expect(screen.queryByText('Store unavailable')).not.toBeOnTheScreen();
  });
});

test('a subscriber can open the store’s subscription page', async () => {
  const { device } = await renderHome(15, { status: 'active' });
  await selectTab('Settings');
  await pressButton(/Subscription/);

  await pressButton(/Manage subscription/);

  expect(device.systemLinks.openedUrls).toEqual(['https://example.com/subscriptions']);
});
