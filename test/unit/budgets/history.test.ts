import { deleteBudget, listBudgets, listOverBudgets, resetCarryOver, saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview } from '@/db/budgets/overview';
import { undoBudgetChange } from '@/db/budgets/rules';
import { deleteCategory, restoreCategory } from '@/db/categories';
import { trashExpense } from '@/db/ledger/trash';
import { getHomeSpending } from '@/db/stats/stats';

import { dump, openHousehold } from '../../support/household';
import { statementsOf } from '../../support/query-plans';
import { spend } from '../../support/spending';

let home;
beforeEach(async () => {
  home = await openHousehold();
});

const limitsIn = (...months) =>
  Promise.all(months.map(async (month) => (await home.read(listBudgets, `2027-0${month}`))[0]?.limit));

test('a new limit, or a deletion, applies from this month, and earlier months keep theirs', async () => {
  await home.write(saveBudget, 'groceries', 100);
  home.clock.set('2027-03-10');
  await home.write(saveBudget, 'groceries', 999);
  await home.write(saveBudget, 'groceries', 200);
  home.clock.set('2027-05-01');
  await home.write(deleteBudget, { id: 'groceries', name: null });
  expect(await limitsIn(1, 2, 3, 4, 5)).toEqual([100, 100, 200, 200, undefined]);
  expect(await home.read(listBudgets, '2026-12')).toEqual([]);
});

test('a budget that was set while the clock was years ahead still applies', async () => {
  home.clock.set('2030-06-01');
  await home.write(saveBudget, 'groceries', 100, true);
  home.clock.set('2027-01-09');
  expect(await limitsIn(1)).toEqual([100]);
});

describe('carry-over', () => {
  beforeEach(async () => {
    await home.write(saveBudget, 'groceries', 100, true);
    await spend(home, 500, 'groceries', '2026-12-31');
    await spend(home, 70);
    await spend(home, 150, 'groceries', '2027-02-10');
    home.clock.set('2027-03-10');
  });

  test('100 with 70 spent gives 130, and 150 spent then gives 80, while what was spent stays', async () => {
    expect(await limitsIn(1, 2, 3)).toEqual([100, 130, 80]);
    expect(await home.read(listBudgets, '2027-02')).toMatchObject([
      { monthlyLimit: 100, carried: 30, spent: 150 },
    ]);
  });

  test('follows a late entry, and goes on under a new limit', async () => {
    const late = await spend(home, 5);
    await home.write(saveBudget, 'groceries', 200, true);
    expect(await limitsIn(2, 3)).toEqual([125, 175]);
    await home.write(trashExpense, late);
    home.clock.set('2027-04-01');
    expect(await limitsIn(4)).toEqual([380]);
  });

  test('is reset from this month, which can be undone', async () => {
    const before = await dump(home);
    const change = await home.write(resetCarryOver, 'groceries');
    expect(await home.write(resetCarryOver, 'groceries')).toBeNull();
    expect(await limitsIn(2, 3, 4)).toEqual([130, 100, 200]);
    await home.write(undoBudgetChange, change);
    expect(await dump(home)).toEqual(before);
  });

  test('turned off, it leaves the plain limit', async () => {
    await home.write(saveBudget, 'groceries', 100, false);
    expect(await limitsIn(2, 3, 4)).toEqual([130, 100, 100]);
  });

  test('a large overspend keeps a budget over until later months have made it up', async () => {
    await spend(home, 250, 'groceries', '2027-03-10');
    const over = await home.read(listOverBudgets, '2027-03', '2027-12');
    expect(over).toMatchObject([{ month: '2027-03' }, { month: '2027-04', limit: -70 }]);
  });

  test.each([
    [true, 130],
    [false, 80],
  ])(
    'a category that is merged in, its budget moving: %s, leaves %i, and Undo no trace',
    async (moves, limit) => {
      await home.write(saveBudget, 'eating_out', 50);
      await spend(home, 4000, 'eating_out');
      const before = await dump(home);
      const deleted = await home.write(
        deleteCategory,
        { id: 'eating_out', scope: 'expense' },
        'groceries',
        moves,
      );
      expect(await home.read(listBudgets, '2027-03')).toMatchObject([
        { category: { id: 'groceries' }, limit },
      ]);
      await Promise.all([home.write(restoreCategory, deleted), home.write(restoreCategory, deleted)]);
      expect(await dump(home)).toEqual(before);
    },
  );
});

test('a budget that moves with its category takes its past along, so no earlier month turns overspent', async () => {
  await home.write(saveBudget, 'groceries', 400);
  home.clock.set('2027-02-10');
  await home.write(saveBudget, 'eating_out', 100);
  home.clock.set('2027-03-10');
  await home.write(saveBudget, 'groceries', 450);
  home.clock.set('2027-05-10');
  const before = await dump(home);
  const deleted = await home.write(deleteCategory, { id: 'eating_out', scope: 'expense' }, 'groceries', true);
  expect(await limitsIn(1, 2, 3, 4, 5)).toEqual([400, 500, 550, 550, 550]);
  await home.write(restoreCategory, deleted);
  expect(await dump(home)).toEqual(before);
});

test('50,000 entries and ten years of carry-over take Home and Budgets no more statements than 500', async () => {
  async function statementsWith(entries, days) {
    const { sql, read, ...rest } = await openHousehold();
    const since = `date('2027-01-08', '-${days} days')`;
    await sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${entries})
      INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
      SELECT 'e' || i, 1, 0, 'groceries', date('2026-12-31', -(i % ${days - 7}) || ' days'), 'manual', '', i FROM n`);
    await sql(`INSERT INTO budgets (category_id, monthly_limit, since, carried_since)
      VALUES ('groceries', 1000, ${since}, ${since}), (NULL, 1000, ${since}, ${since})`);
    const [{ carried }] = (await read(getBudgetOverview)).budgets;
    const { length } = await statementsOf(rest, () =>
      Promise.all([read(getHomeSpending), read(getBudgetOverview)]),
    );
    return { length, carried };
  }
  const few = await statementsWith(500, 31);
  expect(few.carried).toBe(1000 - 500);
  expect(await statementsWith(50_000, 3652)).toEqual({ length: few.length, carried: 120 * 1000 - 50_000 });
});
