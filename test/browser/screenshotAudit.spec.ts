import { expect, test, type Page } from '@playwright/test';
import { createScreenshotWriter } from '@/dev/screenshots/screenshotWriter';

const FULL_TARGET = 'style="width: 48px; height: 48px"';

async function auditHtml(page: Page, html: string) {
  const writer = await createScreenshotWriter(page, test.info().outputDir);
  await page.goto(`data:text/html,${encodeURIComponent(html)}`);
  await writer.captureScreen('sample');
  return writer.listProblems();
}

test('accepts a named button with a full touch target', async ({ page }) => {
  expect(await auditHtml(page, `<button ${FULL_TARGET}>OK</button>`)).toEqual([]);
});

for (const [html, expectedProblem] of [
  [`<div tabindex="0" ${FULL_TARGET}>OK</div>`, '"OK" has no role'],
  [`<button ${FULL_TARGET}></button>`, 'A control has no name'],
  ['<button style="width: 48px; height: 47px">OK</button>', '"OK" has a target of 48 × 47'],
  [
    '<div style="overflow: hidden"><div dir="auto" style="width: 2000px">Wide</div></div>',
    '"Wide" overflows horizontally',
  ],
  ['<script>console.error("Failed")</script>', 'Console error: Failed'],
]) {
  test(`reports: ${expectedProblem}`, async ({ page }) => {
    expect(await auditHtml(page, html)).toEqual([expect.stringContaining(expectedProblem)]);
  });
}
