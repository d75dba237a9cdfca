import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';

import { oldestKeptDay, type TrashedEntry } from '@/domain/ledger/trash';
import { found } from '@/domain/rule-error';
import type { Day } from '@/utils/days';

import type { Page, Reader, Writer } from '../database';
import { entryColumns, itsCategory } from './entries';
import { isLive } from './sums';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

const isTrashed = isNotNull(expenses.deletedOn);

/** The last deleted first. */
export const listTrash = ({ db }: Reader, page: Page): Promise<TrashedEntry[]> =>
  db
    .select({ ...entryColumns, deletedOn: sql<Day>`${expenses.deletedOn}` })
    .from(expenses)
    .innerJoin(categories, itsCategory)
    .where(isTrashed)
    .orderBy(desc(expenses.deletedOn), desc(expenses.date), expenses.id)
    .limit(page.limit)
    .offset(page.offset);

/** Gives the id back, for Undo. */
export async function trashExpense({ db, today }: Writer, id: string): Promise<string> {
  await db
    .update(expenses)
    .set({ deletedOn: today })
    .where(and(eq(expenses.id, id), isLive));
  return id;
}

export async function restoreExpense({ db }: Writer, id: string): Promise<void> {
  const [restored] = await db
    .update(expenses)
    .set({ deletedOn: null })
    .where(eq(expenses.id, id))
    .returning({ id: expenses.id });
  found(restored);
}

export async function purgeExpense({ db }: Writer, id: string): Promise<void> {
  await db.delete(expenses).where(and(eq(expenses.id, id), isTrashed));
}

export async function emptyTrash({ db }: Writer): Promise<void> {
  await db.delete(expenses).where(isTrashed);
}

export async function purgeOldTrash({ db, today }: Writer): Promise<void> {
  await db.delete(expenses).where(lt(expenses.deletedOn, oldestKeptDay(today)));
}
