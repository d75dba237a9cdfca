import { and, desc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';

import { oldestKeptDay, type TrashedEntry } from '@/domain/ledger/trash';
import { found } from '@/domain/rule-error';
import type { Day } from '@/utils/days';

import { among } from '../conditions';
import type { Page, Reader, Writer } from '../database';
import { entryColumns, itsCategory } from './entries';
import { limitingRefunds } from './refunds';
import { isLive } from './sums';
import { followExpenses } from '../linked-expenses/follow';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

const isTrashed = isNotNull(expenses.deletedOn);

/** The last deleted first, and none that only awaits its purge. */
export const listTrash = ({ db, today }: Reader, page: Page): Promise<TrashedEntry[]> =>
  db
    .select({ ...entryColumns, deletedOn: sql<Day>`${expenses.deletedOn}` })
    .from(expenses)
    .innerJoin(categories, itsCategory)
    .where(gte(expenses.deletedOn, oldestKeptDay(today)))
    .orderBy(desc(expenses.deletedOn), desc(expenses.date), expenses.id)
    .limit(page.limit)
    .offset(page.offset);

/** Gives the ids of those that were live, for Undo, or null if none was. */
export async function trashExpenses(writer: Writer, ids: readonly string[]): Promise<string[] | null> {
  const trashed = await writer.db
    .update(expenses)
    .set({ deletedOn: writer.today })
    .where(and(among(expenses.id, ids), isLive))
    .returning({ id: expenses.id });
  await followExpenses(writer, ids);
  return trashed.length > 0 ? trashed.map(({ id }) => id) : null;
}

/** Gives the id back, for Undo. */
export async function trashExpense(writer: Writer, id: string): Promise<string> {
  await trashExpenses(writer, [id]);
  return id;
}

export async function restoreExpenses(writer: Writer, ids: readonly string[]): Promise<void> {
  const { db } = writer;
  const named = among(expenses.id, ids);
  const restored = await db.select({ refundOf: expenses.refundOf }).from(expenses).where(named);
  found(restored[0]);
  const refunded = restored.map(({ refundOf }) => refundOf);
  await limitingRefunds(writer, refunded, () => db.update(expenses).set({ deletedOn: null }).where(named));
  await followExpenses(writer, ids);
}

export const restoreExpense = (writer: Writer, id: string): Promise<void> => restoreExpenses(writer, [id]);

export async function purgeExpense({ db }: Writer, id: string): Promise<void> {
  await db.delete(expenses).where(and(eq(expenses.id, id), isTrashed));
}

export async function emptyTrash({ db }: Writer): Promise<void> {
  await db.delete(expenses).where(isTrashed);
}

export async function purgeOldTrash({ db, today }: Writer): Promise<void> {
  await db.delete(expenses).where(lt(expenses.deletedOn, oldestKeptDay(today)));
}
