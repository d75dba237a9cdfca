import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RULE_SUBJECTS, TREATMENTS } from '@/domain/payees/rule';

import { categories } from './categories';
import { isFlag, isName, isOneOf } from './checks';
import { expenses } from './expenses';
import { withTraits } from './traits';

/** Every row that an import has dealt with, so that it is known again whatever became of its entry. */
export const importedRows = withTraits(
  sqliteTable(
    'imported_rows',
    {
      id: text('id').primaryKey(),
      /** Its day, amount and note as they were read. */
      key: text('key').notNull(),
      /** A hash of its cells as they were written. Format 1 kept none. */
      digest: text('digest'),
      /** A hash of the bank's own marks on it, if it had any. */
      reference: text('reference'),
      pending: integer('pending', { mode: 'boolean' }).notNull().default(false),
      /** The entry that it became or was paired with. Null if it was left out, or that entry is gone. */
      expenseId: text('expense_id').references(() => expenses.id, { onDelete: 'set null' }),
    },
    (t) => [index('imported_rows_by_expense').on(t.expenseId), isFlag(t.pending)],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);

export const filingRules = withTraits(
  sqliteTable(
    'filing_rules',
    {
      subject: text('subject', { enum: RULE_SUBJECTS }).notNull(),
      key: text('key').notNull(),
      incoming: integer('incoming', { mode: 'boolean' }).notNull(),
      name: text('name').notNull(),
      treatment: text('treatment', { enum: TREATMENTS }),
      categoryId: text('category_id').references(() => categories.id, { onDelete: 'set null' }),
    },
    (t) => [
      primaryKey({ columns: [t.subject, t.key, t.incoming] }),
      isOneOf(t.subject, RULE_SUBJECTS),
      isFlag(t.incoming),
      isName(t.name),
      isOneOf(t.treatment, TREATMENTS),
    ],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);
