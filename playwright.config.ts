import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

const PORT = 4173;

// Runs against the static preview in dev/dist.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 15_000,
  },
  webServer: { command: `npm run preview -- --listen tcp://127.0.0.1:${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
