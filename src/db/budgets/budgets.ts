import { eq, gt, sql } from 'drizzle-orm';

import type { Budget } from '@/domain/budgets/budget';
import type { Category } from '@/domain/category';
import type { Money } from '@/domain/money';
import { monthSpan } from '@/domain/stats/period';
import { firstDayOf, lastDayOf, type Month } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { liveBetween, netTotal } from '../ledger/sums';
import { type Removed, removeRows } from '../removal';
import { budgets } from '../schema/budgets';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';
import { spendingByCategory } from '../stats/spending-by-category';

/** Every budget with what the month has spent of it, in the categories' order. */
export function listBudgets({ db }: Reader, month: Month): Promise<Budget[]> {
  const spending = spendingByCategory(monthSpan(month));
  return db
    .select({
      category: categories,
      limit: budgets.monthlyLimit,
      spent: sql<Money>`coalesce(${spending.total}, 0)`,
    })
    .from(budgets)
    .innerJoin(categories, eq(categories.id, budgets.categoryId))
    .leftJoin(spending, eq(spending.categoryId, budgets.categoryId))
    .orderBy(categories.sortOrder);
}

/** The budgets that are over their limit, month by month. */
export function listOverBudgets(
  { db }: Reader,
  from: Month,
  to: Month,
): Promise<{ month: Month; category: Category }[]> {
  const month = sql<Month>`substr(${expenses.date}, 1, 7)`;
  return db
    .select({ month, category: categories })
    .from(expenses)
    .innerJoin(budgets, eq(budgets.categoryId, expenses.categoryId))
    .innerJoin(categories, eq(categories.id, budgets.categoryId))
    .where(liveBetween(firstDayOf(from), lastDayOf(to)))
    .groupBy(month, categories.id)
    .having(gt(netTotal, budgets.monthlyLimit))
    .orderBy(month, categories.sortOrder);
}

export async function saveBudget({ db }: Writer, categoryId: string, monthlyLimit: Money): Promise<void> {
  await db
    .insert(budgets)
    .values({ categoryId, monthlyLimit })
    .onConflictDoUpdate({ target: budgets.categoryId, set: { monthlyLimit } });
}

export const deleteBudget = (
  writer: Writer,
  { id }: Pick<Category, 'id' | 'name'>,
): Promise<Removed | null> => removeRows(writer, [budgets, eq(budgets.categoryId, id)]);
