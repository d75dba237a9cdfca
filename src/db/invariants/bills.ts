import { sql } from 'drizzle-orm';

import { forbidden, type Invariant } from './rules';
import { billInstances, bills } from '../schema/bills';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

export const BILLS_INVARIANTS: Invariant[] = [
  forbidden(
    bills,
    'category_id_in_scope',
    sql`(SELECT ${categories.scope} FROM ${categories} WHERE ${categories.id} = ${bills.categoryId})
      <> iif(${bills.income}, 'income', 'expense')`,
  ),
  forbidden(
    billInstances,
    'paid_is_confirmed',
    sql`${billInstances.status} <> 'confirmed' AND EXISTS (
      SELECT 1 FROM ${expenses} WHERE ${expenses.id} = ${billInstances.expenseId} AND ${expenses.deletedOn} IS NULL)`,
  ),
];
