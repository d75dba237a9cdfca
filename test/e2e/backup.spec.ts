import { DURATION } from '@/constants/theme';

import { App, expect, isolatedTest, test } from './app';
import {
  addExpenses,
  chooseBackup,
  downloadBy,
  FULL_BACKUP,
  replaceAllData,
  setFolders,
} from './backup-page';
import { memoryConnection } from '../fakes/database';

async function contentsOf(backup) {
  const file = await memoryConnection(backup);
  return Promise.all(
    ['expenses', 'items', 'pieces', 'backup_photos'].map((table) => file.query(`SELECT * FROM ${table}`)),
  );
}

test('a backup is previewed, imported, exported, and brings everything back after Erase all', async ({
  app,
}) => {
  await app.open('/settings');
  await app.button(/^Backup/).click();
  await chooseBackup(app, FULL_BACKUP);
  await expect(app.screen).toContainText(/Made on Jan 8, 1:00\sPM/);
  await expect(app.role('group', 'Currency: USD now, EUR after')).toBeVisible();
  await expect(app.role('group', 'Ledger: 0 now, 6 after')).toBeVisible();
  await replaceAllData(app);
  const backup = await downloadBy(app, 'Export backup');
  await app.press('Yes, it arrived');
  await expect(app.button('Export backup')).toBeEnabled();

  await app.press('Back');
  await app.press('Erase all');
  await app.press('Erase all data');
  await expect(app.toast).toHaveText('Everything was erased');
  expect(await app.sql('SELECT count(*) FROM expenses')).toEqual([[0]]);
  await app.button(/^Backup/).click();
  await expect(app.screen).toContainText('No safety copies yet.');

  await chooseBackup(app, backup);
  await replaceAllData(app);
  expect(await contentsOf(await downloadBy(app, 'Export backup'))).toEqual(await contentsOf(backup));
  expect((await contentsOf(backup)).at(-1)).toEqual((await contentsOf(FULL_BACKUP)).at(-1));
  await app.open('/');
  await expect(app.screen).toContainText('€1,076.69');
});

test('each kind of bad file gets its own reason and changes nothing', async ({ app }) => {
  const edited = async (bytes, sql) => {
    const { raw } = await memoryConnection(bytes);
    return Buffer.from(raw.run(sql).export());
  };
  await app.open('/settings/backup');
  await addExpenses(app, 1, 1250);
  for (const [file, reason] of [
    [Buffer.alloc(0), 'This file is empty'],
    [await app.page.screenshot(), 'This file is not a backup'],
    [await edited(undefined, 'CREATE TABLE messages (body)'), 'another app’s database'],
    [FULL_BACKUP.subarray(0, 50_000), 'cut short'],
    [Buffer.from(FULL_BACKUP).fill(0, 100_000, 140_000), 'damaged'],
    [FULL_BACKUP.subarray(0, -1), 'cut short'],
    [await edited(FULL_BACKUP, 'PRAGMA user_version = 999'), 'newer version'],
  ]) {
    await chooseBackup(app, file);
    await expect(app.page.getByRole('alert')).toContainText(reason);
  }

  await chooseBackup(app, await edited(FULL_BACKUP, 'UPDATE packs SET quantity = 9000'));
  await app.press('Replace all data');
  await expect(app.page.getByRole('alert')).toContainText('Table: items. Rule: packs_within_quantity.');
  await app.press('Back');
  await expect(app.button('Import backup')).toBeVisible();
  expect(await app.sql('SELECT currency, amount FROM settings, expenses')).toEqual([['USD', 1250]]);
});

