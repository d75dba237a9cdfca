import { utils, write } from '@e965/xlsx';
import { readFileSync } from 'node:fs';

import { expect, test } from './app';
import { chooseFile } from './choose-file';

test.use({ locale: 'en-IE' });

const STATEMENT = `Statement for January

Date;Description;Amount;Currency
03/01/2027;STORES 3021;-2,80;EUR
03/01/2027;STORES 5544;-2,80;EUR
04/01/2027;STORES 77;-1,00;EUR
04/01/2027;=Market;-35,60;EUR
05/01/2027;Petrol;-9,00;EUR
05/01/2027;Salary;2.000,00;EUR
06/01/2027;Hotel;-80,00;GBP
pending;Bakery;-3,00;EUR`;

const choose = (app, content) => chooseFile(app, 'Choose file', 'statement.csv', content);
const heading = (app, name) => app.page.getByRole('heading', { name });
const count = async (app, where = 'TRUE') =>
  (await app.sql(`SELECT count(*) FROM expenses WHERE ${where}`))[0][0];

test('a statement is previewed, filed, imported once, exported and undone', async ({ app, page }) => {
  await app.open('/settings/import');
  await app.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, note, source, search_text, created_at)
    VALUES ('typed', 900, 0, 'health', '2027-01-03', 'Haircut', 'manual', 'haircut', 0)`);
  await choose(app, STATEMENT);
  await expect(app.button('Import')).toBeDisabled();
  await app.choose('Day first');
  await expect(heading(app, '4 expenses, total €42.20')).toBeVisible();
  await expect(app.screen.getByText('Haircut')).toBeVisible();
  await app.press('All different');
  await expect(heading(app, '5 expenses, total €51.20')).toBeVisible();

  await app.press('STORES: Uncategorized');
  await app.choose('Gifts');
  await app.press('STORES: 3 rows');
  await app.role('checkbox', 'Include STORES 3021').click();
  await app.press('Import');
  await expect(app.toast).toContainText('Imported 5 entries');
  expect(await count(app, `category_id = 'gifts'`)).toBe(2);

  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export expenses')]);
  const exported = readFileSync(await download.path());
  expect(exported.toString()).toMatch(/^\ufeffDate,Type.*"'=Market"/s);
  await choose(app, exported);
  await expect(heading(app, '0 expenses, total €0.00')).toBeVisible();
  await app.press('Cancel');

  await app.press('Undo import');
  await expect(app.button('Undo import')).toBeHidden();
  expect(await count(app)).toBe(1);
});

test('a pending charge that posts with a tip is said to change, and the change can be undone', async ({
  app,
}) => {
  await app.open('/settings/import');
  await choose(app, 'Date,Description,Amount,Status\n2027-01-02,Trattoria,-42.30,Pending');
  await app.press('Import');
  await expect(app.button('Undo')).toBeVisible();
  await choose(app, 'Date,Description,Amount,Status\n2027-01-05,Trattoria,-50.76,Posted');
  await app.press('All the same');
  // It would take away the entry that this preview rests on.
  expect(await app.button('Undo').count()).toBe(0);
  await expect(app.screen).toContainText('1 pending charge has posted with another amount');
  await app.press('Import');
  await expect(app.toast).toContainText('Updated 1 amount');
  expect(await app.sql('SELECT amount FROM expenses')).toEqual([[5076]]);
  await app.press('Undo import');
  await expect(app.button('Undo import')).toBeHidden();
  expect(await app.sql('SELECT amount FROM expenses')).toEqual([[4230]]);
});

test('the reader’s choices can be corrected, and one later change offers to file the rest', async ({
  app,
}) => {
  await app.open('/settings/import');
  await choose(
    app,
    ['Date,Amount,Shop,Remark', ...[1, 2, 3].map((day) => `2027-01-0${day},1.250,Kiosk,Gum ${day}`)].join(
      '\n',
    ),
  );
  await app.choose('Point (12.50)');
  await app.press('Columns and format');
  await app.press('Note column: Shop');
  await app.choose('Remark');
  await app.press('Import');
  await app.press('Open Ledger');
  const entry = app.screen.getByRole('button', { name: /^Gum 3/ });
  await expect(entry).toContainText('€1.25');

  await entry.click();
  await app.press('Edit');
  await app.choose('Groceries');
  await app.press('Save');
  await app.toast.getByRole('button', { name: 'Also change 2 like this' }).click();
  await expect.poll(() => count(app, `category_id = 'groceries'`)).toBe(3);
});

test.describe('far to the west', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('a workbook opened from another app is previewed, with its dates on their days', async ({
    app,
    page,
  }) => {
    const sheet = utils.aoa_to_sheet([
      ['Date', 'Note', 'Amount'],
      [{ t: 'n', v: 46388, z: 'm/d/yy' }, 'Tea', 3],
    ]);
    const bytes = [...write(utils.book_new(sheet), { bookType: 'xlsx', type: 'buffer' })];
    await app.open('/');
    await page.evaluate(
      (content) => window.controls.openWith(new File([Uint8Array.from(content)], 'statement')),
      bytes,
    );
    await expect(heading(app, '1 expense, total €3.00')).toBeVisible();
    expect(await count(app)).toBe(0);
    await app.press('Import');
    await expect.poll(() => count(app, `date = '2027-01-01'`)).toBe(1);
  });
});
