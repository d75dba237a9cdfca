import { readFileSync } from 'node:fs';

import { expect, test } from './app';
import { chooseFile } from './choose-file';

const row = (app, name) => app.screen.getByRole('button', { name });

test('a birthday decades back counts its years, says when it warns, and can be deleted and brought back', async ({
  app,
}) => {
  await app.open('/', '2027-03-07T10:00');
  await app.press('Add first date');
  await app.fill({ Title: 'Dad’s birthday', Tags: 'family' });
  await app.press('Save');
  await expect(app.screen.getByRole('alert')).toHaveText('Choose a date.');

  for (const name of ['Date: None', 'March 2027', 'Earlier years', 'Earlier years']) await app.press(name);
  for (const name of ['1987', 'March 1987', 'March 14, 1987']) await app.choose(name);
  await expect(app.screen).toContainText('Not included in the reminder.');
  await app.role('switch', 'Repeat yearly').check();
  await expect(app.screen).toContainText('Included in the reminder from Thu, Mar 11');
  await app.choose('1 day');
  await expect(app.screen).toContainText('Included in the reminder from Sat, Mar 13');
  await app.press('Save');

  await row(app, '40 years in 7 days').click();
  await row(app, '#family').click();
  await app.press('Delete');
  await expect(app.button('Add first date')).toBeVisible();
  await app.press('Undo');
  await expect(row(app, 'Dad’s birthday')).toBeVisible();
});

test('a chore shows at once, is ticked on Home, and when missed can be skipped or done today', async ({
  app,
}) => {
  await app.open();
  await app.press('Add first chore');
  await app.choose('Weekly');
  await app.fill({ Title: 'Bins', 'Weeks apart': '2' });
  await app.page.setViewportSize({ width: 320, height: 844 });
  await expect(app.role('checkbox', 'Monday')).toHaveText('Mon');
  expect((await app.role('checkbox', 'Monday').boundingBox()).width).toBeGreaterThanOrEqual(44);
  await app.role('checkbox', 'Friday').click();
  await app.press('Save');
  await expect(app.screen.getByRole('alert')).toHaveText('Choose at least one day.');
  await app.role('checkbox', 'Friday').click();
  await expect(app.screen).toContainText('Every 2 weeks on Friday');
  await app.press('Save');

  const task = app.role('checkbox', 'Bins');
  await task.click();
  await expect(task).toBeChecked();
  await app.press('Today’s chores');
  await expect(app.screen).toContainText('All done');
  await expect(row(app, 'Every 2 weeks')).toContainText('Next due Jan 22');

  await app.moveClockTo('2027-01-25T10:00');
  await expect(app.screen).toContainText('was due Jan 22');
  await expect(row(app, 'Every 2 weeks')).toContainText('Last done Jan 8');
  await app.press('Skip: Bins');
  await expect(app.screen).not.toContainText('was due');
  await app.press('Undo');
  await app.press('Do today: Bins');
  await expect(app.screen).not.toContainText('was due');
  await app.press('Undo');
  await expect(app.screen).toContainText('was due Jan 22');
  await task.click();
  await expect(row(app, 'Every 2 weeks')).toContainText('Done today');
  await expect(row(app, 'Every 2 weeks')).toContainText('Next due Feb 5');
});

test('notes are filtered, searched and pinned to Home', async ({ app }) => {
  await app.open('/records/notes');
  await app.press('Add');
  await app.fill({ Title: 'Boiler', Text: 'Top up to 1.5 bar' });
  await app.role('switch', 'Pin to Home').check();
  await app.press('Save');
  await expect(row(app, 'Boiler')).toContainText('Pinned');

  await app.choose('Wishlist');
  await app.press('Add first wishlist');
  await app.fill({ Title: 'Places', Text: '- Crêperie\n- Lisbon' });
  await app.press('Save');
  await expect(app.role('checkbox', 'Lisbon')).toBeVisible();
  await expect(row(app, 'Boiler')).toBeHidden();

  await app.choose('All');
  await expect(app.screen).toContainText('2 notes');
  await app.role('searchbox', 'Search notes').fill('creperie');
  await expect(row(app, 'Boiler')).toBeHidden();
  await expect(row(app, 'Places')).toBeVisible();

  await app.goTo('Home');
  await expect(app.screen).toContainText(/Boiler.*Places/);
  await row(app, 'Boiler').click();
  await expect(app.field('Text')).toHaveValue('Top up to 1.5 bar');
});

