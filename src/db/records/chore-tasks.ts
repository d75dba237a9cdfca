import { and, eq, ne, sql } from 'drizzle-orm';

import { type Chore, isScheduled, missedOn } from '@/domain/records/chore';
import type { Task } from '@/domain/records/chore-agenda';
import { found } from '@/domain/rule-error';

import type { Reader, Writer } from '../database';
import { insertMany } from '../insert-many';
import { type Removed, restoreRows } from '../removal';
import { getChore, isTask, listChores } from './chores';
import { chores, choreTasks } from '../schema/chores';

type TaskRow = typeof choreTasks.$inferSelect;
type Named = Pick<Chore, 'id' | 'title'>;

/** Null while the household has no chores at all. */
export async function listTodaysTasks({ db, today }: Reader): Promise<Task[] | null> {
  const tasks = await db
    .select({
      choreId: chores.id,
      title: chores.title,
      date: choreTasks.date,
      done: eq(choreTasks.status, 'done').mapWith(Boolean),
    })
    .from(choreTasks)
    .innerJoin(chores, eq(chores.id, choreTasks.choreId))
    .where(and(eq(choreTasks.date, today), ne(choreTasks.status, 'skipped')))
    .orderBy(chores.createdAt, chores.id);
  return tasks.length > 0 || (await db.$count(chores)) > 0 ? tasks : null;
}

export async function countMissedChores(reader: Reader): Promise<number> {
  return (await listChores(reader)).filter((chore) => missedOn(chore, reader.today)).length;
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

/** The task is named by its day, so a tick in the seconds after midnight reaches the one on screen. */
export async function tickTask(
  { db }: Writer,
  { choreId, date }: Pick<Task, 'choreId' | 'date'>,
  done: boolean,
): Promise<void> {
  await db
    .update(choreTasks)
    .set({ status: done ? 'done' : 'open' })
    .where(and(isTask(choreId, date), eq(choreTasks.status, done ? 'open' : 'done')));
}

/** Puts a chore on today's list, out of turn. Null if it is there already. */
export async function doChoreToday(writer: Writer, { id }: Named): Promise<TaskRow[] | null> {
  const task: TaskRow = { choreId: found(await getChore(writer, id)).id, date: writer.today, status: 'open' };
  const added = await writer.db.insert(choreTasks).values(task).onConflictDoNothing().returning();
  return added.length > 0 ? added : null;
}

/** Lets missed turns go. A chore that counts from when it was done counts on from today. */
export async function skipChores(writer: Writer, named: readonly Named[]): Promise<TaskRow[] | null> {
  const { today } = writer;
  const ids = new Set(named.map(({ id }) => id));
  const skipped = (await listChores(writer)).flatMap((chore): TaskRow[] => {
    const due = ids.has(chore.id) && missedOn(chore, today);
    return due
      ? [{ choreId: chore.id, date: chore.cycle === 'after_done' ? today : due, status: 'skipped' }]
      : [];
  });
  await insertMany(writer, choreTasks, skipped);
  return skipped.length > 0 ? skipped : null;
}

/** Undoes "Do today" or "Skip". A task that has since been ticked, or fallen due, stays. */
export async function takeTasksBack(writer: Writer, tasks: readonly TaskRow[]): Promise<void> {
  await writer.db.delete(choreTasks).where(sql`
    (${choreTasks.choreId}, ${choreTasks.date}, ${choreTasks.status}) IN (
      SELECT value ->> 'choreId', value ->> 'date', value ->> 'status' FROM json_each(${JSON.stringify(tasks)}))`);
  await createTodaysTasks(writer);
}

/** Undoes a deletion, which may have been before midnight. */
export async function restoreChore(writer: Writer, removed: Removed): Promise<void> {
  await restoreRows(writer, removed);
  await createTodaysTasks(writer);
}
