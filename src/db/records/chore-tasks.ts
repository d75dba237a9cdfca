import { and, eq, ne, sql } from 'drizzle-orm';

import {
  type Chore,
  isScheduled,
  missedOn,
  followsCalendar,
  type TaskStatus,
  turnDoneEarly,
} from '@/domain/records/chore';
import { type Task, tasksOf } from '@/domain/records/chore-agenda';
import { found } from '@/domain/rule-error';

import type { Reader, Writer } from '../database';
import { insertMany } from '../insert-many';
import { followTask } from '../people/turns';
import { type Removed, restoreRows } from '../removal';
import { getChore, isTask, listChores } from './chores';
import { choreTasks } from '../schema/chores';

type TaskRow = typeof choreTasks.$inferInsert;
/** A task as a write left it, and its status before. */
type Change = TaskRow & { was: TaskStatus | null };
type Ticked = Pick<Task, 'choreId' | 'date' | 'missedOn'>;
type Named = Pick<Chore, 'id'> & Partial<Pick<Chore, 'title'>>;

/** Null while the household has no chores at all. */
export async function listTodaysTasks(reader: Reader): Promise<Task[] | null> {
  const all = await listChores(reader);
  return all.length > 0 ? tasksOf(all, reader.today) : null;
}

/** Gives each chore that is due today its task. Days that were missed leave no row. */
export async function createTodaysTasks(writer: Writer): Promise<void> {
  const { db, today } = writer;
  // The status is written out so that the statement matches the partial index.
  await db.delete(choreTasks).where(and(sql`${choreTasks.status} = 'open'`, ne(choreTasks.date, today)));
  const due = (await listChores(writer)).filter((chore) => !chore.tasks[today] && isScheduled(chore, today));
  await insertMany(
    writer,
    choreTasks,
    due.map(({ id }): TaskRow => ({ choreId: id, date: today, status: 'open' })),
  );
}

/**
 * The task is named by its day, so a tick in the seconds after midnight reaches the one on screen.
 * A missed turn gets its task by being ticked. A person given is credited with it, even if it was done already.
 */
export async function tickTask(
  writer: Writer,
  { choreId, date, missedOn }: Ticked,
  done: boolean,
  personId?: string,
): Promise<void> {
  const day = missedOn ? writer.today : date;
  if (missedOn && done) await doChoreToday(writer, { id: choreId });
  const [changed] = await writer.db
    .update(choreTasks)
    .set({ status: done ? 'done' : 'open' })
    .where(and(isTask(choreId, day), eq(choreTasks.status, done ? 'open' : 'done')))
    .returning({ date: choreTasks.date });
  if (changed || personId) await followTask(writer, choreId, day, personId);
}

async function changeTasks(writer: Writer, changes: Change[]): Promise<Change[] | null> {
  await insertMany(writer, choreTasks, changes, [choreTasks.status]);
  return changes.length > 0 ? changes : null;
}

/** Puts a chore on today's list, out of turn or after it was skipped. Null if it is there already. */
export async function doChoreToday(writer: Writer, { id }: Named): Promise<Change[] | null> {
  const { today } = writer;
  const chore = found(await getChore(writer, id));
  const was = chore.tasks[today] ?? null;
  if (was === 'open' || was === 'done') return null;
  return changeTasks(writer, [
    { choreId: id, date: today, status: 'open', standsFor: turnDoneEarly(chore, today), was },
  ]);
}

/** Lets today's turns, or missed ones, go. A chore that counts from when it was done counts on from today. */
export async function skipChores(writer: Writer, named: readonly Named[]): Promise<Change[] | null> {
  const { today } = writer;
  const ids = new Set(named.map(({ id }) => id));
  const skipped = (await listChores(writer)).flatMap((chore): Change[] => {
    const was = chore.tasks[today] ?? null;
    const due = ids.has(chore.id) && (was === 'open' ? today : missedOn(chore, today));
    return due
      ? [{ choreId: chore.id, date: followsCalendar(chore) ? due : today, status: 'skipped', was }]
      : [];
  });
  return changeTasks(writer, skipped);
}

/** Undoes "Do today" or "Skip". A task that has since been ticked, or fallen due, stays. */
export async function takeTasksBack(writer: Writer, changes: readonly Change[]): Promise<void> {
  const listed = sql`json_each(${JSON.stringify(changes)})`;
  const task = sql`(${choreTasks.choreId}, ${choreTasks.date}, ${choreTasks.status})`;
  const changed = sql`value ->> 'choreId', value ->> 'date', value ->> 'status'`;
  await writer.db
    .delete(choreTasks)
    .where(sql`${task} IN (SELECT ${changed} FROM ${listed} WHERE value ->> 'was' IS NULL)`);
  await writer.db.run(
    sql`UPDATE ${choreTasks} SET status = value ->> 'was' FROM ${listed} WHERE ${task} = (${changed})`,
  );
  await createTodaysTasks(writer);
}

/** Undoes a deletion, which may have been before midnight. */
export async function restoreChore(writer: Writer, removed: Removed): Promise<void> {
  await restoreRows(writer, removed);
  await createTodaysTasks(writer);
}
