import { listBudgets, saveBudget } from '@/db/budgets/budgets';
import { trashExpense } from '@/db/ledger/trash';
import { getHomeSpending, getStats } from '@/db/stats/stats';
import { trendMonthsOf } from '@/domain/stats/period';
import { shadeDays } from '@/domain/stats/stats';

import { openHousehold } from '../../support/household';
import { planOf, statementsOf } from '../../support/query-plans';
import { spend } from '../../support/spending';

const month = (home, name = '2027-01') => home.read(getStats, { unit: 'month', month: name });

test('an empty ledger has zeros and no change', async () => {
  const home = await openHousehold();
  const stats = await month(home);
  expect(stats).toMatchObject({ total: 0, dailyAverage: 0, change: null, changeSoFar: null, ranking: [] });
  expect(stats.trend.map(({ total }) => total)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(await home.read(getHomeSpending)).toMatchObject({ total: 0, resisted: 0, empty: true });

  await spend(home, 100, 'gifts', '2020-05-05');
  expect(await home.read(getHomeSpending)).toMatchObject({ total: 0, empty: false });
});

test('a refund lowers its category and month, and the trash counts for nothing', async () => {
  const home = await openHousehold();
  await spend(home, 3000);
  await spend(home, -1000);
  await home.write(trashExpense, await spend(home, 9900));
  expect(await month(home)).toMatchObject({ total: 2000, ranking: [{ total: 2000, count: 2, share: 1 }] });
});

test('the running month is set against all of the last, and against its same days', async () => {
  const home = await openHousehold();
  await spend(home, 10000, 'groceries', '2026-12-08');
  await spend(home, 21000, 'groceries', '2026-12-09');
  await spend(home, 15500);
  expect(await month(home)).toMatchObject({ change: -0.5, changeSoFar: 0.55, dailyAverage: 1938 });
  expect(await month(home, '2026-12')).toMatchObject({ running: false, change: null, dailyAverage: 1000 });
  expect(await month(home, '2027-02')).toMatchObject({ running: false, dailyAverage: null });
});

test('on 31 March the same days of February are all of it', async () => {
  const home = await openHousehold({ now: '2027-03-31' });
  await spend(home, 100, 'groceries', '2027-02-28');
  await spend(home, 300, 'groceries', '2027-03-01');
  expect(await month(home, '2027-03')).toMatchObject({ changeSoFar: 2 });
});

test('a month that refunds took below zero has no shares, and is nothing to compare with', async () => {
  const home = await openHousehold();
  await spend(home, -3100, 'gifts', '2026-12-02');
  await spend(home, 500);
  expect(await month(home, '2026-12')).toMatchObject({ dailyAverage: -100, ranking: [{ share: 0 }] });
  expect(await month(home)).toMatchObject({ change: null, changeSoFar: null });
});

test('a year has twelve bars and is set against the year before', async () => {
  const home = await openHousehold({ now: '2028-02-29' });
  await spend(home, 1000, 'gifts', '2027-02-28');
  await spend(home, 11000, 'gifts', '2027-03-01');
  await spend(home, 6000, 'gifts', '2028-02-29');
  const year = await home.read(getStats, { unit: 'year', month: '2028-07' });
  expect(year).toMatchObject({ total: 6000, dailyAverage: 100, change: -0.5, changeSoFar: 5 });
  expect(year.trend.map(({ total }) => total)).toEqual([0, 6000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test.each([
  ['2027-01', '2026-08', '2027-01'],
  ['2026-08', '2026-08', '2027-01'],
  ['2026-07', '2026-02', '2026-07'],
  ['2027-03', '2026-10', '2027-03'],
])('the bars of %s run from %s to %s', (viewed, first, last) => {
  const months = trendMonthsOf({ unit: 'month', month: viewed }, '2027-01');
  expect([months.length, months[0], months.at(-1)]).toEqual([6, first, last]);
});

test('the rent does not bleach the calendar', () => {
  const days = [125000, 800, 2000, 4500, 1500, -300].map((total, index) => ({
    day: `2027-01-0${index + 1}`,
    total,
  }));
  const shades = [...shadeDays(days).values()].map(({ shade }) => shade);
  expect(shades).toEqual(['heavy', 'light', 'light', 'medium', 'light', 'none']);
});

test('a month or year that has not begun is not down by 100%', async () => {
  const home = await openHousehold();
  await spend(home, 500);
  for (const period of [
    { unit: 'month', month: '2027-02' },
    { unit: 'year', month: '2028-01' },
  ]) {
    expect(await home.read(getStats, period)).toMatchObject({ change: null, changeSoFar: null });
  }
});

test('every sum reads only a range of an index', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 500, true);
  await spend(home, 100);
  expect(await statementsOf(home, () => month(home))).toHaveLength(5);

  const plan = await planOf(home, () =>
    Promise.all([month(home), home.read(getHomeSpending), home.read(listBudgets, '2027-01')]),
  );
  const steps = plan.filter((step) => / expenses /.test(`${step} `) && !step.includes('expenses_earned'));
  expect(steps).toHaveLength(6);
  for (const step of steps) expect(step).toMatch(/^SEARCH .* COVERING INDEX .*date>\? AND date<\?/);
});
