import { ONE, type Quantity, stepFor } from '../quantity';
import type { Item } from './item';

type Level = Pick<Item, 'quantity' | 'minStock' | 'unit'>;

/** How much goes on the list unless the user says otherwise: what the minimum lacks, and at least 1. */
export const restockAmount = ({ quantity, minStock }: Level): Quantity =>
  Math.max(ONE, (minStock ?? 0) - quantity);

/** Stock at its minimum is still low. This is the amount that clears it, when `restockAmount` does not. */
export function clearingAmount(level: Level): Quantity | null {
  const amount = restockAmount(level);
  return level.quantity + amount === level.minStock ? amount + stepFor(level.unit) : null;
}

/** The amounts worth one tap, smallest first. The quantity that a price is for is usually a packet. */
export function likelyAmounts(item: Level & Pick<Item, 'priceQuantity'>): Quantity[] {
  const amounts = [
    restockAmount(item),
    clearingAmount(item),
    item.priceQuantity === ONE ? null : item.priceQuantity,
  ];
  const known = [...new Set(amounts.filter((amount) => amount !== null))];
  const step = stepFor(item.unit);
  const offered = known.length > 1 ? known : [...new Set([...known, step, 2 * step, 3 * step])];
  return offered.sort((a, b) => a - b);
}
