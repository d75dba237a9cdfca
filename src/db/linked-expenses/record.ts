import { eq } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import type { Money } from '@/domain/money';
import { found, RuleError } from '@/domain/rule-error';
import type { Day } from '@/utils/days';

import { among } from '../conditions';
import type { Writer } from '../database';
import { followExpenses } from './follow';
import { listParts, liveAmong, type Part } from './parts';
import { amendExpense, saveExpenses } from '../ledger/expenses';
import { trashExpenses } from '../ledger/trash';
import { reinsert } from '../reinsert';
import { type Removed, restoreRows } from '../removal';
import { keepingBalances } from '../savings/balances';
import { expenses } from '../schema/expenses';
import { repairs } from '../schema/repairs';
import { cravings, jarMoves } from '../schema/savings';

// The record's half of the rule in `follow.ts`: what is done to a record is done to its expense.

/** Sends the expenses of records that were taken back to the trash. Gives those for Undo, or null if there were none. */
export async function trashLinked(writer: Writer, expenseIds: readonly string[]): Promise<string[] | null> {
  if (expenseIds.length === 0) return null;
  const ids = (await listParts(writer, expenseIds)).map(({ id }) => id);
  return trashExpenses(writer, ids);
}

/** What a record says it cost, and on which day if it keeps that. */
interface Cost {
  amount: Money | null;
  date?: Day | null;
}

/** Carries an edit of a record over to its expense. With no amount left, that goes to the trash. */
export async function amendLinked(
  writer: Writer,
  expenseId: string | null,
  before: Cost,
  after: Cost,
): Promise<void> {
  const [repriced, moved] = [after.amount !== before.amount, after.date !== before.date];
  if (expenseId === null || !(repriced || moved)) return;
  if (repriced && !after.amount) return void (await trashLinked(writer, [expenseId]));

  const live = liveAmong(await listParts(writer, [expenseId]));
  if (repriced && live.length > 1) throw new RuleError('linked.split');
  for (const { id, amount, date } of live) {
    await amendExpense(writer, id, {
      amount: (repriced && after.amount) || amount,
      date: (moved && after.date) || date,
    });
  }
}

/** Deletes these expenses with all their parts, so that one which is replaced cannot be restored as a second. */
export async function eraseLinked(writer: Writer, expenseIds: readonly string[]): Promise<Part[]> {
  if (expenseIds.length === 0) return [];
  const ids = (await listParts(writer, expenseIds)).map(({ id }) => id);
  return writer.db.delete(expenses).where(among(expenses.id, ids)).returning();
}

/** The records whose expense is offered after the fact, and their fields that then follow it. */
const OFFERS = {
  repair: { table: repairs, fields: { cost: repairs.cost } },
  craving: { table: cravings, fields: { price: cravings.price, decidedOn: cravings.decidedOn } },
  reward: { table: jarMoves, fields: { amount: jarMoves.amount, date: jarMoves.date } },
};

export interface Recorded {
  source: keyof typeof OFFERS;
  id: string;
  expenseId: string;
  /** The record's link, and the fields that follow it, as they were. */
  before: { expenseId: string | null };
  replaced: Part[];
}

/** Gives a record its one expense, in place of any in the trash. Null if it has one in the ledger. */
export async function recordLinked(
  writer: Writer,
  source: Recorded['source'],
  id: string,
  expense: Expense,
): Promise<Recorded | null> {
  const { db } = writer;
  const { table, fields } = OFFERS[source];
  const selected = db.select({ ...fields, expenseId: table.expenseId }).from(table);
  const before = found(await selected.where(eq(table.id, id)).get());
  const earlier = before.expenseId === null ? [] : [before.expenseId];
  if (liveAmong(await listParts(writer, earlier)).length > 0) return null;

  const replaced = await eraseLinked(writer, earlier);
  await saveExpenses(writer, [{ ...expense, source }]);
  await db.update(table).set({ expenseId: expense.id }).where(eq(table.id, id));
  await followExpenses(writer, [expense.id]);
  return { source, id, expenseId: expense.id, before, replaced };
}

export async function undoRecorded(writer: Writer, recorded: Recorded): Promise<void> {
  const { source, id, expenseId, before, replaced } = recorded;
  const { table } = OFFERS[source];
  if ((await eraseLinked(writer, [expenseId])).length === 0) return;
  await reinsert(writer, expenses, replaced);
  await keepingBalances(writer, () => writer.db.update(table).set(before).where(eq(table.id, id)));
}

/** Undoes the deletion of records, whose expenses stayed in the ledger and may have changed there. */
export async function restoreRecords(writer: Writer, removed: Removed): Promise<void> {
  await restoreRows(writer, removed);
  const links = removed.flatMap(({ rows }) => rows.map(({ expenseId }) => expenseId));
  await followExpenses(
    writer,
    links.filter((id) => typeof id === 'string'),
  );
}
