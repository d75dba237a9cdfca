import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MOST_PEOPLE } from '@/domain/people/person';
import { CHORE_CYCLES, MAX_EVERY, TASK_STATUSES } from '@/domain/records/chore';
import { MONDAY } from '@/domain/recurrence';

import { isBetween, isCount, isDay, isList, isName, isOneOf } from './checks';
import { people } from './people';
import { withTraits } from './traits';

export const chores = withTraits(
  sqliteTable(
    'chores',
    {
      id: text('id').primaryKey(),
      title: text('title').notNull(),
      cycle: text('cycle', { enum: CHORE_CYCLES }).notNull(),
      every: integer('every').notNull(),
      weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
      weekStart: integer('week_start').notNull().default(MONDAY),
      monthDay: integer('month_day'),
      startsOn: text('starts_on').notNull(),
      dueOn: text('due_on'),
      rota: text('rota', { mode: 'json' }).$type<string[]>().notNull().default([]),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      isName(t.title),
      isOneOf(t.cycle, CHORE_CYCLES),
      isBetween(t.every, 1, MAX_EVERY),
      isList(t.weekdays, 7),
      check(
        'weekdays_known',
        sql`ltrim(${t.weekdays}, '[], 0123456') = '' AND ${t.weekdays} NOT GLOB '*[0-6][0-6]*'`,
      ),
      check('weekly_has_weekday', sql`${t.cycle} <> 'weekly' OR json_array_length(${t.weekdays}) > 0`),
      isBetween(t.monthDay, 1, 31),
      check('monthly_has_day', sql`${t.cycle} <> 'monthly' OR ${t.monthDay} IS NOT NULL`),
      isBetween(t.weekStart, 0, 6),
      isDay(t.startsOn),
      isDay(t.dueOn),
      isList(t.rota, MOST_PEOPLE),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { every: 'plain', weekStart: 'plain', monthDay: 'plain' },
    photos: [],
    tags: [],
    search: { group: 'chores', fields: ['title'] },
    records: { section: 'chores' },
  },
);

export const choreTasks = withTraits(
  sqliteTable(
    'chore_tasks',
    {
      choreId: text('chore_id')
        .notNull()
        .references(() => chores.id, { onDelete: 'cascade' }),
      date: text('date').notNull(),
      status: text('status', { enum: TASK_STATUSES }).notNull(),
      /** The later turn whose place it takes. */
      standsFor: text('stands_for'),
      doneBy: text('done_by').references(() => people.id),
      /** Whose turn it was when it was done. */
      turnOf: text('turn_of').references(() => people.id),
    },
    (t) => [
      primaryKey({ columns: [t.choreId, t.date] }),
      index('chore_tasks_by_date').on(t.date),
      index('chore_tasks_open')
        .on(t.date)
        .where(sql`status = 'open'`),
      index('chore_tasks_early')
        .on(t.choreId, t.status, t.standsFor)
        .where(sql`stands_for IS NOT NULL`),
      isDay(t.date),
      isDay(t.standsFor),
      isOneOf(t.status, TASK_STATUSES),
    ],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);
