import { and, eq, ne, sql } from 'drizzle-orm';

import { type Chore, isScheduled, missedOn } from '@/domain/records/chore';
import { found } from '@/domain/rule-error';

import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { getChore, isTask, listChores } from './chores';
import { choreTasks } from '../schema/chores';

type Task = typeof choreTasks.$inferSelect;

/** Gives each chore that is due today its task. Days that were missed leave no row. */
export async function createTodaysTasks(writer: Writer): Promise<void> {
  const { db, today } = writer;
  // The status is written out, since SQLite picks a partial index before it sees bound values.
  await db.delete(choreTasks).where(and(sql`${choreTasks.status} = 'open'`, ne(choreTasks.date, today)));
  const due = (await listChores(writer)).filter((chore) => !chore.tasks[today] && isScheduled(chore, today));
  await insertMany(
    writer,
    choreTasks,
    due.map(({ id }): Task => ({ choreId: id, date: today, status: 'open' })),
  );
}

/** The task is named by its day, so a tick in the seconds after midnight reaches the one on screen. */
export async function tickTask(
  { db }: Writer,
  { choreId, date }: Omit<Task, 'status'>,
  done: boolean,
): Promise<void> {
  await db
    .update(choreTasks)
    .set({ status: done ? 'done' : 'open' })
    .where(and(isTask(choreId, date), eq(choreTasks.status, done ? 'open' : 'done')));
}

async function addTask({ db }: Writer, task: Task): Promise<Task | null> {
  return (await db.insert(choreTasks).values(task).onConflictDoNothing().returning())[0] ?? null;
}

/** Puts a chore on today's list, out of turn. Null if it is there already. */
export async function doChoreToday(
  writer: Writer,
  { id }: Pick<Chore, 'id' | 'title'>,
): Promise<Task | null> {
  found(await getChore(writer, id));
  return addTask(writer, { choreId: id, date: writer.today, status: 'open' });
}

/** Lets a missed turn go. A chore that counts from when it was done counts on from today. */
export async function skipChore(writer: Writer, { id }: Pick<Chore, 'id' | 'title'>): Promise<Task | null> {
  const chore = found(await getChore(writer, id));
  const missed = missedOn(chore, writer.today);
  if (missed === null) return null;
  return addTask(writer, {
    choreId: id,
    date: chore.cycle === 'after_done' ? writer.today : missed,
    status: 'skipped',
  });
}

/** Undoes "Do today" or "Skip", unless the task has been ticked since. */
export async function takeTaskBack({ db }: Writer, { choreId, date, status }: Task): Promise<void> {
  await db.delete(choreTasks).where(and(isTask(choreId, date), eq(choreTasks.status, status)));
}
