import { sql } from 'drizzle-orm';

import { forbidden, inScope, type Invariant, isOutOfScope } from './rules';
import { budgets } from '../schema/budgets';
import { expenses } from '../schema/expenses';

export const LEDGER_INVARIANTS: Invariant[] = [
  forbidden(
    expenses,
    'category_id_in_scope',
    sql`iif(${expenses.income}, ${isOutOfScope(expenses.categoryId, 'income')}, ${isOutOfScope(expenses.categoryId, 'expense')})`,
  ),
  inScope(budgets.categoryId, 'expense'),
];
