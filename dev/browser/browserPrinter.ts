import type { FileStore } from '@/services/device/fileStore';
import type { Printer } from '@/services/device/printer';
import { writeBlob } from './browserFileStore';

/** `npm run dev` sets the address. The static preview prints at its own origin. */
const PRINT_URL = process.env.EXPO_PUBLIC_PRINT_URL ?? '/print';

export function createBrowserPrinter(fileStore: FileStore): Printer {
  return {
    async printToPdf(job) {
      const response = await fetch(PRINT_URL, { method: 'POST', body: JSON.stringify(job) });
      if (!response.ok) {
        throw new Error(
          `The print server returned status ${response.status}: ${await response.text()}`,
        );
      }
      const uri = fileStore.getCacheUri(`Print/${crypto.randomUUID()}.pdf`);
      await writeBlob(uri, await response.blob());
      return uri;
    },
  };
}
