import { desc, eq, sql } from 'drizzle-orm';

import type { AnyBudget } from '@/domain/budgets/budget';
import { limitsBetween, type Term, termIn, termsOf } from '@/domain/budgets/history';
import type { Category } from '@/domain/category';
import type { Money } from '@/domain/money';
import type { Months, Span } from '@/domain/months';
import { groupBy, sumOf } from '@/utils/collections';
import { addDays, type Day, type Month } from '@/utils/days';

import { type Reader, remembered } from '../database';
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

export const readHistories = remembered(async (reader): Promise<BudgetHistories> => {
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
});

type InForce = History & { term: Term };

/** What each category, or with null all, cost from its own day on. One pass over the index serves them all. */
const sumSince = remembered(({ db }, starts: [categoryId: string | null, from: Day][], to: Day) => {
  const [first = to] = starts.map(([, from]) => from).sort();
  const sums = starts.map(([categoryId, from]) => {
    const isOwn = categoryId ? eq(expenses.categoryId, categoryId) : sql`TRUE`;
    return netTotalWhere(from === first ? isOwn : sql`${isOwn} AND ${expenses.date} >= ${from}`);
  });
  return db.get<Money[]>(
    sql`SELECT ${sql.join(sums, sql`, `)} FROM ${expenses} WHERE ${liveBetween(first, to)}`,
  );
});

/** What each budget carries into a month. */
async function sumCarried(
  reader: Reader,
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
  if (carrying.length === 0) return new Map();

  const spent = await sumSince(
    reader,
    carrying.map(({ budget, from }) => [budget.category?.id ?? null, from]),
    addDays(months.span(month).from, -1),
  );
  return new Map(carrying.map(({ budget, allowed }, index) => [budget, allowed - (spent[index] ?? 0)]));
}

type Spending = [monthIndex: number, categoryId: string, total: Money];

const sumByMonthAndCategory = remembered(({ db }, spans: Span[]) =>
  db.values<Spending>(sql`
    SELECT span.key, ${expenses.categoryId}, ${netTotal}
    FROM json_each(${JSON.stringify(spans)}) AS span CROSS JOIN ${expenses}
    WHERE ${isLive} AND ${expenses.date} BETWEEN span.value ->> 'from' AND span.value ->> 'to' GROUP BY 1, 2`),
);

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
  const spending = await sumByMonthAndCategory(reader, [months.span(month)]);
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
    sumByMonthAndCategory(
      reader,
      shown.map((each) => months.span(each)),
    ),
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
