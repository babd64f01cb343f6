import { screen, waitFor } from '@testing-library/react-native';
import { createServices } from '@/services/createServices';
import { buildProfile } from '@/test/builders/catalogBuilders';
import { selectTab } from './editorActions';
import { renderApp } from './renderApp';

const REFERENCE_PATTERN = /[A-Z]{2}-\d+(-R\d+)?$/;

/** Launches the app with a company and the records of `seedData`, and opens a bottom tab. */
export async function renderMainTab(tabName, seedData = undefined) {
  const app = await renderApp({
    async seedData(services, device) {
      await services.profile.completeSetup(buildProfile());
      return seedData?.(services, device);
    },
  });
  await selectTab(tabName);
  return app;
}

/** Ends `app` and returns services that read what it stored. */
export async function reopenServices(app) {
  await app.killApp();
  return createServices(app.device.startProcess());
}

export async function expectListedReferences(expectedReferences) {
  await waitFor(() => {
    const captions = screen.queryAllByText(REFERENCE_PATTERN);
    const references = captions.map(
      ({ children }) => children.join('').match(REFERENCE_PATTERN)[0],
    );
    expect(references).toEqual(expectedReferences);
  });
}
