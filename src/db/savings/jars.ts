import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { type MessageKey, RuleError } from '@/domain/rule-error';
import type { Jar } from '@/domain/savings/jar';

import type { Reader, Writer } from '../database';
import { type Removed, removeRows, restoreRows } from '../removal';
import { jarMoves, jars } from '../schema/savings';

/** The sum of the selected moves. 0 when there are none. */
export const movedTotal = sql<Money>`coalesce(sum(${jarMoves.amount}), 0)`;

/** The goal jars and both funds, the oldest first. */
export const listJars = ({ db }: Reader): Promise<Jar[]> =>
  db
    .select({ id: jars.id, kind: jars.kind, name: jars.name, goal: jars.goal, balance: movedTotal })
    .from(jars)
    .leftJoin(jarMoves, eq(jarMoves.jarId, jars.id))
    .groupBy(jars.id)
    .orderBy(jars.createdAt, jars.id);

const refusal = (key: MessageKey): RuleError => new RuleError(key, { field: 'amount' });

/**
 * Ends every write to moves, and refuses it if it left a jar below zero. `drawnOn` is the jar that a
 * withdrawal took from; in any other, the write took away money that had already gone out.
 */
export async function checkBalances(reader: Reader, drawnOn?: string): Promise<void> {
  for (const { id, kind, balance } of await listJars(reader)) {
    if (balance > LIMITS.amount) throw refusal('savings.errors.tooFull');
    if (balance >= 0) continue;
    if (id === drawnOn) throw refusal('savings.errors.overdrawn');
    throw refusal(kind === 'nest_egg' ? 'savings.errors.leftNestEgg' : 'savings.errors.leftJar');
  }
}

export async function saveJar(
  { db, now }: Writer,
  { id, name, goal }: { id: string; name: string; goal: Money | null },
): Promise<void> {
  await db
    .insert(jars)
    .values({ id, kind: 'goal', name, goal, createdAt: now })
    .onConflictDoUpdate({ target: jars.id, set: { name, goal } });
}

/** Deletes a goal jar. Other jars keep their halves of its transfers, so no balance changes. */
export async function deleteJar(writer: Writer, { id }: Pick<Jar, 'id' | 'name'>): Promise<Removed | null> {
  if ((await writer.db.$count(jars, and(eq(jars.id, id), eq(jars.kind, 'goal')))) === 0) return null;
  return removeRows(writer, [jars, eq(jars.id, id)], [jarMoves, eq(jarMoves.jarId, id)]);
}

/** Undoes the deletion of a jar, a move or a craving. */
export async function restoreSavings(writer: Writer, removed: Removed): Promise<void> {
  await restoreRows(writer, removed);
  // Half of a transfer may have been edited while the other was gone. Each then stands on its own.
  const uneven = writer.db
    .select({ transferId: jarMoves.transferId })
    .from(jarMoves)
    .where(isNotNull(jarMoves.transferId))
    .groupBy(jarMoves.transferId)
    .having(sql`count(*) > 1 AND ${movedTotal} <> 0`);
  await writer.db.update(jarMoves).set({ transferId: null }).where(inArray(jarMoves.transferId, uneven));
  await checkBalances(writer);
}
