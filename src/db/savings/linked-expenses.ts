import { eq } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import { found } from '@/domain/rule-error';

import type { Writer } from '../database';
import { saveExpense } from '../ledger/expenses';
import { restoreExpense } from '../ledger/trash';
import { cravings, jarMoves } from '../schema/savings';

/** Saves a record's one expense. An earlier one is reused, even from the trash, so Restore cannot make two. */
async function linkExpense(
  writer: Writer,
  table: typeof cravings | typeof jarMoves,
  id: string,
  expense: Expense,
): Promise<void> {
  const { db } = writer;
  const record = await db.select({ expenseId: table.expenseId }).from(table).where(eq(table.id, id)).get();
  const expenseId = found(record).expenseId ?? expense.id;
  await saveExpense(writer, { ...expense, id: expenseId });
  await restoreExpense(writer, expenseId);
  await db.update(table).set({ expenseId }).where(eq(table.id, id));
}

export const recordCravingExpense = (writer: Writer, cravingId: string, expense: Expense): Promise<void> =>
  linkExpense(writer, cravings, cravingId, { ...expense, source: 'craving' });

export const recordRewardExpense = (writer: Writer, moveId: string, expense: Expense): Promise<void> =>
  linkExpense(writer, jarMoves, moveId, { ...expense, source: 'reward' });
