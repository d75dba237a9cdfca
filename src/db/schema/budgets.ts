import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { FIRST_DAY } from '@/utils/days';

import { categories } from './categories';
import { isAmount, isBetween, isCount, isDay } from './checks';
import { withTraits } from './traits';

/** One row for each `BudgetRule` that a budget has had. A change ends one and begins the next. */
export const budgets = withTraits(
  sqliteTable(
    'budgets',
    {
      id: integer('id').primaryKey(),
      /** Null on the total budget. */
      categoryId: text('category_id').references(() => categories.id, { onDelete: 'cascade' }),
      monthlyLimit: integer('monthly_limit').notNull(),
      since: text('since').notNull().default(FIRST_DAY),
      until: text('until'),
      carriedSince: text('carried_since'),
      opening: integer('opening').notNull().default(0),
    },
    (t) => [
      uniqueIndex('budgets_in_force')
        .on(t.categoryId)
        .where(sql`until IS NULL`),
      uniqueIndex('budgets_total_in_force')
        .on(sql`category_id IS NULL`)
        .where(sql`until IS NULL AND category_id IS NULL`),
      isCount(t.id),
      isAmount(t.monthlyLimit),
      isDay(t.since),
      isDay(t.until),
      isDay(t.carriedSince),
      isBetween(t.opening, -LIMITS.amount, LIMITS.amount),
    ],
  ),
  {
    numbers: { id: 'plain', monthlyLimit: 'money', opening: 'money' },
    photos: [],
    tags: [],
    search: null,
    records: { section: 'budgets', where: sql`until IS NULL` },
  },
);
