import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { WARN_DAYS } from '@/domain/records/date-event';
import type { LunarDay } from '@/domain/records/lunar-day';

import { hasLength, isCount, isDay, isFlag, isList, isName, isOneOf } from './checks';
import { withTraits } from './traits';

export const dateEvents = withTraits(
  sqliteTable(
    'date_events',
    {
      id: text('id').primaryKey(),
      title: text('title').notNull(),
      date: text('date').notNull(),
      yearly: integer('yearly', { mode: 'boolean' }).notNull(),
      pinned: integer('pinned', { mode: 'boolean' }).notNull(),
      warnDays: integer('warn_days'),
      tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
      lunar: text('lunar', { mode: 'json' }).$type<LunarDay>(),
      countsYears: integer('counts_years', { mode: 'boolean' }).notNull().default(true),
      countsUp: integer('counts_up', { mode: 'boolean' }).notNull().default(false),
      time: text('time'),
      /** What the file that it was imported from called it. */
      importKey: text('import_key'),
      note: text('note'),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      isName(t.title),
      isDay(t.date),
      isFlag(t.yearly),
      isFlag(t.pinned),
      isOneOf(t.warnDays, WARN_DAYS),
      isList(t.tags),
      check(
        'lunar_is_day',
        sql`${t.lunar} IS NULL OR (json_valid(${t.lunar}) AND ${t.lunar} ->> 'calendar' IN ('chinese', 'korean')
          AND json_type(${t.lunar}, '$.month') = 'integer' AND ${t.lunar} ->> 'month' BETWEEN 1 AND 12
          AND json_type(${t.lunar}, '$.day') = 'integer' AND ${t.lunar} ->> 'day' BETWEEN 1 AND 30
          AND json_type(${t.lunar}, '$.leap') IN ('true', 'false')) IS TRUE`,
      ),
      isFlag(t.countsYears),
      isFlag(t.countsUp),
      check('time_is_time', sql`${t.time} GLOB '[0-2][0-9]:[0-5][0-9]' AND ${t.time} < '24:00'`),
      hasLength(t.note, 1, LIMITS.noteBody),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { warnDays: 'plain' },
    photos: [],
    tags: ['tags'],
    search: { group: 'dates', fields: ['title', 'tags', 'note'] },
    records: { section: 'dates' },
  },
);
