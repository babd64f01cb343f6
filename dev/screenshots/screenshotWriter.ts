import path from 'node:path';
import { MAX_FONT_SCALE } from '@/constants/theme';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const TABLET_VIEWPORT = { width: 820, height: 1180 };

export interface CaptureOptions {
  /** Also captures a small phone, a tablet and 200 % text. */
  isMain?: boolean;
  /** Also captures the rest of the scrolling content, as `<name>-2` and so on. */
  isScrolled?: boolean;
}

export interface ScreenshotWriter {
  /** Audits the page and writes it in both colour schemes. `name` is `<screen>-<state>`. */
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
  /** Lists each distinct audit finding and console error, with the first file that showed it. */
  listProblems(): string[];
}

/** Call it before `page` loads the app. */
export async function createScreenshotWriter(
  page: Page,
  outputDirectory: string,
): Promise<ScreenshotWriter> {
  const fileNameByProblem = new Map<string, string>();
  const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];
  let fileName = 'launch';

  function addProblem(problem: string): void {
    if (!fileNameByProblem.has(problem)) fileNameByProblem.set(problem, fileName);
  }

  function addConsoleError(text: string): void {
    // The `render-error` scenario throws this error on purpose.
    if (!text.includes('Simulated render error')) {
      addProblem(`Console error: ${text.slice(0, 300)}`);
    }
  }

  async function writeFiles(name: string): Promise<void> {
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => window.pageTools.waitUntilStable());
      fileName = `${name}-${colorScheme}-${page.viewportSize()?.width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    }
    // The next capture starts with the current scheme, which saves a render of the whole app.
    colorSchemes.reverse();
    (await page.evaluate(() => window.pageTools.auditPage())).forEach(addProblem);
  }

  async function writeScrolledFiles(name: string): Promise<void> {
    for (
      let pageNumber = 2;
      await page.evaluate(() => window.pageTools.scrollDown());
      pageNumber += 1
    ) {
      await writeFiles(`${name}-${pageNumber}`);
    }
    await page.evaluate(() => window.pageTools.scrollToTop());
  }

  async function writeOtherLayouts(name: string): Promise<void> {
    await page.evaluate((scale) => window.pageTools.setFontScale(scale), MAX_FONT_SCALE);
    await writeFiles(`${name}-large-text`);
    await page.evaluate(() => window.pageTools.setFontScale(1));
    for (const viewport of [SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await writeFiles(name);
    }
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.evaluate(() => window.pageTools.waitUntilStable());
  }

  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'page/pageTools.ts')],
    bundle: true,
    write: false,
  });
  await page.addInitScript(outputFiles[0].text);
  page.on('pageerror', (error) => addConsoleError(String(error)));
  page.on('console', (message) => message.type() === 'error' && addConsoleError(message.text()));

  return {
    async captureScreen(name, { isMain, isScrolled } = {}) {
      await writeFiles(name);
      if (isScrolled) await writeScrolledFiles(name);
      if (isMain) await writeOtherLayouts(name);
    },
    listProblems: () => Array.from(fileNameByProblem, ([problem, name]) => `${name}: ${problem}`),
  };
}
