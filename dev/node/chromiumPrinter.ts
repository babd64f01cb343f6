import { randomUUID } from 'node:crypto';
import type { FileStore } from '@/services/device/fileStore';
import { insertPageRule } from '@/services/device/pageRule';
import type { Printer, PrintJob } from '@/services/device/printer';
import { chromium, type Browser } from '@playwright/test';
import { findChromium } from './findChromium';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

/** Prints like Android's WebView, with JavaScript and the network off. */
export async function renderPdf(browser: Browser, job: PrintJob): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**', (route) => route.abort());
    await page.setContent(insertPageRule(job), { timeout: 0 });
    // Backgrounds print only where the page sets `print-color-adjust: exact`, as on a phone.
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

export function createChromiumPrinter(browser: Browser, fileStore: FileStore): Printer {
  return {
    async printToPdf(job) {
      const uri = fileStore.getCacheUri(`Print/${randomUUID()}.pdf`);
      await fileStore.writeBytes(uri, await renderPdf(browser, job));
      return uri;
    },
  };
}
