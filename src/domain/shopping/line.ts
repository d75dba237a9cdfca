import { groupBy, sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import { LIMITS } from '../limits';
import type { Priced } from '../price';
import { ONE, type Quantity } from '../quantity';
import { found, RuleError } from '../rule-error';
import { type Goods, itemKey } from '../stock/item';

export const LINE_STATUSES = ['open', 'bought'] as const;

/** A line as it shows. Its item's category and shop win over its own, and its own price over its item's. */
export interface Line extends Goods, Priced {
  id: string;
  itemId: string | null;
  categoryId: string | null;
  shop: string | null;
  note: string | null;
  /** The one that was chosen for its item. */
  picture: string | null;
  status: (typeof LINE_STATUSES)[number];
  boughtAt: number | null;
  boughtOn: Day | null;
}

/** How many lines there are that no trip has closed. */
export interface ListCounts {
  open: number;
  bought: number;
  priced: number;
}

export interface NewLine extends Goods, Partial<Priced> {
  /** Given, it makes an add that is sent twice count once. */
  lineId?: string;
  categoryId?: string | null;
  shop?: string | null;
  note?: string | null;
}

export function totalQuantity(parts: readonly { quantity: Quantity }[]): Quantity {
  const total = sumOf(parts, (part) => part.quantity);
  if (total > LIMITS.quantity) {
    throw new RuleError('errors.tooLarge', { field: 'quantity', values: { limit: LIMITS.quantity / ONE } });
  }
  return total;
}

/** One entry for each name and unit, spelled as it first came. */
export const summedByKey = <Entry extends Goods>(entries: readonly Entry[]): Entry[] =>
  [...groupBy(entries, itemKey).values()].map((same) => ({
    ...found(same[0]),
    quantity: totalQuantity(same),
  }));

/** Undo takes back only the difference that a change made. If that cannot be listed, the old quantity returns. */
export function quantityUndone(before: Quantity, after: Quantity, now: Quantity): Quantity {
  const quantity = now - (after - before);
  return quantity > 0 && quantity <= LIMITS.quantity ? quantity : before;
}
