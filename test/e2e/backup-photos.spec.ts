import { statSync } from 'node:fs';

import { App, expect, test } from './app';
import { addPhotos } from '../../dev/bench/data/photos';

test.skip(!process.env.LONG, 'It moves hundreds of megabytes');

test('export and restore take time in step with the number of photos, with progress', async ({
  playwright,
  launchOptions,
}, testInfo) => {
  test.setTimeout(600_000);

  // A profile on disk, since a private one would keep all its files in memory.
  async function onNewPhone(name, job) {
    const context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath(name),
      launchOptions,
    );
    const app = new App(await context.newPage());
    await app.open('/settings/backup');
    return job(app).finally(() => context.close());
  }

  async function secondsFor(count) {
    const file = testInfo.outputPath(`${count}.db`);
    const progress = (app) => expect(app.screen).toContainText(/Photo [\d,]+ of/);
    const exporting = await onNewPhone(`old-${count}`, async (app) => {
      const pieces =
        await app.sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
        INSERT INTO pieces (id, name, type, tags, photo, search_text, created_at)
        SELECT 'p' || i, 'Shirt', 'tops', '[]', i || '.jpg', '', i FROM n RETURNING photo`);
      await addPhotos(
        app.page,
        pieces.map(([photo]) => ({ photo })),
      );
      const start = Date.now();
      const download = app.page.waitForEvent('download', { timeout: 0 });
      await app.press('Export backup');
      await progress(app);
      await (await download).saveAs(file);
      return (Date.now() - start) / 1000;
    });
    const restoring = await onNewPhone(`new-${count}`, async (app) => {
      const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Import backup')]);
      const start = Date.now();
      await chooser.setFiles(file);
      await app.button('Replace all data').click({ timeout: 0 });
      await progress(app);
      await expect(app.button('Export backup')).toBeVisible({ timeout: 0 });
      expect(await app.page.evaluate(() => window.controls.listPhotos())).toHaveLength(count);
      return (Date.now() - start) / 1000;
    });
    console.log({ count, megabytes: statSync(file).size / 1e6, exporting, restoring });
    return exporting + restoring;
  }

  const few = await secondsFor(300);
  expect(await secondsFor(1500)).toBeLessThan(2 * 5 * few);
});