test('a long note with no title outlives the app being left in mid-sentence and ended', async ({
  app,
  page,
}) => {
  const text = `Dear diary\n${'It was a long day. '.repeat(500)}And then we`;
  const show = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  const stored = () => page.evaluate(() => window.controls.sql('SELECT body FROM notes'));

  await app.open('/records/notes');
  await app.press('Add');
  await app.fill({ Text: text });
  await show('hidden');
  await expect.poll(stored).toEqual([[text]]);

  await show('visible');
  await page.keyboard.type(' went');
  await app.fill({ Tags: 'a tag that is too long to be saved as it stands' });
  await show('hidden');
  await expect.poll(stored).toEqual([[`${text} went`]]);

  await app.open('/records/notes');
  await row(app, 'Dear diary').click();
  await expect(app.field('Text')).toHaveValue(`${text} went`);

  await app.fill({ Text: 'A slip' });
  await show('hidden');
  await expect.poll(stored).toEqual([['A slip']]);
  await show('visible');
  await app.fill({ Text: 'x '.repeat(10_001) });
  await app.press('Save');
  await expect(app.screen.getByRole('alert')).toBeInViewport();
  for (const name of ['Back', 'Discard']) await app.press(name);
  await expect.poll(stored).toEqual([[`${text} went`]]);
});

test('a checklist is made with its button, and ticked on its card and on Home', async ({ app, page }) => {
  await app.open('/records/notes');
  await app.press('Add');
  await app.field('Text').pressSequentially('Pack:\npassports\nhat');
  for (const count of [2, 3]) {
    await app.press('Checklist');
    await expect(app.field('Text')).toHaveValue(new RegExp(`(\\n- \\[ ] \\w*){${count}}$`));
  }
  await page.keyboard.type('socks\ncap\n\nThat is all');
  await expect(app.field('Text')).toHaveValue(
    'Pack:\n- [ ] passports\n- [ ] hat\n- [ ] socks\n- [ ] cap\nThat is all',
  );
  await app.press('Save');
  await app.role('checkbox', 'passports').click();
  await app.goTo('Home');
  await app.role('checkbox', 'hat').click();
  await expect(app.screen).toContainText('2 of 4 done');
  await app.press('Untick all');
  await expect(app.screen).toContainText('0 of 4 done');
});

test('common chores are added by a tap each, and a double tap does not reach the editor', async ({
  app,
  page,
}) => {
  await app.open('/records/chores');
  for (const name of ['Do the dishes', 'Vacuum']) await row(app, name).click();
  await app.press('Show my chores');
  await app.press('Skip: Do the dishes');
  await expect(app.screen).toContainText('Skipped today');

  // A second tap, on the same spot, the moment that the editor shows.
  const { x, y, height } = await row(app, 'Vacuum').boundingBox();
  const spot = [x + 150, y + height / 2];
  await page.evaluate((at) => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[aria-label=Delete]')) return;
      observer.disconnect();
      window.underFinger = document.elementFromPoint(...at).dataset.testid;
    }).observe(document.body, { subtree: true, childList: true });
  }, spot);
  await page.mouse.click(...spot);
  await expect(app.button('Delete')).toBeVisible();
  expect(await page.evaluate(() => window.underFinger)).toBe('double-tap-shield');
  await app.press('Delete');
  await expect(row(app, 'Vacuum')).toBeHidden();
});

