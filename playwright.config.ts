import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/scripts/chromium';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: {
    command: `sirv dist/web --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: __dirname,
    port,
  },
});
