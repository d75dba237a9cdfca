import fc from 'fast-check';

import { listOverBudgets, saveBudget } from '@/db/budgets/budgets';
import { sumEntries } from '@/db/ledger/entries';
import { updateSettings } from '@/db/settings';
import { getHomeSpending, getStats } from '@/db/stats/stats';
import { firstMonthIn } from '@/domain/bills/schedule';
import { paceOf } from '@/domain/budgets/pace';
import { entryFilterOf } from '@/domain/ledger/entry-filter';
import { monthsStartingOn } from '@/domain/months';
import { formatFor } from '@/i18n/format';
import { monthTitle, shortMonthName } from '@/i18n/month-text';
import { addDays, addMonths } from '@/utils/days';

import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';
import { spend } from '../../support/spending';

test('with 25, 3 January belongs to "25 Dec – 24 Jan"', () => {
  const months = monthsStartingOn(25);
  const format = formatFor(
    { locale: null, currency: 'GBP' },
    { tags: ['en-GB'], currency: 'GBP', firstWeekday: 1 },
    '2027-01-03',
  );
  expect(monthTitle(format, months, months.of('2027-01-03'))).toBe('25 Dec – 24 Jan');
  expect(monthTitle(format, months, '2026-10')).toBe('25 Oct – 24 Nov 2026');
  expect(monthTitle(format, monthsStartingOn(1), '2027-01')).toBe('January 2027');
  expect(shortMonthName(format, months, '2026-12')).toBe('Dec–Jan');
  expect(shortMonthName(format, monthsStartingOn(1), '2026-12')).toBe('Dec');
});

test('with 31, 2027’s begin on 31 January, 28 February and 31 March', () => {
  const starts = ['2027-01', '2027-02', '2027-03'].map((month) => monthsStartingOn(31).span(month).from);
  expect(starts).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test.each([
  [25, '2027-01-26', 1, '2027-02'],
  [25, '2027-01-26', 25, '2027-01'],
  [25, '2027-01-08', 25, '2026-12'],
  [31, '2027-03-01', 30, '2027-02'],
  [1, '2027-01-26', 1, '2027-01'],
])('with %i, a bill made on %s for day %i starts in %s', (start, today, day, first) => {
  const months = monthsStartingOn(start);
  expect(firstMonthIn(months.span(months.of(today)), day)).toBe(first);
});

test('whatever the starting day, every day is in exactly one month', () => {
  const property = fc.property(fc.integer({ min: 1, max: 31 }), fc.nat(800), (start, offset) => {
    const [months, day] = [monthsStartingOn(start), addDays('2027-01-01', offset)];
    const { from, to } = months.span(months.of(day));
    expect(from <= day && day <= to).toBe(true);
    expect(months.span(addMonths(months.of(day), 1)).from).toBe(addDays(to, 1));
  });
  fc.assert(property, runs(500));
});

test('changing the day rewrites no record, and every figure follows it', async () => {
  const home = await openHousehold();
  await home.write(saveBudget, 'groceries', 5);
  for (const [amount, day] of [
    [1, '2026-12-24'],
    [2, '2026-12-25'],
    [4, '2027-01-24'],
    [8, '2027-01-25'],
    [16, '2028-01-24'],
  ] as const) {
    await spend(home, amount, 'groceries', day);
  }
  const { settings, ...records } = await dump(home);
  await home.write(updateSettings, { monthStart: 25 });
  expect(await dump(home)).toMatchObject(records);

  expect(await home.read(getHomeSpending)).toMatchObject({
    total: 6,
    overview: { budgets: [{ limit: 5, spent: 6 }] },
  });
  expect(await home.read(getStats, { unit: 'month', month: '2026-12' })).toMatchObject({
    total: 6,
    change: 5,
    running: true,
  });
  expect(await home.read(getStats, { unit: 'year', month: '2027-06' })).toMatchObject({
    total: 24,
    running: false,
  });
  expect(await home.read(sumEntries, entryFilterOf(monthsStartingOn(25), { year: '2026' }))).toMatchObject({
    total: 7,
  });
  expect(await home.read(listOverBudgets, '2026-12', '2027-02')).toMatchObject([
    { month: '2026-12' },
    { month: '2027-01' },
  ]);
});

test('two days after payday, a budget is spread over the 29 days to the next', async () => {
  const home = await openHousehold({ now: '2027-01-27' });
  await home.write(updateSettings, { monthStart: 25 });
  await home.write(saveBudget, 'groceries', 58000);
  expect(paceOf((await home.read(getHomeSpending)).overview, '2027-01-27').leftPerDay).toBe(2000);
});
