import { and, between, count, eq, max, ne, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { UNCATEGORIZED } from '@/constants/categories';
import { sorterOf } from '@/domain/csv/categories';
import { categoriesOf, expensesOf, type Preview } from '@/domain/csv/preview';
import type { Recorded } from '@/domain/csv/recorded';
import type { Money } from '@/domain/money';
import { found } from '@/domain/rule-error';
import type { Day } from '@/utils/days';

import { saveCategory } from '../categories';
import type { Reader, Writer } from '../database';
import { saveExpenses } from '../ledger/expenses';
import { isLive, liveBetween, netTotal } from '../ledger/sums';
import { bills } from '../schema/bills';
import { budgets } from '../schema/budgets';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

const ROWS_PER_STEP = 2500;

/** Text from what begins with `first` to what begins with `last`. A tilde sorts after all that can follow. */
const beginsBetween = (column: SQLiteColumn, first: string, last = first): SQL =>
  between(column, first, `${last}~`);

/** The live expenses of those days, and whatever a file brought for them, even if since edited or trashed. */
export async function listRecorded({ db }: Reader, from: Day, to: Day): Promise<Recorded[]> {
  const { date, amount, refund, note, source, importKey } = expenses;
  return db
    .select({ date, amount, refund, note, source, importKey })
    .from(expenses)
    .where(or(liveBetween(from, to), beginsBetween(importKey, from, to)));
}

/** The category that each note last had, by the note's search text. */
export async function listCategoriesByNote({ db }: Reader): Promise<Map<string, string>> {
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  const latest = max(sql`${expenses.date} || ${expenses.createdAt}`);
  const rows = await db
    .select({ note: expenses.searchText, categoryId: expenses.categoryId, latest })
    .from(expenses)
    .where(and(isLive, ne(expenses.searchText, ''), ne(expenses.categoryId, UNCATEGORIZED)))
    .groupBy(expenses.searchText);
  return new Map(rows.map(({ note, categoryId }) => [note, categoryId]));
}

/** What is left in the ledger of an import. */
export async function sumImport({ db }: Reader, id: string): Promise<{ count: number; total: Money }> {
  const imported = and(beginsBetween(expenses.id, id), isLive);
  return found(await db.select({ count: count(), total: netTotal }).from(expenses).where(imported).get());
}

/** Gives the import's id, for Undo, or null when it was done before. `onProgress` gets a share from 0 to 1. */
export async function importExpenses(
  writer: Writer,
  preview: Preview,
  onProgress: (share: number) => void,
): Promise<string | null> {
  if ((await writer.db.$count(expenses, beginsBetween(expenses.id, preview.id))) > 0) return null;
  for (const category of preview.addsCategories ? preview.newCategories : []) {
    await saveCategory(writer, category);
  }

  const read = expensesOf(preview);
  const categoryOf = sorterOf(categoriesOf(preview));
  for (let start = 0; start < read.length; start += ROWS_PER_STEP) {
    const rows = read.slice(start, start + ROWS_PER_STEP).map((expense, index) => ({
      ...expense,
      id: `${preview.id}-${start + index}`,
      categoryId: categoryOf(expense) ?? UNCATEGORIZED,
      source: 'import' as const,
      // Within a day, the ledger then keeps the file's order.
      createdAt: writer.now - read.length + start + index,
    }));
    await saveExpenses(writer, rows);
    onProgress((start + rows.length) / read.length);
  }
  return preview.id;
}

/** Takes back an import's expenses, and those of its categories that nothing else has come to use. */
export async function undoImport({ db }: Writer, id: string): Promise<void> {
  await db.delete(expenses).where(beginsBetween(expenses.id, id));
  const unused = [expenses, bills, budgets].map((table) =>
    notExists(db.select().from(table).where(eq(table.categoryId, categories.id))),
  );
  await db.delete(categories).where(and(beginsBetween(categories.id, id), ...unused));
}
