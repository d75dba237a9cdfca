import { test as base } from '@playwright/test';
import { spawnSync } from 'node:child_process';

import { App, expect } from './app';
import { addExpenses, chooseBackup, downloadBy } from './backup-page';

/** Starts a Chromium of this test's own, always on the same profile. `kill` ends its processes with no warning. */
const test = base.extend({
  start: async ({ playwright, launchOptions }, use, testInfo) => {
    let context;
    await use(async () => {
      context = await playwright.chromium.launchPersistentContext(
        testInfo.outputPath('profile'),
        launchOptions,
      );
      const app = new App(await context.newPage());
      await app.open('/settings/backup');
      const session = await context.browser().newBrowserCDPSession();
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const kill = async () => {
        const closed = context.waitForEvent('close');
        // Unlike `process.kill`, this passes over one that has ended since.
        spawnSync(`kill -9 ${processInfo.map(({ id }) => id).join(' ')}`, { shell: true });
        await closed;
      };
      return { app, kill };
    });
    await context?.close();
  },
});

const ROWS = 20_000;

/** The one amount that all the expenses have. Half of a change would leave two. */
async function wholeAmount(app) {
  expect(await app.sql('PRAGMA integrity_check')).toEqual([['ok']]);
  const groups = await app.sql('SELECT amount, count(*) FROM expenses GROUP BY amount');
  expect(groups).toEqual([[expect.any(Number), ROWS]]);
  return groups[0][0];
}

test('killed during writes, the app reopens with every committed one and no half of another', async ({
  start,
}) => {
  const { app, kill } = await start();
  await addExpenses(app, ROWS, 1);
  const committed = await app.page.evaluate(async () => {
    const raise = () => window.controls.sql('UPDATE expenses SET amount = amount + 1');
    const writes = Array.from({ length: 1000 }, raise);
    await writes[2];
    return 3;
  });
  await kill();

  const raised = (await wholeAmount((await start()).app)) - 1;
  expect(raised).toBeGreaterThanOrEqual(committed);
  expect(raised).toBeLessThan(1000);
});

test('killed during an import, the app reopens with all the old data or all the new', async ({ start }) => {
  const [OLD, NEW] = [100, 200];
  let { app, kill } = await start();
  await addExpenses(app, ROWS, NEW);
  const backup = await downloadBy(app, 'Export backup');

  for (const statement of ['INTO main."expenses"', 'COMMIT']) {
    await app.sql('UPDATE expenses SET amount = ?', [OLD]);
    await chooseBackup(app, backup);
    await expect(app.button('Replace all data')).toBeVisible();
    // Presses the button, and answers as that statement goes to SQLite's worker.
    await app.button('Replace all data').evaluate(
      (button, text) =>
        new Promise((resolve) => {
          const { postMessage } = Worker.prototype;
          Worker.prototype.postMessage = function (message) {
            postMessage.call(this, message);
            if (message.data?.source?.includes(text)) resolve(null);
          };
          button.click();
        }),
      statement,
    );
    await kill();

    ({ app, kill } = await start());
    expect([OLD, NEW]).toContain(await wholeAmount(app));
  }
});
