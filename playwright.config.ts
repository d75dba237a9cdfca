import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium, launchOptions } from './dev/scripts/chromium';

const port = Number(process.env.PORT ?? 4173);

// The first two draw the address bar's pop-ups, at a second of CPU for each test. The flag replaces
// Playwright's own, so the features that call out are named again.
const UNUSED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

// A test's page lives for seconds, too short for V8's optimising and tidying to earn what they cost.
const SHORT_LIVED = [
  '--no-turbofan --no-maglev --liftoff-only',
  '--single-threaded-gc --no-flush-bytecode --min-semi-space-size=64 --max-semi-space-size=64',
].join(' ');

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  // A test often waits for a frame or a timer.
  workers: Math.min(4, availableParallelism() + 1),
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
    // Without a GPU, each frame of a sliding sheet is drawn by the CPU.
    reducedMotion: process.env.LONG ? 'no-preference' : 'reduce',
    launchOptions: {
      ...launchOptions,
      // The shell, where it is installed, saves a seventh of the time.
      executablePath: findChromium('chromium-headless-shell'),
      args: [...launchOptions.args, `--disable-features=${UNUSED_FEATURES}`, `--js-flags=${SHORT_LIVED}`],
    },
  },
  webServer: {
    command: `sirv dist/web --single --quiet --maxage 3600 --host 127.0.0.1 --port ${port}`,
    cwd: __dirname,
    port,
  },
});
