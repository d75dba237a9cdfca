import { and, eq } from 'drizzle-orm';

import { splitInto, type SplitPart } from '@/domain/ledger/split';
import { found } from '@/domain/rule-error';

import { among } from '../conditions';
import type { Writer } from '../database';
import { saveExpenses } from './expenses';
import { limitingRefunds } from './refunds';
import { isLive } from './sums';
import { followExpenses } from '../linked-expenses/follow';
import { expenses } from '../schema/expenses';

export interface Split {
  whole: typeof expenses.$inferSelect;
  addedIds: string[];
}

/** The first part has the entry's own id, and each other becomes an entry. Null if that was done before. */
export async function splitExpense(writer: Writer, parts: readonly SplitPart[]): Promise<Split | null> {
  const { db } = writer;
  const [id = '', ...addedIds] = parts.map((part) => part.id);
  if ((await db.$count(expenses, among(expenses.id, addedIds))) > 0) return null;

  const isWhole = and(eq(expenses.id, id), isLive);
  const whole = found(await db.select().from(expenses).where(isWhole).get());
  const splitId = whole.splitId ?? id;
  const entries = splitInto(whole, parts).map((part) => ({ ...part, splitId, createdAt: whole.createdAt }));
  await limitingRefunds(writer, [id], () => saveExpenses(writer, entries));
  await db.update(expenses).set({ splitId }).where(isWhole);
  await followExpenses(writer, [id]);
  return { whole, addedIds };
}

export async function undoSplit(writer: Writer, { whole, addedIds }: Split): Promise<void> {
  const { db } = writer;
  const erased = await db.delete(expenses).where(among(expenses.id, addedIds)).returning({ id: expenses.id });
  if (erased.length === 0) return;
  await saveExpenses(writer, [whole]);
  await db.update(expenses).set({ splitId: whole.splitId }).where(eq(expenses.id, whole.id));
  await followExpenses(writer, [whole.id]);
}
