import { LANGUAGES } from '@/domain/language';

import { expect } from '../app';
import {
  addExpenses,
  chooseBackup,
  downloadBy,
  FULL_BACKUP,
  replaceAllData,
  setFolders,
} from '../backup-page';
import { findBadText, stillness } from './in-page';
import { accessFaultsOn, tour } from './tour';

tour('backup and currency', async ({ app, look }) => {
  await app.open('/settings');
  await app.button(/^Backup/).click();
  await expect(app.screen).toContainText('No safety copies yet.');
  await look('backup-empty');

  await app.loadSample();
  await addExpenses(app, 1, 99_999_999_950);
  await app.press('Back');
  await app.button(/Currency/).click();
  await expect(app.button(/Japanese yen/)).toBeVisible();
  await look('currency');
  await app.button(/Japanese yen/).click();
  await expect(app.sheet).toContainText('rounded');
  await look('currency-rounding');
  await app.press('Change to JPY');
  await app.press('Erase all');
  await look('erase-all');
  await app.press('Cancel');

  await app.button(/^Backup/).click();
  await chooseBackup(app, Buffer.from('not a backup'));
  await expect(app.page.getByRole('alert')).toBeVisible();
  await look('backup-refusal');
  await chooseBackup(app, FULL_BACKUP);
  await expect(app.button('Replace all data')).toBeVisible();
  await look('backup-preview');
});

tour('Home’s offers and warnings, and saving a backup', async ({ app, look }) => {
  await app.open();
  await addExpenses(app, 1, 1250);
  await app.moveClockTo('2027-03-07T10:00');
  await expect(app.button('Back up now')).toBeVisible();
  await look('backup-offers');

  await setFolders(app, { fault: 'revoked' });
  await app.press('Back up automatically');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.moveClockTo('2001-01-01T10:00');
  await app.button('The date is right').scrollIntoViewIfNeeded();
  await look('backup-warnings');

  await setFolders(app, { fault: 'none' });
  await app.press('Choose folder');
  await app.press('Settings');
  await app.button(/^Backup/).click();
  await expect(app.screen).toContainText('Last saved and verified');
  await downloadBy(app, 'Export backup');
  await expect(app.button('Yes, it arrived')).toBeVisible();
  await look('backup-saving');
});

// With no settings to read it follows the system, so `look` cannot drive it.
tour('recovery', async ({ app, page }) => {
  await app.open('/settings/backup');
  await chooseBackup(app, FULL_BACKUP);
  await replaceAllData(app);
  await page.evaluate(() => window.controls.sql('PRAGMA user_version = 999'));
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(stillness);
    expect(await accessFaultsOn(page)).toEqual([]);
  }
  for (const language of LANGUAGES) {
    await page.evaluate(
      (tag) => Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true }).language,
      language,
    );
    await page.getByRole('button').first().click();
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    await expect(page.getByRole('button')).toHaveCount(4);
    expect.soft(await page.evaluate(findBadText, { enlarged: false }), language).toEqual([]);
  }
});
