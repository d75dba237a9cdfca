import { expect } from '@playwright/test';

import { stopHistory } from './history';

/** Runs in the page. It fails while a worker still holds one of SQLite's files. */
async function removeFiles() {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
}

/** Leaves the app, and takes away all that it stored. The browser's cache of compiled code stays. */
async function wipe(page, baseURL) {
  await stopHistory(page);
  // A page of the same origin, since another would get a new process.
  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  // The app's worker outlives its page.
  await expect(() => page.evaluate(removeFiles)).toPass({ intervals: [50], timeout: 30_000 });
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'indexeddb' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/**
 * Fixtures that run a worker's tests in one tab, wiped after each. A new context would compile the app
 * again and pass each of SQLite's reads through the browser's process, which doubles the cost of a test.
 */
export const keptTab = {
  profile: [
    async ({ playwright, launchOptions }, use, { project }) => {
      const { baseURL, locale, timezoneId } = project.use;
      const options = { ...launchOptions, baseURL, locale, timezoneId };
      const profile = await playwright.chromium.launchPersistentContext('', options);
      await use(profile);
      await profile.close();
    },
    { scope: 'worker' },
  ],

  context: async ({ browser, profile, locale, timezoneId, baseURL }, use, { project }) => {
    // A context's language and time zone are fixed.
    const fits = locale === project.use.locale && timezoneId === project.use.timezoneId;
    const context = fits ? profile : await browser.newContext();
    await use(context);
    for (const event of ['console', 'weberror', 'request']) context.removeAllListeners(event);
    await (fits ? wipe(context.pages()[0], baseURL) : context.close());
  },

  page: async ({ context, viewport, colorScheme, reducedMotion }, use) => {
    const page = context.pages()[0] ?? (await context.newPage());
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion });
    await use(page);
  },
};
