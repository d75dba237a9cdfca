import type { Category } from '../category';
import { type Money, shareReached } from '../money';

const WARNING_PERCENT = 80;

/** What may be spent in a month, and what was. Carry-over can take `limit` below zero, and refunds `spent`. */
export interface Allowance {
  limit: Money;
  spent: Money;
}

/** A budget in one month. With a null category it is the total budget, which counts all spending. */
export interface AnyBudget extends Allowance {
  category: Category | null;
  monthlyLimit: Money;
  carryOver: boolean;
  /** What earlier months left, or below zero overspent. `limit` includes it. */
  carried: Money;
}

/** A category's budget. */
export interface Budget extends AnyBudget {
  category: Category;
}

export const categoryIdOf = ({ category }: AnyBudget): string | null => category?.id ?? null;

const BUDGET_STATES = ['fine', 'warning', 'over'] as const;
type BudgetState = (typeof BUDGET_STATES)[number];

export function budgetStateOf({ limit, spent }: Allowance): BudgetState {
  if (spent > limit) return 'over';
  return spent * 100 >= limit * WARNING_PERCENT ? 'warning' : 'fine';
}

/** A limit that earlier months have used up counts as spent in full. */
export const shareUsed = ({ limit, spent }: Allowance): number =>
  limit > 0 ? shareReached(spent, limit) : 1;

const severityOf = (budget: AnyBudget): number => BUDGET_STATES.indexOf(budgetStateOf(budget));

/** The budget that a change took past a threshold, or the worst of several. */
export function crossedBudget(before: readonly AnyBudget[], after: readonly AnyBudget[]): AnyBudget | null {
  const crossed = after.filter((budget) =>
    before.some((was) => categoryIdOf(was) === categoryIdOf(budget) && severityOf(was) < severityOf(budget)),
  );
  return crossed.sort((a, b) => severityOf(b) - severityOf(a))[0] ?? null;
}
