import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Expense } from '@/domain/ledger/expense';
import type { Move, MoveDetails } from '@/domain/savings/jar';

import type { Page, Reader, Writer } from '../database';
import { ledgerTotalOf } from '../linked-expenses/parts';
import { amendLinked, type Recorded, recordLinked } from '../linked-expenses/record';
import { type Removed, removeRows } from '../removal';
import { keepingBalances } from './balances';
import { cravings, jarMoves, jars } from '../schema/savings';

/** A jar's moves, the newest first. */
export function listMoves({ db }: Reader, page: Page, jarId: string): Promise<Move[]> {
  const otherHalf = alias(jarMoves, 'other_half');
  return db
    .select({
      id: jarMoves.id,
      jarId: jarMoves.jarId,
      amount: jarMoves.amount,
      date: jarMoves.date,
      note: jarMoves.note,
      correction: jarMoves.correction,
      craving: { id: cravings.id, name: cravings.name },
      transferId: jarMoves.transferId,
      otherJar: { kind: jars.kind, name: jars.name },
      recorded: ledgerTotalOf(jarMoves.expenseId),
    })
    .from(jarMoves)
    .leftJoin(cravings, eq(cravings.id, jarMoves.cravingId))
    .leftJoin(otherHalf, and(eq(otherHalf.transferId, jarMoves.transferId), ne(otherHalf.id, jarMoves.id)))
    .leftJoin(jars, eq(jars.id, otherHalf.jarId))
    .where(eq(jarMoves.jarId, jarId))
    .orderBy(desc(jarMoves.date), desc(jarMoves.createdAt))
    .limit(page.limit)
    .offset(page.offset);
}

/** A move, with its other half if it has one. */
const bothHalvesOf = (id: string): SQL =>
  sql`${jarMoves.id} = ${id}
    OR ${jarMoves.transferId} = (SELECT ${jarMoves.transferId} FROM ${jarMoves} WHERE ${jarMoves.id} = ${id})`;

/** Adds a move, against another jar if one is named, or changes the move with its id and its other half. */
export async function saveMove(writer: Writer, move: MoveDetails, otherJarId?: string): Promise<void> {
  const { db, now, newId } = writer;
  const { id, jarId, amount, date, note } = move;
  const saved = await db.select().from(jarMoves).where(eq(jarMoves.id, id)).get();

  const change = (): Promise<MoveDetails[]> =>
    db
      .update(jarMoves)
      .set({ amount: sql`iif(${jarMoves.id} = ${id}, ${amount}, ${-amount})`, date, note })
      .where(bothHalvesOf(id))
      .returning();

  const add = (): Promise<MoveDetails[]> => {
    const shared = { date, note, transferId: otherJarId && id, createdAt: now };
    const otherHalves = otherJarId ? [{ ...shared, id: newId(), jarId: otherJarId, amount: -amount }] : [];
    return db
      .insert(jarMoves)
      .values([{ ...shared, id, jarId, amount }, ...otherHalves])
      .returning();
  };

  await keepingBalances(
    writer,
    saved ? change : add,
    (halves) => halves.find((half) => half.amount < 0)?.jarId,
  );
  if (saved) {
    const before = { amount: -saved.amount, date: saved.date };
    await amendLinked(writer, saved.expenseId, before, { amount: Math.max(0, -amount), date });
  }
}

export const deleteMove = (writer: Writer, id: string): Promise<Removed | null> =>
  keepingBalances(writer, () => removeRows(writer, [jarMoves, bothHalvesOf(id)]));

export const recordRewardExpense = (writer: Writer, id: string, expense: Expense): Promise<Recorded | null> =>
  recordLinked(writer, 'reward', id, expense);
