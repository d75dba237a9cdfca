import { expect } from '../app';
import { tour } from './tour';

const LONG_NAME = 'A very long name for something that the family bought on holiday at the seaside.';

tour('the ledger', async ({ app, look }) => {
  await app.open('/money/ledger');
  await look('ledger-empty');
  await app.loadSample();
  await look('ledger');
  await app.press('More actions');
  await look('ledger-menu');
  await app.press('Select several');
  await app
    .role('checkbox', /^Bakery/)
    .first()
    .click();
  await look('ledger-selecting');
  await app.page.keyboard.press('Escape');
  await app.press('Trash');
  await look('trash');

  await app.sql(`UPDATE expenses SET note = ?, amount = 99999999999 WHERE note = 'Winter boots'`, [
    LONG_NAME,
  ]);
  await app.sql(`UPDATE categories SET name = ? WHERE id = 'clothing'`, [LONG_NAME]);
  await app.open('/entries?month=2027-01&categoryId=clothing');
  await look('entries-long');
  await app.button(/999\.99$/).click();
  await look('expense-detail-long');
  await app.press('Split');
  await look('split-long');
  await app.press('Close');
  await app.button(/999\.99$/).click();
  await app.press('Edit');
  await look('expense-edit-long');
});

tour('quick add', async ({ app, look }) => {
  await app.open();
  await app.loadSample();
  await app.press('Add');
  await app.fill({ Amount: '12+3.50', Note: 'co' });
  await expect(app.button('Coffee · usually Eating out')).toBeVisible();
  await look('quick-add');
});
