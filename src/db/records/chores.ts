import { eq, type SQL, sql } from 'drizzle-orm';

import { type Chore, isScheduled, type Progress, type TrackedChore } from '@/domain/records/chore';
import { dropsTodaysTask, lacksWeekday, rescheduled } from '@/domain/records/chore-edit';
import { found, RuleError } from '@/domain/rule-error';
import type { Day } from '@/utils/days';

import { asObject } from '../as-object';
import { type Reader, remembered, type Writer } from '../database';
import { withTakers } from '../people/turns';
import { type Removed, removeRows } from '../removal';
import { chores, choreTasks } from '../schema/chores';
import { searchTextFor } from '../schema/traits';

// Each of these seeks in the tasks' primary key, so years of history cost nothing.
const ownTasks = sql`FROM ${choreTasks} WHERE ${choreTasks.choreId} = ${chores.id}`;

const lastTaskDay = (condition: SQL): SQL<Day | null> =>
  sql`(SELECT ${choreTasks.date} ${ownTasks} AND ${condition} ORDER BY ${choreTasks.date} DESC LIMIT 1)`;

const lastSettled = (today: Day): SQL<Day | null> =>
  lastTaskDay(sql`${choreTasks.date} < ${today} AND ${choreTasks.status} <> 'open'`);

async function selectChores(reader: Reader, where: SQL): Promise<TrackedChore[]> {
  const { db, today } = reader;
  const { date, status, standsFor, doneBy } = choreTasks;
  const chore = asObject(chores, {
    lastDone: lastTaskDay(sql`${date} <= ${today} AND ${status} = 'done'`),
    lastSettled: lastSettled(today),
    doneFor: sql<Day | null>`(SELECT max(${standsFor}) ${ownTasks} AND ${status} = 'done' AND ${standsFor} IS NOT NULL)`,
    doneById: sql<string | null>`(SELECT ${doneBy} ${ownTasks} AND ${date} = ${today})`,
    tasks: sql<
      Progress['tasks']
    >`json((SELECT json_group_object(${date}, ${status}) ${ownTasks} AND ${date} >= ${today}))`,
  });
  const rows = await db.select({ chore }).from(chores).where(where).orderBy(chores.createdAt, chores.id);
  return withTakers(
    reader,
    rows.map((row) => row.chore),
  );
}

/** All but those that happened once and are over, which only Search still finds, and can put on today's list. */
export const listChores = remembered((reader) =>
  selectChores(
    reader,
    sql`${chores.cycle} <> 'once' OR coalesce(${lastSettled(reader.today)}, '') < ${chores.startsOn}
      OR EXISTS (SELECT 1 ${ownTasks} AND ${choreTasks.date} = ${reader.today})`,
  ),
);

export async function getChore(reader: Reader, id: string): Promise<TrackedChore | null> {
  return (await selectChores(reader, eq(chores.id, id)))[0] ?? null;
}

export const isTask = (choreId: string, day: Day): SQL =>
  sql`${choreTasks.choreId} = ${choreId} AND ${choreTasks.date} = ${day}`;

/** One that is due today gets its task at once, and one that no longer is loses its open task. */
export async function saveChore(writer: Writer, edited: Chore): Promise<void> {
  const { db, today, now } = writer;
  if (lacksWeekday(edited)) throw new RuleError('chores.chooseWeekday', { field: 'weekdays' });
  const before = await getChore(writer, edited.id);
  const row = { ...rescheduled(before, edited, today), searchText: searchTextFor(chores, edited) };
  await db
    .insert(chores)
    .values({ ...row, createdAt: now })
    .onConflictDoUpdate({ target: chores.id, set: row });

  if (isScheduled(found(await getChore(writer, edited.id)), today)) {
    await db
      .insert(choreTasks)
      .values({ choreId: edited.id, date: today, status: 'open' })
      .onConflictDoNothing();
  } else if (before && dropsTodaysTask(before, row, today)) {
    await db.delete(choreTasks).where(isTask(edited.id, today));
  }
}

export const deleteChore = (writer: Writer, { id }: Pick<Chore, 'id' | 'title'>): Promise<Removed | null> =>
  removeRows(writer, [chores, eq(chores.id, id)], [choreTasks, eq(choreTasks.choreId, id)]);
