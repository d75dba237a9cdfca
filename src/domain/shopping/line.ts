import { sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import { LIMITS } from '../limits';
import type { Money } from '../money';
import type { Priced } from '../price';
import { ONE, type Quantity } from '../quantity';
import { RuleError } from '../rule-error';
import { type Goods, itemKey } from '../stock/item';

export const LINE_STATUSES = ['open', 'bought'] as const;

/** A line as it shows. Its item's category and shop win over its own, and its own price over its item's. */
export interface Line extends Goods, Priced {
  id: string;
  itemId: string | null;
  categoryId: string | null;
  shop: string | null;
  note: string | null;
  /** Its price was typed for this line, and is not just its item's last one. */
  ownPrice: boolean;
  /** The one that was chosen for its item. */
  picture: string | null;
  status: (typeof LINE_STATUSES)[number];
  boughtAt: number | null;
  boughtOn: Day | null;
}

/** The lines that no trip has closed, in figures. */
export interface ListFigures {
  open: number;
  bought: number;
  priced: number;
  /** About what the priced ones cost. Ticked lines count, since the ledger does not have them yet. */
  estimate: Money;
  shops: ShopCount[];
}

/** How many lines a shop has. Null is no shop. */
export interface ShopCount {
  shop: string | null;
  open: number;
  bought: number;
}

/** An absent shop is any, and null is none. */
export interface ListFilter {
  shop?: string | null;
}

/** Something that is wanted, as it was asked for. */
export interface NewLine extends Goods, Partial<Priced> {
  /** Given, it makes an add that is sent twice count once. */
  lineId?: string;
  /** These two are the user's choices, null included, and are remembered. */
  categoryId?: string | null;
  shop?: string | null;
  note?: string | null;
  /** What a typed line left open: "2 milk" its unit, and "milk" its whole amount. */
  omits?: 'unit' | 'amount';
  /** All that was typed, which may turn out to be an item's name, as "7 Up" is. */
  phrase?: string;
  /** The name and unit stand as they are. */
  exact?: boolean;
}

/** What an edit asks for. Only a new name or unit is resolved, and a unit that was cleared stays away. */
export function editedLine(line: Goods & { id: string }, changes: Partial<NewLine>): NewLine {
  const edited = { name: line.name, unit: line.unit, quantity: line.quantity, ...changes, lineId: line.id };
  return { ...edited, exact: itemKey(edited) === itemKey(line) || (line.unit !== '' && edited.unit === '') };
}

/** Each remark once. */
export const joinedNotes = (notes: readonly (string | null | undefined)[]): string | null =>
  [...new Set(notes.flatMap((note) => note?.split('; ') ?? []))].join('; ') || null;

export function totalQuantity(parts: readonly { quantity: Quantity }[]): Quantity {
  const total = sumOf(parts, (part) => part.quantity);
  if (total > LIMITS.quantity) {
    throw new RuleError('errors.tooLarge', { field: 'quantity', values: { limit: LIMITS.quantity / ONE } });
  }
  return total;
}

/** Undo takes back only the difference that a change made. If that cannot be listed, the old quantity returns. */
export function quantityUndone(before: Quantity, after: Quantity, now: Quantity): Quantity {
  const quantity = now - (after - before);
  return quantity > 0 && quantity <= LIMITS.quantity ? quantity : before;
}
