import { noop } from 'es-toolkit';
import { Appearance, BackHandler, TextInput } from 'react-native';
import type { DevHost } from '@/dev/devHost';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { createBrowserDevice } from './createBrowserDevice';

/** Adds the React Native functions that the app calls and react-native-web lacks. */
function installPolyfills(): void {
  Object.assign(Appearance, { setColorScheme: noop });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: noop }) });
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

export function createBrowserHost(): DevHost {
  installPolyfills();
  return {
    views: {
      SignaturePad: BrowserSignaturePad,
      PdfViewer: BrowserPdfViewer,
      DatePicker: BrowserDatePicker,
    },
    createDevice: createBrowserDevice,
    getScenarioName: async () => new URLSearchParams(location.search).get('scenario'),
    restartApp: async (scenarioName) =>
      location.assign(scenarioName ? `/?scenario=${scenarioName}` : '/'),
  };
}
