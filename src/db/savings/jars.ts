import { and, eq, type SQL, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { type MessageKey, RuleError } from '@/domain/rule-error';
import type { Jar } from '@/domain/savings/jar';

import type { Reader, Writer } from '../database';
import { type Removed, removeRows, restoreRows } from '../removal';
import { jarMoves, jars } from '../schema/savings';

/** The sum of the selected moves. 0 when there are none. */
export const movedTotal = sql<Money>`coalesce(sum(${jarMoves.amount}), 0)`;

const jarsWhere = ({ db }: Reader, condition?: SQL): Promise<Jar[]> =>
  db
    .select({ id: jars.id, kind: jars.kind, name: jars.name, goal: jars.goal, balance: movedTotal })
    .from(jars)
    .leftJoin(jarMoves, eq(jarMoves.jarId, jars.id))
    .where(condition)
    .groupBy(jars.id)
    .orderBy(jars.createdAt, jars.id);

/** The goal jars and both funds, the oldest first. */
export const listJars = (reader: Reader): Promise<Jar[]> => jarsWhere(reader);

export const findJar = async (reader: Reader, id: string): Promise<Jar | null> =>
  (await jarsWhere(reader, eq(jars.id, id)))[0] ?? null;

/** Ends every write to moves, and refuses it with the given words if it left a jar below zero. */
export async function checkBalances(reader: Reader, refusal: MessageKey): Promise<void> {
  for (const { balance } of await listJars(reader)) {
    if (balance < 0) throw new RuleError(refusal, { field: 'amount' });
    if (balance > LIMITS.amount) throw new RuleError('savings.errors.tooFull', { field: 'amount' });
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
  await checkBalances(writer, 'savings.errors.overdrawn');
}
