import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { WARN_DAYS } from '@/domain/records/date-event';

import { isCount, isDay, isFlag, isList, isName, isOneOf } from './checks';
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
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { warnDays: 'plain' },
    photos: [],
    tags: ['tags'],
    search: { group: 'dates', fields: ['title', 'tags'] },
    records: { section: 'dates' },
  },
);
