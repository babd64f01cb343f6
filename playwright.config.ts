import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/findChromium';

const STATIC_PREVIEW_PORT = 8391;

/** The address of a running `npm run dev`. Without it, the tests export and serve their own build. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        cwd: 'dev',
        command: `npx expo export --platform web && npx tsx scripts/serveStaticPreview.ts dist ${STATIC_PREVIEW_PORT}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: STATIC_PREVIEW_PORT,
        timeout: 900_000,
      },
});