test('a lunar birthday is entered by its lunar day, and joined by dates from a file', async ({
  app,
  page,
}) => {
  await app.open('/records/dates');
  await app.press('Add first date');
  await app.fill({ Title: 'Grandma' });
  await app.role('switch', 'Repeat yearly').check();
  await app.press('More');
  await app.choose('Chinese lunar');
  await app.press('Lunar date: None');
  await app.fill({ Year: '1950', Month: '8', Day: '3' });
  await app.press('Save');
  await expect(app.sheet).toBeHidden();
  await app.press('Save');
  await expect(row(app, 'Grandma')).toContainText(/Sep 3 · 77 years.*Lunar month 8, day 3/);

  await app.press('Add');
  await app.fill({ Title: 'New Year' });
  await app.role('switch', 'Repeat yearly').check();
  await app.press('More');
  await app.choose('Chinese lunar');
  await app.press('Lunar date: None');
  await app.fill({ Month: '1', Day: '1' });
  await app.press('Save');
  await app.choose('Korean lunar');
  await expect(app.button('Date: Feb 7')).toBeVisible();
  await expect(app.role('switch', 'Count the years')).not.toBeChecked();
  for (const name of ['Back', 'Discard']) await app.press(name);

  await app.press('Import and export');
  await chooseFile(app, 'Choose file', 'a.csv', 'date,amount');
  await expect(app.screen.getByRole('alert')).toContainText('neither a calendar');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export as .ics')]);
  const contact = 'BEGIN:VCARD\nFN:Mia\nBDAY:--0114\nEND:VCARD\n';
  await chooseFile(app, 'Choose file', 'all.ics', contact + readFileSync(await download.path(), 'utf8'));
  await expect(app.role('group', 'Already here 1')).toBeVisible();
  await app.press('Import 1 date');
  await expect(row(app, 'Mia’s birthday')).toContainText('in 6 days');
});

test('finishing a repair offers its cost as an expense, once', async ({ app }) => {
  await app.open('/records/repairs');
  await app.press('Add first repair');
  await app.fill({ Title: 'Tap', Location: 'Kitchen', Vendor: 'Miller', Cost: '85,50' });
  await app.press('Save');
  await expect(app.screen).toContainText('1 to fix');

  await app.press('Finish: Tap');
  await expect(app.field('Amount')).toHaveValue('85.50');
  await app.press('Save');
  await expect(row(app, 'Kitchen')).toContainText('Expense recorded');

  for (const [status, shown] of [
    ['In progress', '1 to fix'],
    ['Done', 'All fixed'],
  ]) {
    await row(app, 'Kitchen').click();
    await app.choose(status);
    await app.press('Save');
    await expect(app.screen).toContainText(shown);
  }
  await expect(app.sheet).toBeHidden();
  expect(await app.sql('SELECT amount, note, source FROM expenses')).toEqual([[8550, 'Tap', 'repair']]);
});

test('a repair entered as done offers its cost, which can be declined and recorded later', async ({
  app,
}) => {
  await app.open('/records/repairs');
  await app.press('Add');
  await app.fill({ Title: 'Roof', Cost: '200' });
  await app.choose('Done');
  await app.press('Save');
  await app.press('Close');
  await row(app, 'Roof').click();
  await app.press('Record as an expense');
  await app.sheet.getByRole('button', { name: 'Save' }).click();
  await expect(app.screen).toContainText('It is in the ledger.');
});

const FURTHER_ZONES = ['Europe/Berlin', 'Asia/Tokyo', 'America/Santiago', 'Pacific/Kiritimati'];

for (const timezoneId of ['America/Los_Angeles', ...(process.env.LONG ? FURTHER_ZONES : [])]) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a count across the change of clocks holds all day in ${timezoneId}`, async ({ app }) => {
      await app.open('/edit/date', '2027-03-10T00:01');
      await app.fill({ Title: 'Trip' });
      for (const name of ['Date: None', '1 month', 'Save']) await app.press(name);
      await expect(row(app, 'Trip')).toContainText('Sat, Apr 10in 31 days');
      await app.moveClockTo('2027-04-10T23:58');
      await expect(row(app, 'Trip')).toContainText('Today');
    });
  });
}
