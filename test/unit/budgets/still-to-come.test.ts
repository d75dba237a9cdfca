import { saveBill } from '@/db/bills/bills';
import { listBillsDue } from '@/db/bills/due';
import { confirmBills, skipBills } from '@/db/bills/settling';
import { saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview } from '@/db/budgets/overview';
import { typicalPayment } from '@/domain/bills/bill';
import { paceOf } from '@/domain/budgets/pace';

import { openHousehold } from '../../support/household';
import { spend } from '../../support/spending';
import { openBilledHousehold } from '../bills/billing';

const addBill = (home, id, amount, categoryId, dayOfMonth, firstMonth = '2027-01') =>
  home.write(saveBill, {
    id,
    name: id,
    kind: 'other',
    amount,
    categoryId,
    dayOfMonth,
    firstMonth,
    intervalMonths: 1,
  });

async function pace(home) {
  return paceOf(await home.read(getBudgetOverview), '2027-01-08');
}

async function budgetedHousehold() {
  const home = await openHousehold();
  await home.write(saveBudget, 'utilities', 30000);
  await spend(home, 6000, 'utilities');
  return home;
}

test('what is left per day allows for bills in budgeted categories only', async () => {
  const home = await budgetedHousehold();
  await addBill(home, 'Power', 12000, 'utilities', 20);
  await addBill(home, 'Rent', 125000, 'housing', 31);
  expect((await home.read(getBudgetOverview)).bills).toMatchObject([{ amount: 12000 }, { amount: 125000 }]);
  expect(await pace(home)).toMatchObject({ spent: 6000, toCome: 12000, leftPerDay: 500 });
});

test('confirming a bill leaves the same per day, and skipping one frees its amount', async () => {
  const home = await budgetedHousehold();
  await addBill(home, 'Water', 4800, 'utilities', 3);
  await addBill(home, 'Gas', 7200, 'utilities', 5);
  const [water, gas] = await home.read(listBillsDue, '2027-01-08');

  await home.write(confirmBills, [typicalPayment(water, '2027-01-08')]);
  expect(await pace(home)).toMatchObject({ spent: 10800, toCome: 7200, leftPerDay: 500 });
  await home.write(skipBills, [gas]);
  expect(await pace(home)).toMatchObject({ toCome: 0, leftPerDay: 800 });
});

test('with no bills there is nothing to say', async () => {
  const home = await budgetedHousehold();
  expect((await home.read(getBudgetOverview)).bills).toEqual([]);
  expect(await pace(home)).toMatchObject({ toCome: 0, leftPerDay: 1000 });
});

test('bills left unconfirmed in earlier months do not weigh on this one', async () => {
  const home = await budgetedHousehold();
  await addBill(home, 'Power', 12000, 'utilities', 20, '2026-06');
  expect(await pace(home)).toMatchObject({ toCome: 12000 });
});

test('a bill beyond the whole budget leaves nothing per day, and never less', async () => {
  const home = await budgetedHousehold();
  await addBill(home, 'Heating oil', 240000, 'utilities', 28);
  expect(await pace(home)).toMatchObject({ leftPerDay: 0 });
});

test('a salary is expected until it is confirmed, and is never a bill', async () => {
  const home = await openBilledHousehold();
  await home.saveRent({ income: true, categoryId: 'salary', amount: 280000 });
  expect(await home.read(getBudgetOverview)).toMatchObject({ bills: [], incomeToCome: 280000 });
  await home.confirm(await home.waiting());
  expect(await home.read(getBudgetOverview)).toMatchObject({ incomeToCome: 0 });
});
