import { and, eq } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import { found } from '@/domain/rule-error';

import type { Writer } from '../database';
import { saveExpense } from '../ledger/expenses';
import { isLive } from '../ledger/sums';
import { expenses } from '../schema/expenses';
import { cravings, jarMoves } from '../schema/savings';

/** Saves a record's expense. It never gets a second live one: the first is changed instead. */
async function linkExpense(
  writer: Writer,
  table: typeof cravings | typeof jarMoves,
  id: string,
  expense: Expense,
): Promise<void> {
  const { liveId } = found(
    await writer.db
      .select({ liveId: expenses.id })
      .from(table)
      .leftJoin(expenses, and(eq(expenses.id, table.expenseId), isLive))
      .where(eq(table.id, id))
      .get(),
  );
  const expenseId = liveId ?? expense.id;
  await saveExpense(writer, { ...expense, id: expenseId });
  await writer.db.update(table).set({ expenseId }).where(eq(table.id, id));
}

export const recordCravingExpense = (writer: Writer, cravingId: string, expense: Expense): Promise<void> =>
  linkExpense(writer, cravings, cravingId, { ...expense, source: 'craving' });

export const recordRewardExpense = (writer: Writer, moveId: string, expense: Expense): Promise<void> =>
  linkExpense(writer, jarMoves, moveId, { ...expense, source: 'reward' });
