import { and, between, count, eq, isNotNull, ne } from 'drizzle-orm';

import { membersOf, type Person } from '@/domain/people/person';
import { rotaFrom, takersOf, TALLY_DAYS } from '@/domain/people/turns';
import type { TrackedChore } from '@/domain/records/chore';
import { bestOf } from '@/utils/collections';
import { addDays, type Day } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { listPeople } from './people';
import { chores, choreTasks } from '../schema/chores';

/** Puts people in place of their ids. A household without turns reads nothing more. */
export async function withTakers(
  reader: Reader,
  listed: (TrackedChore & { rota: string[]; doneById: string | null })[],
): Promise<TrackedChore[]> {
  if (!listed.some(({ rota, doneById }) => rota.length > 0 || doneById)) return listed;
  const members = membersOf(await listPeople(reader));
  return listed.map((chore) => ({
    ...chore,
    takers: takersOf(chore.rota, members),
    doneBy: members.find(({ id }) => id === chore.doneById),
  }));
}

/**
 * Follows a change of a task. A done one is credited to `personId`, or else to whoever's turn it was, and the
 * turn moves on only if those are the same. One that is open again gives the turn back.
 */
export async function followTask(
  writer: Writer,
  choreId: string,
  date: Day,
  personId?: string,
): Promise<void> {
  const { db } = writer;
  const isTask = and(eq(choreTasks.choreId, choreId), eq(choreTasks.date, date));
  const task = await db
    .select({
      status: choreTasks.status,
      doneBy: choreTasks.doneBy,
      turnOf: choreTasks.turnOf,
      rota: chores.rota,
    })
    .from(choreTasks)
    .innerJoin(chores, eq(chores.id, choreTasks.choreId))
    .where(isTask)
    .get();
  if (!task || !(personId || task.doneBy || task.rota.length > 0)) return;

  const done = task.status === 'done';
  const before = task.turnOf && task.doneBy === task.turnOf ? rotaFrom(task.rota, task.turnOf, 0) : task.rota;
  const turnOf = done ? (takersOf(before, await listPeople(writer))[0]?.id ?? null) : null;
  const doneBy = done ? (personId ?? turnOf) : null;
  await db.update(choreTasks).set({ doneBy, turnOf }).where(isTask);
  await db
    .update(chores)
    .set({ rota: turnOf && doneBy === turnOf ? rotaFrom(before, turnOf, 1) : before })
    .where(eq(chores.id, choreId));
}

/** The members' round from the one who is next in the fewest chores, so that new chores do not all fall on one. */
export async function suggestRota(reader: Reader): Promise<string[]> {
  const members = membersOf(await listPeople(reader));
  if (members.length === 0) return [];
  const rotas = await reader.db.select({ rota: chores.rota }).from(chores).where(ne(chores.cycle, 'once'));
  const next = rotas.map(({ rota }) => takersOf(rota, members)[0]);
  const [idlest] = bestOf(members, (member) => -next.filter((taker) => taker === member).length);
  return rotaFrom(
    members.map(({ id }) => id),
    idlest?.id ?? '',
    0,
  );
}

export type Tally = (Person & { done: number })[];

/** How many chores each member did lately. */
export async function tallyChores(reader: Reader): Promise<Tally> {
  const { db, today } = reader;
  const members = membersOf(await listPeople(reader));
  if (members.length === 0) return [];
  const counts = await db
    .select({ id: choreTasks.doneBy, done: count() })
    .from(choreTasks)
    .where(and(between(choreTasks.date, addDays(today, 1 - TALLY_DAYS), today), isNotNull(choreTasks.doneBy)))
    .groupBy(choreTasks.doneBy);
  return members.map((person) => ({ ...person, done: counts.find(({ id }) => id === person.id)?.done ?? 0 }));
}
