import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPENSE_SOURCES } from '@/domain/ledger/expense';
import { LIMITS } from '@/domain/limits';

import { categories } from './categories';
import { hasLength, isAmount, isCount, isDay, isFlag, isOneOf } from './checks';
import { withTraits } from './traits';

export const expenses = withTraits(
  sqliteTable(
    'expenses',
    {
      id: text('id').primaryKey(),
      amount: integer('amount').notNull(),
      refund: integer('refund', { mode: 'boolean' }).notNull(),
      categoryId: text('category_id')
        .notNull()
        .references(() => categories.id),
      date: text('date').notNull(),
      note: text('note'),
      source: text('source', { enum: EXPENSE_SOURCES }).notNull(),
      /** The local day on which it went to the trash. */
      deletedOn: text('deleted_on'),
      /** On an imported row, what the file said, so that it is known again after the user edits it. */
      importKey: text('import_key'),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      // The last four columns let every sum be read from the index alone.
      index('expenses_live_by_date')
        .on(t.date, t.createdAt, t.categoryId, t.amount, t.refund, t.deletedOn)
        .where(sql`deleted_on IS NULL`),
      index('expenses_in_trash')
        .on(t.deletedOn)
        .where(sql`deleted_on IS NOT NULL`),
      isAmount(t.amount),
      isFlag(t.refund),
      isDay(t.date),
      hasLength(t.note, 1, LIMITS.memo),
      isOneOf(t.source, EXPENSE_SOURCES),
      isDay(t.deletedOn),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { amount: 'money' },
    photos: [],
    tags: [],
    search: { group: 'ledger', fields: ['note'] },
    records: { section: 'ledger', where: sql`deleted_on IS NULL` },
  },
);
