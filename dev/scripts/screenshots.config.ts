import { defineConfig } from '@playwright/test';

import tests from '../../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  use: { deviceScaleFactor: 1.5, locale: 'en-IE', contextOptions: { reducedMotion: 'reduce' } },
});
