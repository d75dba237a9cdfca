import { and, count, eq, isNull, notExists, sql } from 'drizzle-orm';

import { fingerprintOf } from '@/domain/csv/identity';
import {
  categoriesIn,
  isIncluded,
  isNoted,
  kindIn,
  type Posting,
  postingsIn,
  type Preview,
  type Tally,
} from '@/domain/csv/preview';
import { isEntryRow } from '@/domain/csv/twins';
import { found } from '@/domain/rule-error';

import { saveCategory } from '../categories';
import type { Reader, Writer } from '../database';
import { insertMany } from '../insert-many';
import { beginsBetween } from './household';
import { saveExpenses } from '../ledger/expenses';
import { bothTotals, isLive } from '../ledger/sums';
import { changeRules, type FormerRules, replaceRules } from '../payees/rules';
import { bills } from '../schema/bills';
import { budgets } from '../schema/budgets';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';
import { importedRows } from '../schema/imports';

const ROWS_PER_STEP = 2500;

/** What an import did, for Undo. */
export interface Imported {
  id: string;
  rules: FormerRules;
  postings: Posting[];
}

export type ImportSum = Pick<Tally, 'expenses' | 'total' | 'incomes' | 'income'>;

const stands = async ({ db }: Reader, id: string): Promise<boolean> =>
  (await db.$count(importedRows, beginsBetween(importedRows.id, id))) > 0;

/** What is left in the ledger of an import, or null once it is undone. */
export async function sumImport(reader: Reader, id: string): Promise<ImportSum | null> {
  if (!(await stands(reader, id))) return null;
  const counts = {
    expenses: count(sql`nullif(${expenses.income}, 1)`),
    incomes: count(sql`nullif(${expenses.income}, 0)`),
  };
  const imported = and(beginsBetween(expenses.id, id), isLive);
  return found(
    await reader.db
      .select({ ...counts, ...bothTotals })
      .from(expenses)
      .where(imported)
      .get(),
  );
}

/** An entry that the user typed, split or gave another amount stays as it is, and gives false. */
async function post({ db }: Writer, { id, from, to }: Posting): Promise<boolean> {
  const untouched = [
    eq(expenses.amount, from),
    eq(expenses.source, 'import'),
    isNull(expenses.splitId),
    isNull(expenses.rate),
  ];
  const changed = await db
    .update(expenses)
    .set({ amount: to })
    .where(and(eq(expenses.id, id), ...untouched))
    .returning({ id: expenses.id });
  return changed.length > 0;
}

/** Null when it was done before. `onProgress` gets a share from 0 to 1. */
export async function importExpenses(
  writer: Writer,
  preview: Preview,
  onProgress: (share: number) => void,
): Promise<Imported | null> {
  if (await stands(writer, preview.id)) return null;
  for (const category of preview.addsCategories ? preview.newCategories : []) {
    await saveCategory(writer, category);
  }

  const categoryOf = categoriesIn(preview);
  const all = preview.rows
    .filter(isEntryRow)
    .filter((row) => isNoted(preview, row) || isIncluded(preview, row));
  for (let start = 0; start < all.length; start += ROWS_PER_STEP) {
    const rows = all.slice(start, start + ROWS_PER_STEP).map((row, index) => ({
      row,
      id: `${preview.id}-${start + index}`,
      added: !isNoted(preview, row),
      // Within a day, the ledger then keeps the file's order.
      createdAt: writer.now - all.length + start + index,
    }));
    await saveExpenses(
      writer,
      rows
        .filter(({ added }) => added)
        .map(({ row, id, createdAt }) => {
          const { date, amount, note, later } = row.expense;
          const kind = kindIn(preview, row);
          const filed = { refund: kind === 'refund', income: kind === 'income', categoryId: categoryOf(row) };
          return { id, date, amount, note, ...filed, ...later, source: 'import' as const, createdAt };
        }),
    );
    await insertMany(
      writer,
      importedRows,
      rows.map(({ row: { line, expense, twin }, id, added }) => ({
        id,
        ...fingerprintOf(line, expense, preview.decimals),
        pending: expense.pending,
        expenseId: added ? id : twin?.expenseId,
      })),
    );
    onProgress((start + rows.length) / all.length);
  }

  const postings: Posting[] = [];
  for (const posting of postingsIn(preview)) if (await post(writer, posting)) postings.push(posting);
  return { id: preview.id, rules: await changeRules(writer, preview.ruleChanges), postings };
}

/** Takes back all that an import did, but for those of its categories that something else has come to use. */
export async function undoImport(writer: Writer, { id, rules, postings }: Imported): Promise<void> {
  const { db } = writer;
  if (!(await stands(writer, id))) return;
  await db.delete(importedRows).where(beginsBetween(importedRows.id, id));
  await db
    .delete(expenses)
    .where(sql`${beginsBetween(expenses.id, id)} OR ${beginsBetween(expenses.splitId, id)}`);
  for (const posting of postings) await post(writer, { ...posting, from: posting.to, to: posting.from });
  await replaceRules(writer, rules);
  const unused = [expenses, bills, budgets].map((table) =>
    notExists(db.select().from(table).where(eq(table.categoryId, categories.id))),
  );
  await db.delete(categories).where(and(beginsBetween(categories.id, id), ...unused));
}
