import { desc, eq, sql } from 'drizzle-orm';

import type { AnyBudget } from '@/domain/budgets/budget';
import { limitsBetween, type Term, termIn, termsOf } from '@/domain/budgets/history';
import type { Category } from '@/domain/category';
import type { Money } from '@/domain/money';
import type { Months } from '@/domain/months';
import { groupBy, sumOf } from '@/utils/collections';
import { addDays, type Month } from '@/utils/days';

import type { Reader } from '../database';
import { isLive, liveBetween, netTotal, netTotalWhere } from '../ledger/sums';
import { getMonths } from '../months';
import { budgets } from '../schema/budgets';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

// What is carried over is never stored. It is the limits so far less the spending so far, so an
// entry that is added to an earlier month, or taken from it, is always allowed for.

interface History {
  category: Category | null;
  terms: Term[];
}

export interface BudgetHistories {
  months: Months;
  /** The total budget's first, then in the categories' order. */
  histories: History[];
}

export async function readHistories(reader: Reader): Promise<BudgetHistories> {
  const [months, rows] = await Promise.all([
    getMonths(reader),
    reader.db
      .select({ rule: budgets, category: categories })
      .from(budgets)
      .leftJoin(categories, eq(categories.id, budgets.categoryId))
      .orderBy(categories.sortOrder, desc(budgets.id)),
  ]);
  const histories = [...groupBy(rows, ({ rule }) => rule.categoryId).values()].map((own) => ({
    category: own[0]?.category ?? null,
    terms: termsOf(
      own.map(({ rule }) => rule),
      months,
      reader.today,
    ),
  }));
  return { months, histories };
}

type InForce = History & { term: Term };

/** What each budget carries into a month. One pass over the index serves them all, however many years it covers. */
async function sumCarried(
  { db }: Reader,
  months: Months,
  inForce: InForce[],
  month: Month,
): Promise<Map<InForce, Money>> {
  const carrying = inForce.flatMap((budget) => {
    const { carriedFrom, opening } = budget.term;
    if (!carriedFrom) return [];
    const allowed = opening + limitsBetween(budget.terms, carriedFrom, month);
    return { budget, allowed, from: months.span(carriedFrom).from };
  });
  const [first] = carrying.map(({ from }) => from).sort();
  if (!first) return new Map();

  const sums = carrying.map(({ budget: { category }, from }) => {
    const isOwn = category ? eq(expenses.categoryId, category.id) : sql`TRUE`;
    return netTotalWhere(sql`${isOwn} AND ${expenses.date} >= ${from}`);
  });
  const spent = await db.get<Money[]>(sql`
    SELECT ${sql.join(sums, sql`, `)} FROM ${expenses}
    WHERE ${liveBetween(first, addDays(months.span(month).from, -1))}`);
  return new Map(carrying.map(({ budget, allowed }, index) => [budget, allowed - (spent[index] ?? 0)]));
}

type Spending = [monthIndex: number, categoryId: string, total: Money];

const sumByMonthAndCategory = (
  { db }: Reader,
  months: Months,
  shown: readonly Month[],
): Promise<Spending[]> =>
  db.values(sql`
    SELECT span.key, ${expenses.categoryId}, ${netTotal}
    FROM json_each(${JSON.stringify(shown.map((month) => months.span(month)))}) AS span CROSS JOIN ${expenses}
    WHERE ${isLive} AND ${expenses.date} BETWEEN span.value ->> 'from' AND span.value ->> 'to' GROUP BY 1, 2`);

const spentOn = (category: Category | null, spending: readonly Spending[], monthIndex: number): Money =>
  sumOf(spending, ([index, id, total]) =>
    index === monthIndex && (!category || category.id === id) ? total : 0,
  );

/** Tells what a category cost in a month, or with null what all did. */
export async function readSpending(
  reader: Reader,
  months: Months,
  month: Month,
): Promise<(category: Category | null) => Money> {
  const spending = await sumByMonthAndCategory(reader, months, [month]);
  return (category) => spentOn(category, spending, 0);
}

/** The budgets of a month, and then of each of the `following` ones if their limits stay as they are. */
export async function readStandings(
  reader: Reader,
  { months, histories }: BudgetHistories,
  month: Month,
  following: readonly Month[] = [],
): Promise<(AnyBudget & { month: Month })[]> {
  const inForce = histories.flatMap((history) => {
    const term = termIn(history.terms, month);
    return term ? { ...history, term } : [];
  });
  if (inForce.length === 0) return [];

  const shown = [month, ...following];
  const [carries, spending] = await Promise.all([
    sumCarried(reader, months, inForce, month),
    sumByMonthAndCategory(reader, months, shown),
  ]);
  return shown.flatMap((shownMonth, monthIndex) =>
    inForce.map((budget) => {
      const { category, term } = budget;
      const spent = spentOn(category, spending, monthIndex);
      const [carryOver, carried] = [carries.has(budget), carries.get(budget) ?? 0];
      const limit = term.monthlyLimit + carried;
      if (carryOver) carries.set(budget, limit - spent);
      return {
        month: shownMonth,
        category,
        monthlyLimit: term.monthlyLimit,
        carryOver,
        carried,
        limit,
        spent,
      };
    }),
  );
}
