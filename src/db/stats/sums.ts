import { and, count, eq, type SQL, sql } from 'drizzle-orm';

import type { Category } from '@/domain/category';
import type { EntrySum } from '@/domain/ledger/expense';
import type { Span } from '@/domain/months';
import type { TagSum } from '@/domain/stats/stats';
import type { DayTotal } from '@/domain/stats/totals';

import type { Reader } from '../database';
import { bothTotals, incomeTotal, isLive, isTagged, liveBetween, netTotal } from '../ledger/sums';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

export const sumByDay = (
  { db }: Reader,
  { from, to }: Span,
  categoryId?: string | null,
): Promise<DayTotal[]> =>
  db
    .select({ day: expenses.date, ...bothTotals })
    .from(expenses)
    .where(and(liveBetween(from, to), categoryId ? eq(expenses.categoryId, categoryId) : undefined))
    .groupBy(expenses.date);

export function sumByCategory(
  { db }: Reader,
  { from, to }: Span,
): Promise<(EntrySum & { category: Category })[]> {
  // Joining one row for each category is cheaper than joining every entry.
  const sums = db
    .select({
      categoryId: expenses.categoryId,
      total: netTotal.as('total'),
      income: incomeTotal.as('earned'),
      count: count().as('count'),
    })
    .from(expenses)
    .where(liveBetween(from, to))
    .groupBy(expenses.categoryId)
    .as('sums');
  return db
    .select({ category: categories, total: sums.total, income: sums.income, count: sums.count })
    .from(sums)
    .innerJoin(categories, eq(categories.id, sums.categoryId));
}

/** One row for each spelling of a tag. */
export async function sumByTag({ db }: Reader, { from, to }: Span): Promise<TagSum[]> {
  const rows = await db.values<[string, number, number, number]>(sql`
    SELECT tag.value, count(*), ${netTotal}, ${incomeTotal} FROM ${expenses}, json_each(${expenses.tags}) AS tag
    WHERE ${isTagged} AND ${liveBetween(from, to)} GROUP BY tag.value`);
  return rows.map(([tag, entries, total, income]) => ({ tag, count: entries, total, income }));
}

/** Whether the ledger has a live entry, or one that meets a condition. */
export const hasEntries = async ({ db }: Reader, condition?: SQL): Promise<boolean> =>
  (await db.select({ date: expenses.date }).from(expenses).where(and(isLive, condition)).limit(1)).length > 0;
