import { sql } from 'drizzle-orm';
import { type AnySQLiteColumn, check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPENSE_SOURCES } from '@/domain/ledger/expense';
import { LIMITS } from '@/domain/limits';
import type { Division } from '@/domain/people/division';

import { categories } from './categories';
import { hasLength, isAmount, isCount, isDay, isFlag, isList, isOneOf } from './checks';
import { people } from './people';
import { isPhotoList } from './photos';
import { withTraits } from './traits';

/** The ledger. It holds income too, so sum it only through `ledger/sums.ts`. */
export const expenses = withTraits(
  sqliteTable(
    'expenses',
    {
      id: text('id').primaryKey(),
      amount: integer('amount').notNull(),
      refund: integer('refund', { mode: 'boolean' }).notNull(),
      income: integer('income', { mode: 'boolean' }).notNull().default(false),
      categoryId: text('category_id')
        .notNull()
        .references(() => categories.id),
      date: text('date').notNull(),
      note: text('note'),
      tags: text('tags', { mode: 'json' }).$type<string[]>().notNull().default([]),
      photos: text('photos', { mode: 'json' }).$type<string[]>().notNull().default([]),
      originalAmount: integer('original_amount'),
      originalCurrency: text('original_currency'),
      rate: text('rate'),
      refundOf: text('refund_of').references((): AnySQLiteColumn => expenses.id, { onDelete: 'set null' }),
      /** Shared by all parts of an entry that was split. */
      splitId: text('split_id'),
      paidBy: text('paid_by').references(() => people.id),
      division: text('division', { mode: 'json' }).$type<Division>(),
      source: text('source', { enum: EXPENSE_SOURCES }).notNull(),
      /** The local day on which it went to the trash. */
      deletedOn: text('deleted_on'),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      // The last five columns let every sum be read from the index alone.
      index('expenses_live_by_date')
        .on(t.date, t.createdAt, t.categoryId, t.amount, t.refund, t.income, t.deletedOn)
        .where(sql`deleted_on IS NULL`),
      index('expenses_in_trash')
        .on(t.deletedOn)
        .where(sql`deleted_on IS NOT NULL`),
      index('expenses_earned')
        .on(t.deletedOn, t.date, t.income)
        .where(sql`income = 1`),
      index('expenses_tagged')
        .on(t.date, t.tags, t.createdAt, t.amount, t.refund, t.income, t.deletedOn)
        .where(sql`tags <> '[]'`),
      index('expenses_abroad')
        .on(t.originalCurrency, t.createdAt, t.rate)
        .where(sql`original_currency IS NOT NULL`),
      index('expenses_refunding')
        .on(t.refundOf)
        .where(sql`refund_of IS NOT NULL`),
      index('expenses_by_split')
        .on(t.splitId)
        .where(sql`split_id IS NOT NULL`),
      // These three hold only shared entries. Balances are read from the first two alone.
      index('expenses_by_payer')
        .on(t.paidBy, t.amount, t.refund, t.deletedOn)
        .where(sql`paid_by IS NOT NULL`),
      index('expenses_by_division')
        .on(t.division, t.refund, t.amount, t.deletedOn)
        .where(sql`division IS NOT NULL`),
      index('expenses_shared_by_date')
        .on(t.date, t.createdAt)
        .where(sql`paid_by IS NOT NULL`),
      isAmount(t.amount),
      isFlag(t.refund),
      isFlag(t.income),
      check('income_is_no_refund', sql`NOT (${t.income} AND ${t.refund})`),
      isDay(t.date),
      hasLength(t.note, 1, LIMITS.memo),
      isList(t.tags),
      ...isPhotoList('expenses', t.photos),
      isAmount(t.originalAmount),
      check('original_currency_is_code', sql`${t.originalCurrency} GLOB '[A-Z][A-Z][A-Z]'`),
      check(
        'rate_is_decimal',
        sql`length(${t.rate}) <= 20 AND ${t.rate} GLOB '*[1-9]*' AND ${t.rate} NOT GLOB '*[^0-9.]*' AND ${t.rate} NOT GLOB '*.*.*'`,
      ),
      check(
        'original_amount_has_rate',
        sql`(${t.originalAmount} IS NULL) = (${t.originalCurrency} IS NULL) AND (${t.originalAmount} IS NULL) = (${t.rate} IS NULL)`,
      ),
      check('payer_has_division', sql`(${t.paidBy} IS NULL) = (${t.division} IS NULL)`),
      check('income_is_not_shared', sql`NOT ${t.income} OR ${t.paidBy} IS NULL`),
      isOneOf(t.source, EXPENSE_SOURCES),
      isDay(t.deletedOn),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { amount: 'money', originalAmount: 'plain' },
    photos: ['photos'],
    tags: ['tags'],
    search: { group: 'ledger', fields: ['note', 'tags'] },
    records: { section: 'ledger', where: sql`deleted_on IS NULL` },
  },
);
