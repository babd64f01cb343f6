import { noop } from 'es-toolkit';
import { Appearance, BackHandler, Dimensions, TextInput } from 'react-native';
import type { DevHost } from '@/dev/devHost';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { createBrowserDevice } from './createBrowserDevice';

/** Adds the React Native behaviour that the app relies on and react-native-web lacks. */
function installPolyfills(): void {
  Object.assign(Appearance, { setColorScheme: noop });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: noop }) });
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // The screenshot command simulates a larger text size through this attribute.
  Dimensions.addEventListener('change', () => {
    const fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
    Object.assign(Dimensions.get('window'), { fontScale });
  });
  // A multiline field grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content; }</style>',
  );
}

/** A browser follows a tap with a click, which would hit the backdrop of a sheet that the tap opened. */
function cancelClickAfterCanvasTap(event: TouchEvent): void {
  const isOnCanvas =
    event.target instanceof Element && event.target.closest('[data-testid="plan-canvas"]');
  if (isOnCanvas && event.cancelable) event.preventDefault();
}

export function createBrowserHost(): DevHost {
  installPolyfills();
  document.addEventListener('touchend', cancelClickAfterCanvasTap);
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
