import type { Category } from '../category';
import type { Money } from '../money';

const WARNING_PERCENT = 80;

/** What may be spent in a month, and what was. Refunds can take `spent` below zero. */
export interface Allowance {
  limit: Money;
  spent: Money;
}

export interface Budget extends Allowance {
  category: Category;
}

const BUDGET_STATES = ['fine', 'warning', 'over'] as const;
type BudgetState = (typeof BUDGET_STATES)[number];

export function budgetStateOf({ limit, spent }: Allowance): BudgetState {
  if (spent > limit) return 'over';
  return spent * 100 >= limit * WARNING_PERCENT ? 'warning' : 'fine';
}

const severityOf = (budget: Budget): number => BUDGET_STATES.indexOf(budgetStateOf(budget));

/** The budget that a change took past a threshold, or the worst of several. */
export function crossedBudget(before: readonly Budget[], after: readonly Budget[]): Budget | null {
  const crossed = after.filter((budget) =>
    before.some((was) => was.category.id === budget.category.id && severityOf(was) < severityOf(budget)),
  );
  return crossed.sort((a, b) => severityOf(b) - severityOf(a))[0] ?? null;
}
