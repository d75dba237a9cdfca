import { deleteBudget, saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview } from '@/db/budgets/overview';
import { watchingBudgets } from '@/db/budgets/watching-budgets';
import { addExpense } from '@/db/ledger/expenses';
import { readTodaysSummary } from '@/db/reminder/forecast';
import { getHomeSpending } from '@/db/stats/stats';

import { openHousehold } from '../../support/household';
import { statementsOf } from '../../support/query-plans';

const EXPENSE = { amount: 500, refund: false, date: '2027-01-08', note: null, source: 'manual' };
const groceries = (id) => ({ ...EXPENSE, id, categoryId: 'groceries' });

test.each([
  ['no budget', 0, []],
  [
    'a budget that was deleted',
    0,
    [
      [saveBudget, null, 9000],
      [deleteBudget, null],
    ],
  ],
  ['another category’s budget, carried over', 1, [[saveBudget, 'gifts', 9000, true]]],
  ['its own budget', 1, [[saveBudget, 'groceries', 9000]]],
  ['its own budget, carried over', 2, [[saveBudget, 'groceries', 9000, true]]],
])('with %s, watching a save adds %d statements to it', async (_, added, writes) => {
  const home = await openHousehold();
  for (const write of writes) await home.write(...write);
  const { length } = await statementsOf(home, () => home.write(addExpense, groceries('plain')));
  await home.read(getHomeSpending);
  for (const id of ['first', 'second']) {
    const watched = await statementsOf(home, () => home.write(watchingBudgets, addExpense, groceries(id)));
    expect(watched).toHaveLength(length + added);
  }
});

test('Home’s cards and Budgets read the entries and the bills once between them', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 9000, true);
  await home.read(getHomeSpending);
  const statements = await statementsOf(home, async () => {
    await home.read(readTodaysSummary, ['budgets'], 3);
    await home.read(getBudgetOverview);
  });
  expect(statements).toEqual([]);
});
