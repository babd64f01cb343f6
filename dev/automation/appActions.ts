import { readFile } from 'node:fs/promises';
import type { Point } from '@/domain/primitives';
import type { FileChooser, Locator, Page } from '@playwright/test';
import { createControlSteps } from './controlSteps';
import { startTouchDrag } from './startTouchDrag';

const LAUNCH_TIMEOUT_MS = 180_000;

/** Loads the app, empty or on a scenario. A second call is a kill and a relaunch on the same data. */
export async function openApp(page: Page, scenarioName?: string): Promise<void> {
  // Metro's sockets stay unanswered, so that an edit to the source cannot reload a running test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/', {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  await page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .first()
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Drags one touch through `points`, which are fractions of the size of `element`. */
export async function dragAcross(element: Locator, points: Point[]): Promise<void> {
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  const endDrag = await startTouchDrag(
    element.page(),
    points.map(({ x, y }) => ({ x: box.x + x * box.width, y: box.y + y * box.height })),
  );
  await endDrag();
}

export function drawSignature(page: Page): Promise<void> {
  return dragAcross(page.getByTestId('signature-pad'), [
    { x: 0.15, y: 0.65 },
    { x: 0.3, y: 0.3 },
    { x: 0.35, y: 0.65 },
    { x: 0.5, y: 0.45 },
    { x: 0.55, y: 0.6 },
    { x: 0.85, y: 0.45 },
  ]);
}

/** Presses `button` and answers the camera, library or file picker that it opens. */
export async function chooseFiles(
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Presses `button` and returns the file that it shares, emails or exports. */
export async function downloadFile(
  button: Locator,
): Promise<{ name: string; path: string; bytes: Buffer }> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}

/** Waits until the PDF preview has drawn its first page. */
export function waitForPdfPreview(page: Page): Promise<void> {
  return page
    .frameLocator('iframe:visible')
    .locator('canvas:not(:empty)')
    .first()
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Restores the file at `backupPath` from the setup screen of a new install. */
export async function restoreBackup(
  page: Page,
  backupPath: string,
  recoveryCode: string,
): Promise<void> {
  const { fillFields, getControl, pressButton } = createControlSteps(page);
  await pressButton('Restore');
  await chooseFiles(getControl('button', 'Choose backup file'), backupPath);
  await fillFields({ 'Recovery code': recoveryCode });
  for (const name of ['Open backup', 'Restore this backup', 'Done']) await pressButton(name);
}
