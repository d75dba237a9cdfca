import { readFileSync } from 'node:fs';

import { openBilledHousehold } from './billing';
import { memoryConnection } from '../../fakes/database';

/** A household of format 1 whose one bill has these instances, opened on 8 January 2027. */
async function upgraded(firstMonth, instances) {
  const connection = await memoryConnection(readFileSync('test/fixtures/format-1/database.db'));
  await connection.exec(`DELETE FROM bill_instances; DELETE FROM bills;
    INSERT INTO bills VALUES ('rent', 'Rent', 'rent', 1000, 'uncategorized', 1, '${firstMonth}', 1, 1, 1);`);
  for (const [month, status] of Object.entries(instances)) {
    await connection.query(`INSERT INTO bill_instances VALUES ('rent', ?, ?, ?, NULL)`, [
      month,
      `${month}-01`,
      status,
    ]);
  }
  return openBilledHousehold({ connection });
}

test('a month left open before one that was settled early still falls due', async () => {
  const home = await upgraded('2026-12', {
    '2026-12': 'pending',
    '2027-01': 'confirmed',
    '2027-03': 'skipped',
  });
  await home.openOn('2027-04-02');
  expect(await home.waitingDays()).toEqual(['2026-12-01', '2027-02-01', '2027-04-01']);
});

test('the months of an old pause stay free, and what a wrong clock left freezes no amount', async () => {
  const waiting = ['2026-03', '2027-01', '2027-02', '2027-03', '2027-04'].map((month) => [month, 'pending']);
  const home = await upgraded('2027-01', Object.fromEntries(waiting));
  await home.saveRent({ amount: 1200, categoryId: 'uncategorized' });
  await home.openOn('2027-02-02');
  expect(await home.waitingDays()).toEqual(['2026-03-01', '2027-01-01', '2027-02-01']);
  expect(await home.waitingAmounts()).toEqual([1000, 1000, 1200]);
});
