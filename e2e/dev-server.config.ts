import { defineConfig } from '@playwright/test';
import previewConfig from '../playwright.config';

const PORT = 8099;

// Runs the child's path, and fetches the phone bundle, from the server of `npm run dev`.
export default defineConfig({
  ...previewConfig,
  testDir: '.',
  // The first request of each platform waits for Metro.
  timeout: 600_000,
  workers: 1,
  use: { ...previewConfig.use, baseURL: `http://localhost:${PORT}` },
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    cwd: '..',
    port: PORT,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    timeout: 120_000,
  },
  projects: [
    { name: 'phone', testMatch: 'dev-server.ts' },
    { name: 'browser', testMatch: 'child-path.spec.ts', grep: /opens Animals/ },
  ],
});
