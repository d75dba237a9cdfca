import { getBillsOverview, listBillsDue } from '@/db/bills/due';
import { getBudgetOverview } from '@/db/budgets/overview';
import { findViolations } from '@/db/invariants/violations';

import { openBilledHousehold } from './billing';

const SALARY = {
  id: 'pay',
  name: 'Salary',
  kind: 'other',
  income: true,
  amount: 300000,
  categoryId: 'salary',
};

let home;
beforeEach(async () => {
  home = await openBilledHousehold();
  await home.saveRent({ ...SALARY, intervalWeeks: 2 });
});

test('recurring income is in no figure of bills to pay', async () => {
  expect(await home.read(listBillsDue, '2027-12-31')).toEqual([]);
  expect((await home.read(getBudgetOverview)).bills).toEqual([]);
  expect(await home.read(getBillsOverview)).toMatchObject({
    leftToPay: 0,
    perMonth: 0,
    incomeToCome: 900000,
  });
});

test('confirming it records income, which counts as no payment', async () => {
  await home.confirm(await home.waiting());
  expect(await home.sql('SELECT amount, income, category_id, date FROM expenses')).toEqual([
    [300000, 1, 'salary', '2027-01-01'],
  ]);
  const { rows, ...figures } = await home.read(getBillsOverview);
  expect(figures).toMatchObject({ paid: 0, incomeToCome: 600000 });
  expect(rows.at(-1).instance.paid).toBe(300000);
  expect(await home.read(findViolations)).toEqual([]);
});
