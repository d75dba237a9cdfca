import type { Allowance } from '../budgets/budget';
import type { Money } from '../money';

/** With most prices unknown, a sum would mislead. */
export const canEstimate = (priced: number, all: number): boolean => priced > 0 && priced * 2 >= all;

/** Whether what is left of the budget covers the total, falls short of it, or is already overspent. */
export function fitOf(total: Money, { limit, spent }: Allowance): 'fits' | 'short' | 'over' {
  if (spent > limit) return 'over';
  return spent + total > limit ? 'short' : 'fits';
}
