import { listEntries, sumEntries } from '@/db/ledger/entries';
import { getCategoryChoice, listNoteSuggestions } from '@/db/ledger/habits';
import { trashExpense } from '@/db/ledger/trash';
import { getHomeSpending, getStats, listRecentTotals } from '@/db/stats/stats';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { leftOverOf } from '@/domain/stats/totals';

import { spend } from './spend';
import { openHousehold } from '../../support/household';

const SALARY = { amount: 240000, income: true, categoryId: 'salary' };

let home;
beforeEach(async () => {
  home = await openHousehold();
});

test('income shows in the ledger, and in no figure of spending', async () => {
  await spend(home, SALARY, { ...SALARY, date: '2026-12-08' }, { amount: 800 });
  const sums = { total: 800, income: 240000 };
  const entries = await home.read(listEntries, { limit: 2, offset: 0 }, ALL_ENTRIES);
  expect(entries).toMatchObject([{ daySums: sums }, { income: true }]);
  expect(await home.read(sumEntries, ALL_ENTRIES)).toEqual({ count: 3, total: 800, income: 480000 });
  expect(leftOverOf(await home.read(getHomeSpending))).toBe(239200);
  expect(await home.read(listRecentTotals, null)).toMatchObject([{ total: 0 }, { total: 0 }, { total: 0 }]);

  for (const unit of ['month', 'year']) {
    const stats = await home.read(getStats, { unit, month: '2027-01' });
    expect(stats).toMatchObject({
      ...sums,
      dailyAverage: 100,
      change: null,
      ranking: [{ total: 800, share: 1 }],
    });
    expect(stats.incomeRanking).toMatchObject([{ category: { id: 'salary' }, total: 240000 }]);
    expect(stats.trend).toContainEqual({ month: '2027-01', ...sums });
  }
});

test('Home speaks of income only once there is some, however old', async () => {
  const hasIncome = async () => (await home.read(getHomeSpending)).hasIncome;
  await spend(home, {});
  expect(await hasIncome()).toBe(false);
  const [{ id }] = await spend(home, { ...SALARY, date: '2020-01-25' });
  expect(await hasIncome()).toBe(true);
  await home.write(trashExpense, id);
  expect(await hasIncome()).toBe(false);
});

test('each kind has its own categories, Salary first, and its own habits', async () => {
  await spend(
    home,
    { note: 'Acme canteen', categoryId: 'eating_out' },
    { ...SALARY, note: 'Acme', categoryId: 'bonus' },
  );
  const { categories, lastUsedId } = await home.read(getCategoryChoice, 'income');
  expect([categories[0].id, lastUsedId]).toEqual(['salary', 'bonus']);
  expect(await home.read(getCategoryChoice, 'expense')).toMatchObject({ lastUsedId: 'eating_out' });
  expect(await home.read(listNoteSuggestions, 'acme', 'income')).toEqual([
    { note: 'Acme', categoryId: 'bonus' },
  ]);
  expect(await home.read(listNoteSuggestions, 'acme', 'expense')).toMatchObject([{ note: 'Acme canteen' }]);
});
