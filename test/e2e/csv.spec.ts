import { readFileSync } from 'node:fs';

import { expect, test } from './app';
import { chooseFile } from './choose-file';

test.use({ locale: 'en-IE' });

const STATEMENT = `Statement for January

Date;Description;Amount;Currency
03/01/2027;Bus;-2,80;EUR
03/01/2027;Bus;-2,80;EUR
04/01/2027;=Market;-36,60;EUR
05/01/2027;Pharmacy;-9,00;EUR
05/01/2027;Salary;2.000,00;EUR
06/01/2027;Hotel;-80,00;GBP
pending;Bakery;-3,00;EUR`;

const choose = (app, content) => chooseFile(app, 'Choose file', 'statement.csv', content);
const heading = (app, name) => app.page.getByRole('heading', { name });
const count = async (app) => (await app.sql('SELECT count(*) FROM expenses'))[0][0];

test('a statement is previewed, imported once, exported and undone', async ({ app, page }) => {
  await app.open('/settings/import');
  await app.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
    VALUES ('typed', 900, 0, 'health', '2027-01-03', 'manual', '', 0)`);
  await choose(app, STATEMENT);
  await expect(app.button('Import')).toBeDisabled();
  await app.choose('Day first');
  await expect(heading(app, '3 expenses, total €42.20')).toBeVisible();
  for (const reason of ['Already recorded', 'Another currency', 'No date', 'Income']) {
    await expect(heading(app, reason)).toBeVisible();
  }
  await app.role('checkbox', 'Include Pharmacy').click();
  await expect(heading(app, '4 expenses, total €51.20')).toBeVisible();
  await app.press('Import');
  await expect(app.toast).toContainText('Imported 4 expenses');
  expect(await count(app)).toBe(5);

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

test('a workbook is refused, and the reader’s choices can be corrected', async ({ app }) => {
  await app.open('/settings/import');
  await choose(app, 'PK\x03\x04');
  await expect(app.screen.getByRole('alert')).toContainText('save the table as CSV');

  await choose(app, 'Date,Amount,Shop,Remark\n2027-01-04,1.250,Kiosk,Chewing gum');
  await expect(heading(app, '1 expense, total €1,250.00')).toBeVisible();
  await app.press('Columns and format');
  await app.press('Decimal mark: Comma (12,50)');
  await app.choose('Point (12.50)');
  await app.press('Note column: Shop');
  await app.choose('Remark');
  await app.press('Import');
  await app.press('Open Ledger');
  await expect(app.screen.getByRole('button', { name: 'Chewing gum' })).toContainText('€1.25');
});
