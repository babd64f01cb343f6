import { expect, test } from '@playwright/test';
import { renderPdf } from '@/dev/node/chromiumPrinter';
import { handlePrintRequest, listenOnLoopback } from '@/dev/node/printServer';
import { readPdfText } from '@/test/support/browser/readPdfText';

function createJob(body) {
  return { html: `<head></head>${body}`, marginsPt: { top: 40, right: 40, bottom: 40, left: 40 } };
}

test('prints without running the page’s scripts', async ({ browser }) => {
  const job = createJob('<p>Static</p><script>document.body.textContent = "Scripted"</script>');

  expect(await readPdfText(await renderPdf(browser, job))).toBe('Static');
});

test('prints without loading the page’s remote images', async ({ browser }) => {
  const requestedUrls = [];
  const imageOrigin = await listenOnLoopback((request, response) => {
    requestedUrls.push(request.url);
    response.end();
  }, 0);

  await renderPdf(browser, createJob(`<img src="${imageOrigin}/logo.png">`));

  expect(requestedUrls).toEqual([]);
});

test('refuses a job from a page that is not on this machine', async ({ request }) => {
  const printOrigin = await listenOnLoopback(handlePrintRequest, 0);

  const response = await request.post(printOrigin, {
    headers: { Origin: 'https://example.com' },
    data: createJob(''),
  });

  expect(response.status()).toBe(403);
});
