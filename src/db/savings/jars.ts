import { eq, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import { RuleError } from '@/domain/rule-error';
import { type Jar, type JarDetails, uncommittedIn } from '@/domain/savings/jar';

import type { Reader, Writer } from '../database';
import { restoreRecords } from '../linked-expenses/record';
import { type Removed, removeRows } from '../removal';
import { keepingBalances, movedTotal } from './balances';
import { jarMoves, jars } from '../schema/savings';

/** The goal jars and both funds, the oldest first. */
export function listJars({ db, today }: Reader): Promise<Jar[]> {
  const { id, kind, name, goal, targetDate } = jars;
  const balance = sql<Money>`max(0, coalesce(sum(${jarMoves.amount}) FILTER (WHERE ${jarMoves.date} <= ${today}), 0))`;
  return db
    .select({ id, kind, name, goal, targetDate, balance, planned: sql<Money>`${movedTotal} - ${balance}` })
    .from(jars)
    .leftJoin(jarMoves, eq(jarMoves.jarId, id))
    .groupBy(id)
    .orderBy(jars.createdAt, id);
}

export async function saveJar(
  { db, now }: Writer,
  { id, name, goal, targetDate = null }: JarDetails,
): Promise<void> {
  if (targetDate !== null && goal === null)
    throw new RuleError('savings.errors.dateNeedsGoal', { field: 'goal' });
  const fields = { name, goal, targetDate };
  await db
    .insert(jars)
    .values({ ...fields, id, kind: 'goal', createdAt: now })
    .onConflictDoUpdate({ target: jars.id, set: fields });
}

export interface DeletedJar {
  removed: Removed;
  /** The move that brought its money to another jar. */
  bequestId: string;
}

/** Deletes a goal jar, and moves what it holds to its heir if it has one. Other jars keep their halves of its transfers. */
export async function deleteJar(
  writer: Writer,
  { id }: Pick<Jar, 'id' | 'name'>,
  heirId: string | null = null,
): Promise<DeletedJar | null> {
  const { db, today, now } = writer;
  const jar = (await listJars(writer)).find((other) => other.id === id && other.kind === 'goal');
  const removed =
    jar && (await removeRows(writer, [jars, eq(jars.id, id)], [jarMoves, eq(jarMoves.jarId, id)]));
  if (!removed) return null;

  const bequestId = writer.newId();
  const amount = uncommittedIn(jar);
  if (heirId !== null && amount > 0) {
    const move = { id: bequestId, transferId: bequestId, jarId: heirId, amount, note: jar.name };
    await keepingBalances(writer, () => db.insert(jarMoves).values({ ...move, date: today, createdAt: now }));
  }
  return { removed, bequestId };
}

/** Undoes the deletion of a move or a craving. */
export const restoreSavings = (writer: Writer, removed: Removed): Promise<void> =>
  keepingBalances(writer, () => restoreRecords(writer, removed));

export const restoreJar = (writer: Writer, { removed, bequestId }: DeletedJar): Promise<void> =>
  keepingBalances(writer, async () => {
    await writer.db.delete(jarMoves).where(eq(jarMoves.id, bequestId));
    await restoreRecords(writer, removed);
    // Half of a transfer may have been edited while the other was gone. Each then stands on its own.
    await writer.db.run(sql`
      UPDATE ${jarMoves} SET transfer_id = id WHERE transfer_id IN (
        SELECT transfer_id FROM ${jarMoves} GROUP BY 1 HAVING count(*) > 1 AND ${movedTotal} <> 0)`);
  });
