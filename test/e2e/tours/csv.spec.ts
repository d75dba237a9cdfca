import { expect } from '../app';
import { chooseFile } from '../choose-file';
import { tour } from './tour';

const STATEMENT = `Date,Description,Category,Amount
01/02/2027,Corner market 12,Groceries,-36.60
01/04/2027,Corner market 34,Groceries,-6.10
01/03/2027,${'The long name of a very large purchase '.repeat(2)},Boats,-999999999.99
01/05/2027,Salary,,2000.00
01/06/2027,Ann Lee,,-50.00
01/06/2027,Pharmacy,Health,-9.00
pending,Bakery,,-3.00`;

tour('Import and export', async ({ app, look }) => {
  await app.open('/settings/import');
  await app.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
    VALUES ('typed', 900, 0, 'health', '2027-01-05', 'manual', '', 0)`);
  await look('csv');

  await chooseFile(app, 'Choose file', 'statement.csv', STATEMENT);
  await expect(app.role('radio', 'Month first')).toBeVisible();
  await look('csv-question');

  await app.choose('Month first');
  await expect(app.button('All the same')).toBeVisible();
  await look('csv-similar');

  await app.press('All the same');
  await app.choose('Expenses');
  await app.screen.getByRole('button', { name: /^Corner market.*2/ }).click();
  await look('csv-preview');

  await app.screen
    .getByRole('button', { name: /^Corner market/ })
    .first()
    .click();
  await look('csv-filing');
  await app.choose('Leave out');

  await app.press('Columns and format');
  await look('csv-choices');

  await app.press('Import');
  await chooseFile(app, 'Choose file', 'statement.xlsx', 'PK\x03\x04');
  await expect(app.screen.getByRole('alert')).toBeVisible();
  await look('csv-done-and-refused');

  const chooseCharge = (row) =>
    chooseFile(app, 'Choose file', 'card.csv', `Date,Description,Amount,Status\n${row}`);
  await chooseCharge('2026-12-02,Trattoria,-42.30,Pending');
  await app.press('Import');
  await chooseCharge('2026-12-05,Trattoria,-50.76,Posted');
  await app.press('All the same');
  await expect(app.screen).toContainText('has posted');
  await look('csv-posted');
});
