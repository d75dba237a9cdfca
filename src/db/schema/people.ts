import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { MOST_SHARES } from '@/domain/people/division';
import { PERSON_COLOURS } from '@/domain/people/person';
import type { Transfer } from '@/domain/people/settle';

import { hasLength, isAmount, isBetween, isCount, isDay, isFlag, isList, isName, isOneOf } from './checks';
import { withTraits } from './traits';

export const people = withTraits(
  sqliteTable(
    'people',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      colour: text('colour', { enum: PERSON_COLOURS }).notNull(),
      me: integer('me', { mode: 'boolean' }).notNull(),
      archived: integer('archived', { mode: 'boolean' }).notNull(),
      joinedOn: text('joined_on'),
      leftOn: text('left_on'),
      usualShare: integer('usual_share').notNull(),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      uniqueIndex('people_one_me')
        .on(t.me)
        .where(sql`me = 1`),
      isName(t.name),
      isOneOf(t.colour, PERSON_COLOURS),
      isFlag(t.me),
      isFlag(t.archived),
      isDay(t.joinedOn),
      isDay(t.leftOn),
      isBetween(t.usualShare, 0, MOST_SHARES),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { usualShare: 'plain' },
    photos: [],
    tags: [],
    search: { group: 'people', fields: ['name'] },
    records: {},
  },
);

export const repayments = withTraits(
  sqliteTable(
    'repayments',
    {
      id: text('id').primaryKey(),
      fromId: text('from_id')
        .notNull()
        .references(() => people.id, { onDelete: 'cascade' }),
      toId: text('to_id')
        .notNull()
        .references(() => people.id, { onDelete: 'cascade' }),
      amount: integer('amount').notNull(),
      date: text('date').notNull(),
      note: text('note'),
      /** The payments that were left after this one. Settle up keeps to them for as long as they add up. */
      plan: text('plan', { mode: 'json' }).$type<Transfer[]>().notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      index('repayments_by_date').on(t.date, t.createdAt),
      check('between_two_people', sql`${t.fromId} <> ${t.toId}`),
      isAmount(t.amount),
      isDay(t.date),
      hasLength(t.note, 1, LIMITS.memo),
      isList(t.plan, 1000),
      isCount(t.createdAt),
    ],
  ),
  { numbers: { amount: 'money' }, photos: [], tags: [], search: null, records: {} },
);
