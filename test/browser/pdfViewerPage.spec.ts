// Loads the page from a file URL, with the file access that Android's WebView is given.
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';
import { renderPdf } from '@/dev/node/chromiumPrinter';
import { findChromium } from '@/dev/node/findChromium';

const PAGE_URL = pathToFileURL('assets/generated/pdfViewer.html');

test.use({
  launchOptions: { executablePath: findChromium(), args: ['--allow-file-access-from-files'] },
});

/** Returns the list that receives the page's messages to the app. */
async function openPdf(page, bytes) {
  const messages = [];
  await page.exposeFunction('recordMessage', (message) => messages.push(message));
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (text) => recordMessage(text) };',
  );

  const pdfPath = test.info().outputPath('Damp survey DS-0001.pdf');
  await writeFile(pdfPath, bytes);
  await page.goto(`${PAGE_URL}#${encodeURIComponent(pathToFileURL(pdfPath).href)}`);
  return messages;
}

function renderNumberedPages(browser, pageCount) {
  const sections = range(1, pageCount + 1).map(
    (number) => `<p style="break-after: page">Room ${number}</p>`,
  );
  return renderPdf(browser, {
    html: `<head></head>${sections.join('')}`,
    marginsPt: { top: 40, right: 40, bottom: 40, left: 40 },
  });
}

test('draws a page when it scrolls into view', async ({ page, browser }) => {
  const messages = await openPdf(page, await renderNumberedPages(browser, 20));

  await page.getByLabel('Page 20').scrollIntoViewIfNeeded();

  await expect(page.getByLabel('Page 20').locator('canvas')).toHaveText('Room 20');
  expect(messages).toEqual([]);
});

test('releases the canvas of a page that has scrolled out of view', async ({ page, browser }) => {
  await openPdf(page, await renderNumberedPages(browser, 20));
  const firstCanvas = page.getByLabel('Page 1', { exact: true }).locator('canvas');
  await firstCanvas.waitFor();

  await page.getByLabel('Page 20').scrollIntoViewIfNeeded();

  await expect(firstCanvas).toHaveCount(0);
});

test('reports a file that is not a PDF to the app', async ({ page }) => {
  const messages = await openPdf(page, 'not a PDF');

  await expect.poll(() => messages).toContain('failed');
});
