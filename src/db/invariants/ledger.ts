import { inScope, type Invariant } from './rules';
import { budgets } from '../schema/budgets';
import { expenses } from '../schema/expenses';

export const LEDGER_INVARIANTS: Invariant[] = [
  ...[expenses, budgets].map(({ categoryId }) => inScope(categoryId, 'expense')),
];
