import { sql } from 'drizzle-orm';

import { forbidden, inScope, type Invariant } from './rules';
import { budgets } from '../schema/budgets';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

export const LEDGER_INVARIANTS: Invariant[] = [
  forbidden(
    expenses,
    'category_id_in_scope',
    sql`(SELECT ${categories.scope} FROM ${categories} WHERE ${categories.id} = ${expenses.categoryId})
      <> iif(${expenses.income}, 'income', 'expense')`,
  ),
  inScope(budgets.categoryId, 'expense'),
];
