import { ONE, type Quantity, stepFor } from '../quantity';
import type { ListedItem } from './item';

type Level = Pick<ListedItem, 'quantity' | 'minStock' | 'unit'>;

/** What the picker starts with: what the minimum lacks, and at least one step. */
export const restockAmount = ({ quantity, minStock, unit }: Level): Quantity =>
  Math.max(stepFor(unit), (minStock ?? 0) - quantity);

/** Enough to stop being low. Stock at its minimum still is, so that takes a step more. */
export function clearingAmount(level: Level): Quantity {
  const amount = restockAmount(level);
  return level.quantity + amount === level.minStock ? amount + stepFor(level.unit) : amount;
}

/** The amounts worth one tap, smallest first. The quantity that a price is for is usually a packet. */
export function likelyAmounts(item: Level & Pick<ListedItem, 'priceQuantity' | 'lastBought'>): Quantity[] {
  const amounts = [
    restockAmount(item),
    clearingAmount(item),
    item.lastBought,
    item.priceQuantity === ONE ? null : item.priceQuantity,
  ];
  const known = [...new Set(amounts.filter((amount) => amount !== null))];
  const step = stepFor(item.unit);
  const offered = known.length > 1 ? known : [...new Set([...known, step, 2 * step, 3 * step])];
  return offered.sort((a, b) => a - b);
}
