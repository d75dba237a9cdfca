import { App, expect, isolatedTest as test } from './app';
import {
  addExpenses,
  chooseBackup,
  downloadBy,
  FULL_BACKUP,
  replaceAllData,
  setFolders,
} from './backup-page';

const savedFiles = (app) => app.page.evaluate(() => window.controls.savedFiles());

/** Lets the app come to rest on a day, which is when it makes its copies. */
async function restOn(app, day) {
  await app.moveClockTo(`${day}T10:00`);
  await app.sql('SELECT 1');
  await app.page.clock.fastForward('00:10');
}

/** Runs a control that closes the app and starts it again. */
async function restartBy(app, control, argument?) {
  const started = app.page.waitForEvent('load');
  await app.page.evaluate(([name, given]) => void window.controls[name](given), [control, argument]);
  await started;
  await expect(app.screen).toBeVisible();
}

// React reports a screen that meets damage to the console, so this does without the fixture that forbids that.
test('a damaged database leads to recovery, keeps its good copy, and gives way to a backup', async ({
  page,
}) => {
  const app = new App(page);
  await page.clock.install();
  await app.open('/settings/backup');
  await addExpenses(app, 2000, 100);
  await app.sql(`UPDATE expenses SET date = '2020-01-08', note = 'old ' || created_at`);
  await restOn(app, '2027-01-08');
  const backup = await downloadBy(app, 'Export backup');
  await expect(app.button('Yes, it arrived')).toBeVisible();

  await restartBy(app, 'damagePageWith', 'old 500');
  await restOn(app, '2027-01-16');
  await expect(app.screen).toContainText('The data file is damaged');
  await app.button(/^Restore the copy of Jan 8.*Weekly/).click();
  await app.press('Replace all data');
  await expect(app.role('tab', 'Home')).toBeVisible();
  await restOn(app, '2027-01-08');

  await restartBy(app, 'damagePageWith', 'old 500');
  await app.open('/settings/backup');
  await chooseBackup(app, Buffer.from(backup.with(100_000, backup[100_000] ^ 1)));
  await expect(page.getByRole('alert')).toContainText('This backup is damaged');
  await chooseBackup(app, backup);
  await replaceAllData(app);
  expect(await app.sql('SELECT count(note), (SELECT * FROM pragma_integrity_check) FROM expenses')).toEqual([
    [2000, 'ok'],
  ]);
});

test('a wrong date gets a notice, and once corrected has cost the Trash nothing', async ({ app }) => {
  await app.open();
  await addExpenses(app, 2, 1250);
  await app.sql(`UPDATE expenses SET note = 'Lunch', deleted_on = '2027-01-08' WHERE created_at = 1`);
  await app.moveClockTo('2028-01-08T10:00');
  await expect(app.screen).toContainText('2028');
  await app.moveClockTo('2001-01-01T10:00');
  await expect(app.screen).toContainText('before your household began on January 8, 2027');
  await app.sql(`UPDATE expenses SET note = 'Tea', deleted_on = '2001-01-01' WHERE created_at = 2`);
  await app.moveClockTo('2027-01-08T11:00');
  await expect(app.button('The date is right')).toBeHidden();
  await app.open('/trash');
  await expect(app.screen).toContainText('Lunch');
  await expect(app.screen).toContainText('Tea');
});

test('Erase all takes half-typed text, and an interrupted one is finished at the next start', async ({
  app,
}) => {
  const photos = () => app.page.evaluate(() => window.controls.listPhotos());
  await app.open('/items/shopping');
  await app.screen.getByRole('textbox').first().fill('Surprise present');
  await app.goTo('Home');
  await app.press('Settings');
  await app.button(/^Backup/).click();
  await chooseBackup(app, FULL_BACKUP);
  await replaceAllData(app);
  await app.press('Back');
  // No file can be deleted until the page is loaded again.
  await app.page.evaluate(() => void (IDBObjectStore.prototype.delete = undefined));
  await app.press('Erase all');
  await app.press('Erase all data');
  await expect(app.page.getByText('some files are left')).toBeVisible();
  expect(await photos()).toHaveLength(2);
  await app.press('Back');
  await app.goTo('Items');
  await expect(app.screen.getByRole('textbox').first()).toHaveValue('');

  await app.open('/settings/backup');
  await expect(app.screen).toContainText('No safety copies yet.');
  expect(await photos()).toEqual([]);
});

test('a backup opened from another app is previewed, and its reminder lives on or Home says why not', async ({
  app,
}) => {
  await app.open();
  await app.page.evaluate(
    (bytes) => window.controls.openWith(new File([bytes], '7')),
    new Uint8Array(FULL_BACKUP),
  );
  await expect(app.role('group', 'Ledger: 0 now, 6 after')).toBeVisible();
  await replaceAllData(app);
  await expect.poll(() => app.page.evaluate(() => window.controls.plannedReminders())).not.toEqual([]);

  await app.page.evaluate(() => window.controls.setReminderPermission('denied'));
  await app.open();
  await expect(app.button('Open system settings')).toBeVisible();
});

test('Home asks about automatic backup and shows its failure, and a new iPhone offers it back', async ({
  app,
}) => {
  await app.page.clock.install();
  await app.open();
  await setFolders(app, { platform: 'iOS' });
  await addExpenses(app, 1, 1250);
  await app.press('Back up automatically');
  await expect.poll(() => app.sql('SELECT exported_on FROM settings')).toEqual([['2027-01-08']]);
  await expect(app.button('Keep it off')).toBeHidden();

  await setFolders(app, { fault: 'full' });
  await addExpenses(app, 1, 1250);
  await expect(async () => {
    await restOn(app, '2027-01-09');
    await expect(app.page.getByRole('alert')).toContainText('backup failed. There is not enough room', {
      timeout: 1000,
    });
  }).toPass();
  await setFolders(app, { fault: 'none' });
  await app.press('Try again');
  await expect(app.page.getByRole('alert')).toBeHidden();
  expect(await savedFiles(app)).toHaveLength(2);

  await restartBy(app, 'moveToNewPhone');
  await app.press('Restore');
  await expect(app.role('group', 'Ledger: 0 now, 2 after')).toBeVisible();
});
