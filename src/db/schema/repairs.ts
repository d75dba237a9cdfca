import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { REPAIR_STATUSES } from '@/domain/records/repair';

import { isBetween, isCount, isDay, isName, isOneOf } from './checks';
import { expenses } from './expenses';
import { isPhotoList } from './photos';
import { items } from './stock';
import { withTraits } from './traits';

export const repairs = withTraits(
  sqliteTable(
    'repairs',
    {
      id: text('id').primaryKey(),
      title: text('title').notNull(),
      vendor: text('vendor'),
      location: text('location'),
      cost: integer('cost'),
      status: text('status', { enum: REPAIR_STATUSES }).notNull(),
      openedOn: text('opened_on').notNull(),
      closedOn: text('closed_on'),
      expenseId: text('expense_id')
        .unique()
        .references(() => expenses.id, { onDelete: 'set null' }),
      itemId: text('item_id').references(() => items.id, { onDelete: 'set null' }),
      photos: text('photos', { mode: 'json' }).$type<string[]>().notNull().default([]),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      index('repairs_by_status').on(t.status, t.closedOn, t.openedOn),
      index('repairs_by_item').on(t.itemId, t.openedOn),
      isName(t.title),
      isName(t.vendor),
      isName(t.location),
      isBetween(t.cost, 0, LIMITS.amount),
      isOneOf(t.status, REPAIR_STATUSES),
      isDay(t.openedOn),
      isDay(t.closedOn),
      check('done_has_closing_day', sql`(${t.status} = 'done') = (${t.closedOn} IS NOT NULL)`),
      check('closed_after_opened', sql`${t.closedOn} >= ${t.openedOn}`),
      ...isPhotoList('repairs', t.photos),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { cost: 'money' },
    photos: ['photos'],
    tags: [],
    search: { group: 'repairs', fields: ['title', 'vendor', 'location'] },
    records: { section: 'repairs' },
  },
);
