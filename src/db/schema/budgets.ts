import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { categories } from './categories';
import { isAmount } from './checks';
import { withTraits } from './traits';

export const budgets = withTraits(
  sqliteTable(
    'budgets',
    {
      categoryId: text('category_id')
        .primaryKey()
        .references(() => categories.id, { onDelete: 'cascade' }),
      monthlyLimit: integer('monthly_limit').notNull(),
    },
    (t) => [isAmount(t.monthlyLimit)],
  ),
  { numbers: { monthlyLimit: 'money' }, photos: [], tags: [], search: null, records: { section: 'budgets' } },
);
