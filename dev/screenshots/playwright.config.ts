import path from 'node:path';
import browserTestConfig from '@/playwright.config';
import { defineConfig } from '@playwright/test';

const { use, webServer = [] } = browserTestConfig;

export default defineConfig({
  testMatch: 'screenshots.spec.ts',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  timeout: 0,
  reporter: 'list',
  use: { ...use, contextOptions: { reducedMotion: 'reduce' } },
  webServer: [webServer].flat().map((server) => ({ ...server, cwd: path.dirname(__dirname) })),
});
