import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { CRAVING_STATUSES, CRAVING_TAGS, type CravingTag, MAX_THRESHOLD } from '@/domain/savings/craving';
import { JAR_KINDS } from '@/domain/savings/jar';

import { hasLength, isAmount, isBetween, isCount, isDay, isFlag, isList, isName, isOneOf } from './checks';
import { expenses } from './expenses';
import { withTraits } from './traits';

export const cravings = withTraits(
  sqliteTable(
    'cravings',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      price: integer('price'),
      thoughtCount: integer('thought_count').notNull().default(0),
      threshold: integer('threshold').notNull(),
      tags: text('tags', { mode: 'json' }).$type<CravingTag[]>().notNull(),
      status: text('status', { enum: CRAVING_STATUSES }).notNull(),
      decidedOn: text('decided_on'),
      expenseId: text('expense_id')
        .unique()
        .references(() => expenses.id, { onDelete: 'set null' }),
      lastRemindedCount: integer('last_reminded_count').notNull().default(0),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      index('cravings_by_decision').on(t.decidedOn, t.createdAt),
      isName(t.name),
      isAmount(t.price),
      isCount(t.thoughtCount),
      isBetween(t.threshold, 1, MAX_THRESHOLD),
      isList(t.tags, CRAVING_TAGS.length),
      isOneOf(t.status, CRAVING_STATUSES),
      isDay(t.decidedOn),
      check('decided_has_day', sql`(${t.status} = 'active') = (${t.decidedOn} IS NULL)`),
      isCount(t.lastRemindedCount),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { price: 'money', thoughtCount: 'plain', threshold: 'plain', lastRemindedCount: 'plain' },
    photos: [],
    tags: [],
    search: { group: 'cravings', fields: ['name'] },
    records: { section: 'cravings' },
  },
);

export const jars = withTraits(
  sqliteTable(
    'jars',
    {
      id: text('id').primaryKey(),
      kind: text('kind', { enum: JAR_KINDS }).notNull(),
      /** Null on the nest egg and the reward fund, whose names are translated. */
      name: text('name'),
      goal: integer('goal'),
      targetDate: text('target_date'),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      isOneOf(t.kind, JAR_KINDS),
      check('one_of_each_fund', sql`${t.kind} = 'goal' OR ${t.id} = ${t.kind}`),
      isName(t.name),
      check('goal_has_name', sql`(${t.kind} = 'goal') = (${t.name} IS NOT NULL)`),
      isAmount(t.goal),
      isDay(t.targetDate),
      isCount(t.createdAt),
    ],
  ),
  { numbers: { goal: 'money' }, photos: [], tags: [], search: null, records: { where: sql`kind = 'goal'` } },
);

export const jarMoves = withTraits(
  sqliteTable(
    'jar_moves',
    {
      id: text('id').primaryKey(),
      jarId: text('jar_id')
        .notNull()
        .references(() => jars.id, { onDelete: 'cascade' }),
      /** Negative for a withdrawal. */
      amount: integer('amount').notNull(),
      date: text('date').notNull(),
      note: text('note'),
      cravingId: text('craving_id')
        .unique()
        .references(() => cravings.id),
      expenseId: text('expense_id')
        .unique()
        .references(() => expenses.id, { onDelete: 'set null' }),
      /** Shared by the two halves of a move between jars. */
      transferId: text('transfer_id'),
      /** Made by a change of currency, to keep rounding from taking the jar below zero. */
      correction: integer('correction', { mode: 'boolean' }).notNull().default(false),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      index('jar_moves_by_jar').on(t.jarId, t.date, t.createdAt, t.amount),
      index('jar_moves_by_transfer').on(t.transferId),
      isBetween(t.amount, -LIMITS.amount, LIMITS.amount),
      isDay(t.date),
      hasLength(t.note, 1, LIMITS.memo),
      isFlag(t.correction),
      isCount(t.createdAt),
    ],
  ),
  { numbers: { amount: 'money' }, photos: [], tags: [], search: null, records: { section: 'savings' } },
);
