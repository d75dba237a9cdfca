import { eq } from 'drizzle-orm';

import { type Expense, PAID_AT_HOME, refundAfterEdit } from '@/domain/ledger/expense';
import { found } from '@/domain/rule-error';

import { insertMany } from '../insert-many';
import { expenseColumns } from './entries';
import { limitingRefunds } from './refunds';
import type { Reader, Writer } from '../database';
import { followExpenses } from '../linked-expenses/follow';
import { withOddCents } from '../people/odd-cents';
import { expenses } from '../schema/expenses';
import { searchTextFor } from '../schema/traits';

/** An expense, and what only the one that adds it can say. */
type Recorded = Expense & Partial<Pick<typeof expenses.$inferInsert, 'splitId' | 'createdAt'>>;

const getExpense = async ({ db }: Reader, id: string): Promise<Expense> =>
  found(await db.select(expenseColumns).from(expenses).where(eq(expenses.id, id)).get());

/** The one writer of expenses. It adds each, or replaces the one with its id, which keeps its source. */
export async function saveExpenses(writer: Writer, saved: readonly Recorded[]): Promise<void> {
  const { id, source, ...editable } = expenseColumns;
  const rows = (await withOddCents(writer, saved)).map((expense) => ({
    createdAt: writer.now,
    ...expense,
    searchText: searchTextFor(expenses, { note: expense.note, tags: expense.tags ?? null }),
  }));
  await insertMany(writer, expenses, rows, [...Object.values(editable), expenses.searchText]);
}

export const saveExpense = (writer: Writer, expense: Expense): Promise<void> =>
  limitingRefunds(writer, [expense.id, expense.refundOf], () => saveExpenses(writer, [expense]));

/** Gives the id back, for Undo. */
export async function addExpense(writer: Writer, expense: Expense): Promise<string> {
  await limitingRefunds(writer, [expense.refundOf], () => saveExpenses(writer, [expense]));
  return expense.id;
}

/** An edit in the ledger, which its refunds and any record that made the expense then follow. */
export async function editExpense(writer: Writer, expense: Expense): Promise<void> {
  const refunds = await writer.db
    .select(expenseColumns)
    .from(expenses)
    .where(eq(expenses.refundOf, expense.id));
  const before = refunds.length > 0 && !expense.income && (await getExpense(writer, expense.id));
  await saveExpense(writer, expense);
  if (before) {
    const after = await getExpense(writer, expense.id);
    await saveExpenses(
      writer,
      refunds.map((refund) => refundAfterEdit(refund, before, after)),
    );
  }
  await followExpenses(writer, [expense.id]);
}

/** Changes some fields of an expense and keeps the others. A new amount drops the one paid abroad. */
export async function amendExpense(
  writer: Writer,
  id: string,
  changes: Partial<Pick<Expense, 'amount' | 'date' | 'note' | 'categoryId'>>,
): Promise<void> {
  const stored = await getExpense(writer, id);
  const amended = { ...stored, ...changes };
  await saveExpense(writer, amended.amount === stored.amount ? amended : { ...amended, ...PAID_AT_HOME });
}

/** Takes back an expense that was only just made. It does not pass through the trash. */
export async function eraseExpense({ db }: Writer, id: string): Promise<void> {
  await db.delete(expenses).where(eq(expenses.id, id));
}
