import { deleteBudget, listBudgets, listOverBudgets, saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview } from '@/db/budgets/overview';
import { undoBudgetChange } from '@/db/budgets/rules';
import { watchingBudgets } from '@/db/budgets/watching-budgets';
import { getHomeSpending, listRecentTotals } from '@/db/stats/stats';
import { budgetStateOf } from '@/domain/budgets/budget';
import { paceOf } from '@/domain/budgets/pace';
import { suggestedLimit } from '@/domain/budgets/suggested-limit';

import { dump, openHousehold } from '../../support/household';
import { earn, spend } from '../../support/spending';

test.each([
  [-500, 'fine'],
  [7999, 'fine'],
  [8000, 'warning'],
  [10000, 'warning'],
  [10001, 'over'],
])('%d spent of 10000 is %s', (spent, state) => {
  expect(budgetStateOf({ limit: 10000, spent })).toBe(state);
});

test('the hero counts unbudgeted rent, and the bar does not', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 60000);
  await spend(home, 125000, 'housing');
  await spend(home, 20000);
  expect((await home.read(getHomeSpending)).total).toBe(145000);
  expect(paceOf(await home.read(getBudgetOverview), '2027-01-08')).toMatchObject({
    spent: 20000,
    limit: 60000,
    spentPerDay: 2500,
    leftPerDay: 1666,
  });
});

test('a total budget is set against all spending, and then stands for the others', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 60000);
  await home.write(saveBudget, null, 140000);
  await spend(home, 125000, 'housing');
  await spend(home, 20000);
  await earn(home, 300000);
  expect(paceOf(await home.read(getBudgetOverview), '2027-01-08')).toMatchObject({
    spent: 145000,
    limit: 140000,
  });
  expect(await home.read(listOverBudgets, '2027-01', '2027-02')).toMatchObject([
    { month: '2027-01', category: null },
  ]);
  await expect(home.sql('INSERT INTO budgets (monthly_limit) VALUES (1)')).rejects.toThrow('UNIQUE');
});

test('a write tells of a threshold only as it is crossed, allowing for what was carried over', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 10000);
  const crossingOf = async (amount, categoryId?, date?) => {
    const { crossed } = await home.write((writer) =>
      watchingBudgets(writer, () =>
        spend({ ...home, write: (write, expense) => write(writer, expense) }, amount, categoryId, date),
      ),
    );
    return crossed && budgetStateOf(crossed);
  };

  expect(await crossingOf(7999)).toBeNull();
  expect(await crossingOf(50000, 'housing')).toBeNull();
  expect(await crossingOf(50000, 'groceries', '2026-12-31')).toBeNull();
  expect(await crossingOf(1)).toBe('warning');
  expect(await crossingOf(2000)).toBeNull();
  expect(await crossingOf(1)).toBe('over');
  expect(await crossingOf(-1)).toBeNull();

  await home.write(saveBudget, 'gifts', 10000, true);
  home.clock.set('2027-02-10');
  expect(await crossingOf(15999, 'gifts', '2027-02-10')).toBeNull();
  expect(await crossingOf(1, 'gifts', '2027-02-10')).toBe('warning');
});

test('a budget is over only in the month that overspent', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 10000);
  await spend(home, 10000);
  await spend(home, 10001, 'groceries', '2027-03-01');
  expect(await home.read(listOverBudgets, '2027-01', '2027-12')).toMatchObject([
    { month: '2027-03', category: { id: 'groceries' } },
  ]);
});

test('saving again changes the limit, and a deletion can be undone', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 10000);
  await home.write(saveBudget, 'groceries', 12000);
  expect(await home.read(listBudgets, '2027-01')).toMatchObject([{ limit: 12000, spent: 0 }]);

  const before = await dump(home);
  const removed = await home.write(deleteBudget, { id: 'groceries', name: null });
  expect(await home.read(listBudgets, '2027-01')).toEqual([]);
  await Promise.all([home.write(undoBudgetChange, removed), home.write(undoBudgetChange, removed)]);
  expect(await dump(home)).toEqual(before);
});

describe('the suggested limit', () => {
  test.each([
    ['is the middle month, rounded up', [38800, 45000, 41237], 2, 42000],
    ['ignores one costly month', [5000, 90000, 6100], 2, 6100],
    ['takes the higher of two months', [0, 900, 30000], 2, 30000],
    ['is a whole number of units', [850], 2, 900],
    ['suits yen', [41237], 0, 42000],
    ['suits dinars', [4123], 3, 5000],
    ['is absent with nothing spent', [0, -500, 0], 2, null],
  ])('%s', (_, totals, decimals, limit) => {
    expect(suggestedLimit(totals, decimals)).toBe(limit);
  });

  test('rests on the category’s last three full months', async () => {
    const home = await openHousehold();
    for (const date of ['2026-09-30', '2026-10-01', '2026-12-31', '2027-01-01'])
      await spend(home, 100, 'gifts', date);
    await spend(home, 100, 'groceries', '2026-11-15');
    expect(await home.read(listRecentTotals, 'gifts')).toMatchObject([
      { month: '2026-10', total: 100 },
      { month: '2026-11', total: 0 },
      { month: '2026-12', total: 100 },
    ]);
  });
});
