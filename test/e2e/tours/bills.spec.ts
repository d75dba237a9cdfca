import { tour } from './tour';

const LONG_NAME = 'Electricity for the flat, the cellar and the shared lights in the back courtyard';

tour('bills', async ({ app, look }) => {
  await app.open('/money/bills');
  await look('bills-empty');
  await app.loadSample();
  await look('bills');
  await app.press('Confirm Electricity, Jan 5');
  await look('bill-confirm');
  await app.press('Close');
  await app.press(/^Electricity Due/);
  await look('bill');
  await app.press('Edit');
  await look('bill-editor');

  await app.sql(`UPDATE bills SET name = ?, amount = 99999999999 WHERE kind = 'electricity'`, [LONG_NAME]);
  await app.sql(`UPDATE bill_instances SET amount = (SELECT amount FROM bills WHERE id = bill_id)`);
  await app.open('/money/bills');
  await look('bills-long');
});
