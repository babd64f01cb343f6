import type { Flows } from '../flowSteps';

export const TRIAL_FLOWS: Flows = {
  home: (steps) => steps.captureText('left in your trial', 'documents-trial-ending'),
};

export const SUBSCRIPTION_FLOWS: Flows = {
  expired: async (steps) => {
    await steps.captureText('trial has ended', 'documents-expired');
    await steps.createDocument(/^Damp survey/);
    await steps.captureText(/ every /, 'subscription-expired', { isMain: true });
  },
  store: async (steps) => {
    for (const [scenarioName, text, name] of [
      ['store-timeout', 'Getting the price', 'subscription-loading'],
      ['store-unavailable', 'Store unavailable', 'subscription-error'],
    ]) {
      await steps.relaunchApp(scenarioName);
      await steps.openSetting(/^Subscription/);
      await steps.captureText(text, name);
    }
  },
  purchase: async (steps) => {
    for (const [scenarioName, text, name] of [
      ['purchase-cancelled', 'Purchase cancelled', 'subscription-cancelled'],
      ['purchase-pending', 'Purchase pending', 'subscription-pending'],
      ['trial-expired', 'Purchase complete', 'subscription-active'],
    ]) {
      await steps.relaunchApp(scenarioName);
      await steps.openSetting(/^Subscription/);
      await steps.page.getByText(/ every /).waitFor();
      await steps.pressButton('Subscribe');
      await steps.captureText(text, name);
    }
  },
};
