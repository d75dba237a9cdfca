import fc from 'fast-check';

import { listBudgets, listOverBudgets, saveBudget } from '@/db/budgets/budgets';
import { trashExpense } from '@/db/ledger/trash';
import { getHomeSpending, getStats } from '@/db/stats/stats';
import { paceOf } from '@/domain/budgets/pace';
import { monthsStartingOn } from '@/domain/months';
import { formatFor } from '@/i18n/format';
import { i18n, switchLanguage } from '@/i18n/i18n';
import { reportText } from '@/i18n/stats-text';

import { openHousehold } from '../../support/household';
import { runs } from '../../support/property';
import { spend } from '../../support/spending';

const NAMES = { groceries: 'Groceries', transport: 'Transport', housing: 'Housing', gifts: 'Gifts' };
const DECIMALS = { JPY: 0, EUR: 2, KWD: 3 };

const day = fc
  .integer({ min: 0, max: 150 })
  .map((offset) => new Date(Date.UTC(2027, 10, 1 + offset)).toISOString().slice(0, 10));
const amount = fc.oneof(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 1, max: 100_000_000_000 }));
const category = fc.constantFrom(...Object.keys(NAMES));
const seldom = fc.constantFrom(false, false, false, true);

const household = fc.record({
  today: day,
  currency: fc.constantFrom(...Object.keys(DECIMALS)),
  limits: fc.dictionary(category, amount),
  entries: fc.array(fc.record({ day, amount, category, refund: seldom, trashed: seldom }), {
    maxLength: 60,
    size: 'max',
  }),
});

const sum = (entries) => entries.reduce((total, entry) => total + (entry.refund ? -1 : 1) * entry.amount, 0);

/** The amount on a report's line, read back into minor units. */
function reported(report, label, decimals) {
  const line = report.split('\n').find((text) => text.startsWith(`${label}: `));
  const [, minus, whole, fraction = ''] = /: (-?)\D*([\d,]+)(?:\.(\d+))?/.exec(line);
  expect(fraction).toHaveLength(decimals);
  return Number(minus + whole.replaceAll(',', '') + fraction);
}

test('Stats, Budgets, Home and the report all agree with a plain sum', async () => {
  switchLanguage('en');
  const property = fc.asyncProperty(household, async ({ today, currency, limits, entries }) => {
    const home = await openHousehold({ now: today, currency });
    for (const [id, limit] of Object.entries(limits)) await home.write(saveBudget, id, limit);
    for (const entry of entries) {
      const id = await spend(home, sum([entry]), entry.category, entry.day);
      if (entry.trashed) await home.write(trashExpense, id);
    }

    const month = today.slice(0, 7);
    const format = formatFor({ locale: 'en', currency }, home.services.locale(), today);
    const live = (prefix, id?) =>
      entries.filter(
        (entry) =>
          !entry.trashed && entry.day.startsWith(prefix) && entry.category === (id ?? entry.category),
      );

    for (const [unit, viewed, prefix, before] of [
      ['month', '2028-01', '2028-01', '2027-12'],
      ['month', month, month, new Date(Date.parse(`${month}-01`) - 1).toISOString().slice(0, 7)],
      ['year', '2028-02', '2028', '2027'],
    ] as const) {
      const stats = await home.read(getStats, { unit, month: viewed });
      const report = reportText(i18n.t, format, monthsStartingOn(1), stats);
      const [total, last] = [sum(live(prefix)), sum(live(before))];

      expect(stats.total).toBe(total);
      expect(reported(report, 'Total', DECIMALS[currency])).toBe(total);
      expect(stats.change).toBe(last > 0 && prefix <= today ? (total - last) / last : null);
      expect(stats.days).toEqual(
        [...new Set(live(prefix).map((entry) => entry.day))]
          .sort()
          .map((day) => ({ day, total: sum(live(day)), income: 0 })),
      );
      for (const bar of stats.trend) expect(bar.total).toBe(sum(live(bar.month)));

      expect(stats.ranking).toHaveLength(new Set(live(prefix).map((entry) => entry.category)).size);
      for (const {
        category: { id },
        ...row
      } of stats.ranking) {
        expect(row).toMatchObject({ total: sum(live(prefix, id)), count: live(prefix, id).length });
        expect(reported(report, `- ${NAMES[id]}`, DECIMALS[currency])).toBe(row.total);
        expect(row.share >= 0 && row.share <= 1).toBe(true);
      }
    }

    const hero = await home.read(getHomeSpending);
    expect(hero.total).toBe(sum(live(month)));
    expect(Math.abs(hero.dailyAverage - hero.total / Number(today.slice(8)))).toBeLessThanOrEqual(0.5);

    const budgeted = Object.keys(NAMES).filter((id) => id in limits);
    const budgets = await home.read(listBudgets, month);
    expect(budgets.map(({ spent }) => spent)).toEqual(budgeted.map((id) => sum(live(month, id))));
    expect(paceOf(hero.overview, today).spent).toBe(sum(budgeted.flatMap((id) => live(month, id))));
    expect((await home.read(listOverBudgets, month, month)).map((over) => over.category.id)).toEqual(
      budgeted.filter((id) => sum(live(month, id)) > limits[id]),
    );
  });
  await fc.assert(property, runs(30));
}, 600_000);
