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
