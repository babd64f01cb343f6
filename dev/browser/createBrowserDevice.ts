import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import type { MailMessage } from '@/services/device/mailComposer';
import { createExpoGoDevice } from '@/dev/devHost';
import { createFakeHaptics } from '@/dev/fakes/fakeHaptics';
import { createFakeLocationProvider } from '@/dev/fakes/fakeLocationProvider';
import { createFileSecureStore } from '@/dev/fakes/fileSecureStore';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserPrinter } from './browserPrinter';
import { chooseFiles, chooseImages, downloadFile } from './fileDialogs';
import { startFileServiceWorker } from './startFileServiceWorker';

async function showMail({ recipients, subject, body, attachmentUri }: MailMessage): Promise<void> {
  await downloadFile(attachmentUri);
  alert(`To: ${recipients.join(', ')}\nSubject: ${subject}\n\n${body}`);
}

/** SQLite, cryptography and image encoding stay the production adapters. */
export async function createBrowserDevice(): Promise<DeviceAdapters> {
  await startFileServiceWorker();
  const fileStore = createBrowserFileStore();
  return {
    ...createExpoGoDevice(),
    filePicker: {
      pickFile: async () => (await chooseFiles('*/*', 1))[0] ?? null,
      exportFile: (sourceUri) => downloadFile(sourceUri).then(() => 'exported'),
    },
    fileStore,
    haptics: createFakeHaptics(),
    imagePicker: {
      takePhoto: () => chooseImages(1),
      pickImages: chooseImages,
      getPendingImages: async () => [],
    },
    locationProvider: createFakeLocationProvider(),
    mailComposer: { isAvailable: async () => true, composeMail: showMail },
    printer: createBrowserPrinter(fileStore),
    secureStore: createFileSecureStore(fileStore),
    shareSheet: { shareFile: downloadFile },
    systemLinks: {
      openAppSettings: async () => alert('A phone opens the app’s page in Settings.'),
      openUrl: async (url) => alert(`A phone opens ${url}`),
    },
  };
}
