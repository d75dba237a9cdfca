import { and, count, desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { EntryFilter } from '@/domain/ledger/entry-filter';
import type { Entry, EntrySum, ListedEntry } from '@/domain/ledger/expense';
import { found } from '@/domain/rule-error';

import type { Page, Reader } from '../database';
import { isLive, liveBetween, netTotal } from './sums';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

const { deletedOn, importKey, searchText, createdAt, ...shown } = getTableColumns(expenses);

/** Those of an `Expense`. */
export const expenseColumns = shown;

export const entryColumns = {
  ...expenseColumns,
  category: { id: categories.id, name: categories.name, icon: categories.icon },
};

export const itsCategory = eq(categories.id, expenses.categoryId);

/** The live entries that meet a condition, the newest first. */
export const entriesWhere = ({ db }: Reader, page: Page, condition: SQL | undefined): Promise<Entry[]> =>
  db
    .select(entryColumns)
    .from(expenses)
    .innerJoin(categories, itsCategory)
    .where(and(isLive, condition))
    .orderBy(desc(expenses.date), desc(expenses.createdAt))
    .limit(page.limit)
    .offset(page.offset);

const passes = ({ from, to, categoryId }: EntryFilter): SQL | undefined =>
  and(liveBetween(from, to), categoryId ? eq(expenses.categoryId, categoryId) : undefined);

/** A day's first entry carries the whole day's total, which is right even when the page ends within that day. */
export async function listEntries(reader: Reader, page: Page, filter: EntryFilter): Promise<ListedEntry[]> {
  const { db } = reader;
  const daysOnPage = db
    .select({ date: expenses.date })
    .from(expenses)
    .where(passes(filter))
    .orderBy(desc(expenses.date))
    .limit(page.limit)
    .offset(page.offset);
  const [entries, days] = await Promise.all([
    entriesWhere(reader, page, passes(filter)),
    db
      .select({ date: expenses.date, total: netTotal })
      .from(expenses)
      .where(and(passes(filter), inArray(expenses.date, daysOnPage)))
      .groupBy(expenses.date),
  ]);
  const totals = new Map(days.map(({ date, total }) => [date, total]));
  return entries.map((entry, index) =>
    entry.date === entries[index - 1]?.date ? entry : { ...entry, dayTotal: totals.get(entry.date) },
  );
}

export async function sumEntries({ db }: Reader, filter: EntryFilter): Promise<EntrySum> {
  return found(
    await db.select({ count: count(), total: netTotal }).from(expenses).where(passes(filter)).get(),
  );
}
