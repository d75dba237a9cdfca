import { readFileSync } from 'node:fs';

import { add } from './add';
import { expect, isolatedTest as test } from './app';
import { chooseFile } from './choose-file';

async function download(app, button) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.press(button)]);
  return readFileSync(await file.path());
}

async function keepItems(app) {
  await add(app, ['Items', 'Stock'], {
    Name: 'Rice',
    Quantity: '1',
    Unit: 'kg',
    'Minimum stock': '3',
    Price: '2',
  });
  await app.choose('Low');
  await app.press('Add all low');
  await app.goTo('Shopping');
  await app.press('Paste list');
  await app.fill({ 'List text': 'Milk 2 L' });
  await app.press('Add to list');
  await app.press('Share');
  expect(String(await download(app, 'Share as a file'))).toContain('- Milk 2 L');
  await app.press('Close');
  await app.role('checkbox', 'Rice').click();
  await app.press('Finish trip');
  await app.press('Save');
  await app.goTo('Stock');
  await expect(app.button('Rice: 4 kg')).toBeVisible();

  await app.goTo('Wardrobe');
  await app.press('Add');
  await app.fill({ Name: 'Linen shirt' });
  await chooseFile(app, 'Add photo', 'shirt.png', await app.page.screenshot());
  await expect(app.button('Change photo')).toBeVisible();
  await app.press('Save');
  await expect(app.button('Linen shirt')).toBeVisible();
}

async function keepRecords(app) {
  await app.goTo('Records', 'Dates');
  await app.press('Add');
  await app.fill({ Title: 'Party' });
  await app.press('Date: None');
  await app.choose('January 18, 2027');
  await app.press('Save');

  const titles = { Chores: 'Dishes', Notes: 'Shoe sizes', Repairs: 'Dripping tap' };
  for (const [segment, title] of Object.entries(titles)) {
    await add(app, [segment], { Title: title });
    await expect(app.role('tab', segment)).toBeVisible();
    await expect(app.screen).toContainText(title);
  }
}

async function keepMoney(app) {
  await add(app, ['Money', 'Ledger'], { Amount: '6', Note: 'Bakery' }, 'Groceries');
  await add(app, ['Budgets'], { 'Monthly limit': '100' });
  await expect(app.screen).toContainText('$12.00 of $100.00');

  await add(app, ['Bills'], { 'Typical amount': '30', 'Day of month': '8' }, 'Water');
  await app.press('Confirm Water, Jan 8');
  await app.press('Save');
  await app.goTo('Stats');
  await expect(app.role('group', 'Total $42.00')).toBeVisible();

  await add(app, ['Cravings'], { Name: 'Lamp', Price: '25' });
  await app.press('Resist Lamp');
  await add(app, ['Savings'], { Name: 'Bike', Goal: '400' });
  await expect(app.role('group', 'Total saved $25.00')).toBeVisible();
}

async function lookAround(app) {
  await app.goTo('Home');
  await app.press('Remind me');
  await expect
    .poll(() => app.page.evaluate(() => window.controls.plannedReminders()[0]?.body))
    .toContain('1 open repair');
  await app.press('Upcoming');
  await expect(app.screen).toContainText('Party');
  await app.press('Back');
  await app.press('Search');
  await app.page.getByRole('searchbox').fill('bakery');
  await expect(app.screen).toContainText('$6.00');
  await app.press('Back');
}

async function moveData(app) {
  await app.press('Settings');
  await app.press(/^Import and export/);
  expect(String(await download(app, 'Export expenses'))).toContain('Bakery');
  expect(String(await download(app, 'Export stock'))).toContain('Rice');
  await chooseFile(app, 'Choose file', 'bank.csv', 'Date,Amount,Note\n2027-01-04,-2.50,Bus\n');
  await app.press('Import');
  await expect(app.screen).toContainText('Added to the ledger');
  await app.press('Back');

  await app.press(/^Currency/);
  await app.press(/^Euro/);
  await app.press('Change to EUR');

  await app.press(/^Backup/);
  const backup = await download(app, 'Export backup');
  await expect(app.button('Export backup')).toBeEnabled();
  await app.press('Back');
  await app.press('Erase all');
  await app.dialog.getByRole('button', { name: /^Erase/ }).click();
  await expect(app.toast).toContainText('Everything was erased');
  await expect.poll(() => app.page.evaluate(() => window.controls.plannedReminders())).toEqual([]);

  await app.open('/settings/backup');
  await chooseFile(app, 'Import backup', 'backup', backup);
  await app.press('Replace all data');
  await expect(app.toast).toContainText('Backup restored');
}

test('acceptance check 12: every feature works in airplane mode', async ({ app, page, context, baseURL }) => {
  // A phone has the app's own files installed. Here they are handed to the page, past the network.
  await context.route(`${baseURL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await context.setOffline(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  for (const part of [keepItems, keepRecords, keepMoney, lookAround, moveData]) {
    await test.step(part.name, () => part(app));
  }

  await app.open();
  await expect(app.role('group', 'Spent this month €44.50')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.controls.plannedReminders())).not.toEqual([]);
  await app.goTo('Items', 'Wardrobe');
  await expect(app.screen.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