test('a change of currency shows what rounds, and its safety copy takes it back', async ({ app }) => {
  await app.open('/settings');
  await addExpenses(app, 1, 1250);
  await app.button(/Currency/).click();
  await app.role('searchbox', 'Search').fill('yen');
  await app.button(/Japanese yen/).click();
  await expect(app.sheet).toContainText('1 amount will be rounded');
  await expect(app.sheet).toContainText('$12.50 → ¥13');
  await app.press('Change to JPY');
  await expect(app.role('heading', 'Settings')).toBeVisible();
  await app.press('Back');
  await expect(app.screen).toContainText('¥13');

  await app.open('/settings/backup');
  await expect(app.screen).toContainText('Before a change of currency');
  await app.button(/^Restore.*change of currency/).click();
  await replaceAllData(app);
  expect(await app.sql('SELECT currency, amount FROM settings, expenses')).toEqual([['USD', 1250]]);
});

test('a change of currency withdraws an Undo that holds amounts of the old one', async ({ app }) => {
  await app.open('/records/repairs');
  await app.press('Add');
  await app.fill({ Title: 'Tap', Cost: '12.50' });
  await app.press('Save');
  await app.button(/^Tap/).click();
  // The toast outlasts the walk to Settings, however slow the machine.
  await app.page.evaluate((toastMs) => {
    const { setTimeout } = window;
    window.setTimeout = (job, delay, ...rest) =>
      setTimeout(job, delay === toastMs ? 600_000 : delay, ...rest);
  }, DURATION.toast);
  await app.press('Delete');
  await app.goTo('Home');
  await app.press('Settings');
  await app.button(/Currency/).click();
  await app.button(/Japanese yen/).click();
  await expect(app.button('Undo')).toBeVisible();
  await app.press('Change to JPY');
  await expect(app.button('Undo')).toBeHidden();
});

isolatedTest(
  'after 30 days Home suggests a backup until one has surely arrived, and a weekly copy is kept',
  async ({ app }) => {
    await app.page.clock.install();
    await app.open();
    await addExpenses(app, 1, 1250);
    await app.moveClockTo('2027-02-07T10:00');
    await app.press('In a week');
    await expect(app.button('Back up now')).toBeHidden();
    await app.moveClockTo('2027-02-14T10:00');
    await app.page.clock.fastForward('00:10');
    await app.press('Back up now');
    await expect(app.screen).toContainText('Weekly');
    await downloadBy(app, 'Export backup');
    await app.press('No');
    await setFolders(app, { fault: 'garbled' });
    await app.press('Save to folder');
    await expect(app.page.getByRole('alert')).toContainText('did not read back the same');
    await expect(app.screen).toContainText('1 record not backed up');
    await app.press('Back');
    await app.press('Back up now');
    await setFolders(app, { fault: 'none' });
    await app.press('Save to folder');
    await expect(app.screen).toContainText('Last backup: Feb 14');
    await app.press('Back');
    await expect(app.role('heading', 'February')).toBeVisible();
    await expect(app.button('Back up now')).toBeHidden();
  },
);

test('a database that will not open gets the recovery screen, and a backup replaces it', async ({ app }) => {
  await app.open('/settings/backup');
  await addExpenses(app, 1, 1250);
  await app.page.evaluate(() => window.controls.sql('ALTER TABLE settings RENAME TO lost'));
  await app.open('/');
  await app.press('Try again');
  await expect(app.role('heading', 'Cubbybook cannot show your data')).toBeVisible();
  const raw = await memoryConnection(await downloadBy(app, 'Share the data file'));
  expect(await raw.query('SELECT amount FROM expenses')).toEqual([[1250]]);

  await chooseBackup(app, FULL_BACKUP);
  await app.press('Replace all data');
  await expect(app.screen).toContainText('€1,076.69');
  await app.open('/settings/backup');
  await expect(app.screen).toContainText('Set aside after a failure');
});

// React reports the failure to the console, so this one does without the fixture that forbids that.
test('a screen that fails gets the recovery screen, and Try again returns to it', async ({ page }) => {
  const app = new App(page);
  await app.open('/money/ledger');
  await addExpenses(app, 1, 1250);
  await app.sql('ALTER TABLE expenses RENAME TO lost');
  await expect(app.screen).toContainText('no such table: expenses');
  await app.sql('ALTER TABLE lost RENAME TO expenses');
  await app.press('Try again');
  await expect(app.screen).toContainText('$12.50');
});
