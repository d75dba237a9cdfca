import { eq } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import { searchTextOf } from '@/utils/text';

import type { Writer } from '../database';
import { expenses } from '../schema/expenses';

export const expenseSearchText = ({ note }: Pick<Expense, 'note'>): string => searchTextOf(note);

/** Adds the expense, or changes the one with its id, which keeps its source. */
export async function saveExpense({ db, now }: Writer, expense: Expense): Promise<void> {
  const { id, source, amount, refund, categoryId, date, note } = expense;
  const fields = { amount, refund, categoryId, date, note, searchText: expenseSearchText(expense) };
  await db
    .insert(expenses)
    .values({ ...fields, id, source, createdAt: now })
    .onConflictDoUpdate({ target: expenses.id, set: fields });
}

/** Gives the id back, for Undo. */
export async function addExpense(writer: Writer, expense: Expense): Promise<string> {
  await saveExpense(writer, expense);
  return expense.id;
}

/** Takes back an expense that was only just made. It does not pass through the trash. */
export async function eraseExpense({ db }: Writer, id: string): Promise<void> {
  await db.delete(expenses).where(eq(expenses.id, id));
}
