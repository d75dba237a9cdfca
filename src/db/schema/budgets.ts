import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { categories } from './categories';
import { isAmount } from './checks';

export const budgets = sqliteTable(
  'budgets',
  {
    categoryId: text('category_id')
      .primaryKey()
      .references(() => categories.id, { onDelete: 'cascade' }),
    monthlyLimit: integer('monthly_limit').notNull(),
  },
  (t) => [isAmount(t.monthlyLimit)],
);
