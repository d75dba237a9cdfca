import { LIMITS } from '../limits';
import { unitKeyOf } from '../paste/units';
import type { Quantity } from '../quantity';

/** A quantity in the new unit is the old one times the first number, over the second. */
export type Ratio = [times: number, over: number];

const THOUSANDFOLD: Record<string, string> = { g: 'kg', ml: 'l' };

/** Null when neither unit says how much of the other it is. Two spellings of one unit are 1 to 1. */
export function ratioBetween(oldUnit: string, newUnit: string): Ratio | null {
  const [from, to] = [unitKeyOf(oldUnit), unitKeyOf(newUnit)];
  if (from === to) return [1, 1];
  if (THOUSANDFOLD[from] === to) return [1, 1000];
  return THOUSANDFOLD[to] === from ? [1000, 1] : null;
}

export const converted = (quantity: Quantity, [times, over]: Ratio): Quantity => (quantity * times) / over;

/** Whether a quantity can be kept exactly in the new unit. */
export function converts(quantity: Quantity, ratio: Ratio): boolean {
  const result = converted(quantity, ratio);
  return Number.isInteger(result) && Math.abs(result) <= LIMITS.quantity;
}
