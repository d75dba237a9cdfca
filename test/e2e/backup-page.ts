import { readFileSync } from 'node:fs';

import { expect } from './app';

/** In euros, with six entries that come to 1,076.69 in January, and two photos. */
export const FULL_BACKUP = readFileSync('test/fixtures/format-1/backup.db');

export async function chooseBackup(app, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press('Import backup');
  await (await chooser).setFiles({ name: 'backup.db', mimeType: 'application/octet-stream', buffer });
}

export async function replaceAllData(app) {
  await app.press('Replace all data');
  await expect(app.button('Export backup')).toBeVisible();
  await expect(app.toast).toHaveText('Backup restored');
}

export async function downloadBy(app, button) {
  const download = app.page.waitForEvent('download');
  await app.press(button);
  return readFileSync(await (await download).path());
}

export const addExpenses = (app, count, amount) =>
  app.sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
    INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
    SELECT hex(randomblob(16)), ${amount}, 0, 'groceries', '2027-01-08', 'manual', '', i FROM n`);

export const setFolders = (app, conditions) =>
  app.page.evaluate((given) => window.controls.setFolders(given), conditions);
