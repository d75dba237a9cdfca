import { and, eq } from 'drizzle-orm';

import type { BudgetOverview } from '@/domain/budgets/pace';
import { SUGGESTION_MONTHS } from '@/domain/budgets/suggested-limit';
import type { Money } from '@/domain/money';
import {
  monthSpan,
  monthsUpTo,
  type Period,
  shifted,
  type Span,
  spanAround,
  spanOf,
  trendMonthsOf,
} from '@/domain/stats/period';
import { rankCategories, type Stats } from '@/domain/stats/stats';
import {
  type DayTotal,
  type MonthTotal,
  summarise,
  type Summary,
  totalsByMonth,
} from '@/domain/stats/totals';
import { addMonths, monthOf } from '@/utils/days';

import { getBudgetOverview } from '../budgets/overview';
import type { Reader } from '../database';
import { spendingByCategory } from './spending-by-category';
import { isLive, liveBetween, netTotal } from '../ledger/sums';
import { sumResisted } from '../savings/resisted';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

const sumByDay = ({ db }: Reader, { from, to }: Span, categoryId?: string): Promise<DayTotal[]> =>
  db
    .select({ day: expenses.date, total: netTotal })
    .from(expenses)
    .where(and(liveBetween(from, to), categoryId ? eq(expenses.categoryId, categoryId) : undefined))
    .groupBy(expenses.date);

async function getRanking({ db }: Reader, span: Span): Promise<Stats['ranking']> {
  const spending = spendingByCategory(span);
  return rankCategories(
    await db
      .select({ category: categories, total: spending.total, count: spending.count })
      .from(spending)
      .innerJoin(categories, eq(categories.id, spending.categoryId)),
  );
}

export async function getStats(reader: Reader, period: Period): Promise<Stats> {
  const span = spanOf(period);
  const months = trendMonthsOf(period, reader.today);
  const startOfPeriodBefore = monthOf(spanOf(shifted(period, -1)).from);
  const [days, ranking] = await Promise.all([
    sumByDay(reader, spanAround([startOfPeriodBefore, ...months])),
    getRanking(reader, span),
  ]);
  return {
    ...summarise(period, days, reader.today),
    period,
    trend: totalsByMonth(days, months),
    ranking,
    days: days.filter(({ day }) => day >= span.from && day <= span.to),
  };
}

const hasEntries = async ({ db }: Reader): Promise<boolean> =>
  (await db.select({ date: expenses.date }).from(expenses).where(isLive).limit(1)).length > 0;

export interface HomeSpending extends Summary, BudgetOverview {
  resisted: Money;
  /** Whether the ledger has no entry at all. */
  empty: boolean;
}

export async function getHomeSpending(reader: Reader): Promise<HomeSpending> {
  const { today } = reader;
  const month = monthOf(today);
  const [days, resisted, overview] = await Promise.all([
    sumByDay(reader, monthSpan(addMonths(month, -1), month)),
    sumResisted(reader, monthSpan(month)),
    getBudgetOverview(reader),
  ]);
  return {
    ...overview,
    ...summarise({ unit: 'month', month }, days, today),
    resisted: resisted.amount,
    empty: days.length === 0 && !(await hasEntries(reader)),
  };
}

/** What a category cost in each of the last full months. */
export async function listRecentTotals(reader: Reader, categoryId: string): Promise<MonthTotal[]> {
  const months = monthsUpTo(addMonths(monthOf(reader.today), -1), SUGGESTION_MONTHS);
  return totalsByMonth(await sumByDay(reader, spanAround(months), categoryId), months);
}
