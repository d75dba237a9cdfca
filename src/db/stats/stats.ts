import type { BudgetOverview } from '@/domain/budgets/pace';
import { SUGGESTION_MONTHS } from '@/domain/budgets/suggested-limit';
import type { Money } from '@/domain/money';
import { monthsUpTo, type Period, shifted, spanAround, spanOf, trendMonthsOf } from '@/domain/stats/period';
import { rankCategories, rankTags, type Stats } from '@/domain/stats/stats';
import { type MonthTotal, summarise, type Summary, totalsByMonth } from '@/domain/stats/totals';
import { addMonths } from '@/utils/days';

import { getBudgetOverview } from '../budgets/overview';
import type { Reader } from '../database';
import { isIncome } from '../ledger/sums';
import { getMonths } from '../months';
import { hasEntries, sumByCategory, sumByDay, sumByTag } from './sums';
import { sumResisted } from '../savings/resisted';

export async function getStats(reader: Reader, period: Period): Promise<Stats> {
  const months = await getMonths(reader);
  const span = spanOf(period, months);
  const shown = trendMonthsOf(period, months.of(reader.today));
  const spans = [spanOf(shifted(period, -1), months), ...shown.map((month) => months.span(month))];
  const [days, byCategory, byTag, hasIncome] = await Promise.all([
    sumByDay(reader, spanAround(spans)),
    sumByCategory(reader, span),
    sumByTag(reader, span),
    hasEntries(reader, isIncome),
  ]);
  const earned = byCategory.filter(({ category }) => category.scope === 'income');
  return {
    ...summarise(period, days, months, reader.today),
    period,
    span,
    hasIncome,
    trend: totalsByMonth(days, shown, months),
    ranking: rankCategories(byCategory.filter(({ category }) => category.scope === 'expense')),
    incomeRanking: rankCategories(earned.map((row) => ({ ...row, total: row.income }))),
    tags: rankTags(byTag),
    days: days.filter(({ day }) => day >= span.from && day <= span.to),
  };
}

export interface HomeSpending extends Summary, Pick<Stats, 'hasIncome'> {
  overview: BudgetOverview;
  resisted: Money;
  /** Whether the ledger has no entry at all. */
  empty: boolean;
}

export async function getHomeSpending(reader: Reader): Promise<HomeSpending> {
  const months = await getMonths(reader);
  const month = months.of(reader.today);
  const [days, resisted, overview, hasIncome] = await Promise.all([
    sumByDay(reader, months.span(addMonths(month, -1), month)),
    sumResisted(reader, months.span(month)),
    getBudgetOverview(reader),
    hasEntries(reader, isIncome),
  ]);
  return {
    ...summarise({ unit: 'month', month }, days, months, reader.today),
    overview,
    hasIncome,
    resisted: resisted.amount,
    empty: days.length === 0 && !(await hasEntries(reader)),
  };
}

/** What a category cost in each of the last full months, or with null all of them. */
export async function listRecentTotals(reader: Reader, categoryId: string | null): Promise<MonthTotal[]> {
  const months = await getMonths(reader);
  const last = addMonths(months.of(reader.today), -1);
  const days = await sumByDay(reader, months.span(addMonths(last, 1 - SUGGESTION_MONTHS), last), categoryId);
  return totalsByMonth(days, monthsUpTo(last, SUGGESTION_MONTHS), months);
}
