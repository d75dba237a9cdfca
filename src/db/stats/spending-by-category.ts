import { count } from 'drizzle-orm';
import { QueryBuilder, type SubqueryWithSelection } from 'drizzle-orm/sqlite-core';

import type { Span } from '@/domain/stats/period';

import { netTotal, spentBetween } from '../ledger/sums';
import { expenses } from '../schema/expenses';

const columns = { categoryId: expenses.categoryId, total: netTotal.as('total'), count: count().as('count') };

/** A subquery with one row for each category in use. Joining it is cheaper than joining every expense. */
export const spendingByCategory = ({ from, to }: Span): SubqueryWithSelection<typeof columns, 'spending'> =>
  new QueryBuilder()
    .select(columns)
    .from(expenses)
    .where(spentBetween(from, to))
    .groupBy(expenses.categoryId)
    .as('spending');
