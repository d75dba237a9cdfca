import { and, count, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { EntryFilter } from '@/domain/ledger/entry-filter';
import type { Entry, EntrySum, ListedEntry } from '@/domain/ledger/expense';
import { found } from '@/domain/rule-error';
import { foldKey } from '@/utils/text';

import type { Page, Reader } from '../database';
import { bothTotals, isLive, isTagged, liveBetween } from './sums';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

const { deletedOn, splitId, searchText, createdAt, ...shown } = getTableColumns(expenses);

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

async function conditionOf(
  { db }: Reader,
  { from, to, categoryId, tag }: EntryFilter,
): Promise<SQL | undefined> {
  const filed = and(liveBetween(from, to), categoryId ? eq(expenses.categoryId, categoryId) : undefined);
  if (!tag) return filed;

  // SQLite folds only ASCII, so the tag's spellings are picked out here.
  const used = await db.values<[string]>(sql`
    SELECT DISTINCT tag.value FROM ${expenses}, json_each(${expenses.tags}) AS tag
    WHERE ${isTagged} AND ${liveBetween(from, to)}`);
  const spellings = used.flat().filter((spelling) => foldKey(spelling) === foldKey(tag));
  const hasOne = sql`EXISTS (SELECT 1 FROM json_each(${expenses.tags}) WHERE ${inArray(sql`value`, spellings)})`;
  return and(filed, isTagged, hasOne);
}

/** A day's first entry carries the whole day's sums, which are right even when the page ends within that day. */
export async function listEntries(reader: Reader, page: Page, filter: EntryFilter): Promise<ListedEntry[]> {
  const { db } = reader;
  const passes = await conditionOf(reader, filter);
  const daysOnPage = db
    .select({ date: expenses.date })
    .from(expenses)
    .where(passes)
    .orderBy(desc(expenses.date))
    .limit(page.limit)
    .offset(page.offset);
  const [entries, days] = await Promise.all([
    entriesWhere(reader, page, passes),
    db
      .select({ date: expenses.date, ...bothTotals })
      .from(expenses)
      .where(and(passes, inArray(expenses.date, daysOnPage)))
      .groupBy(expenses.date),
  ]);
  const sumsOf = new Map(days.map(({ date, ...sums }) => [date, sums]));
  return entries.map((entry, index) =>
    entry.date === entries[index - 1]?.date ? entry : { ...entry, daySums: sumsOf.get(entry.date) },
  );
}

export async function sumEntries(reader: Reader, filter: EntryFilter): Promise<EntrySum> {
  const passes = await conditionOf(reader, filter);
  return found(
    await reader.db
      .select({ count: count(), ...bothTotals })
      .from(expenses)
      .where(passes)
      .get(),
  );
}
