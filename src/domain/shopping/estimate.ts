import type { Allowance } from '../budgets/budget';
import type { Money } from '../money';
import { costOf, type Priced } from '../price';
import type { Quantity } from '../quantity';

export interface Estimate {
  total: Money;
  unpriced: number;
}

/** With most prices unknown, a sum would mislead. */
export const canEstimate = (priced: number, all: number): boolean => priced > 0 && priced * 2 >= all;

/** What the lines will cost at their last prices. Null when too few have one. */
export function estimateOf(lines: readonly (Priced & { quantity: Quantity })[]): Estimate | null {
  const unpriced = lines.filter(({ price }) => price === null).length;
  return canEstimate(lines.length - unpriced, lines.length) ? { total: costOf(lines), unpriced } : null;
}

/** Whether what is left of the budget covers the total, falls short of it, or is already overspent. */
export function fitOf(total: Money, { limit, spent }: Allowance): 'fits' | 'short' | 'over' {
  if (spent > limit) return 'over';
  return spent + total > limit ? 'short' : 'fits';
}
