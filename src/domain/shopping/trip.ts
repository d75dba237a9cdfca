import { groupBy } from '@/utils/collections';
import type { Day } from '@/utils/days';

import type { Expense } from '../ledger/expense';
import type { Money } from '../money';
import type { Sharing } from '../people/sharing';
import type { Priced } from '../price';
import type { Quantity } from '../quantity';
import type { Line } from './line';
import type { Answer } from '../stock/check';
import type { Keeping } from '../stock/keeping';
import type { ItemWithPast } from '../stock/probably-gone';

/** A bought line that waits for its trip to be finished. */
export interface WaitingLine extends Line {
  /** Its past leaves out the lines that wait. Null if it was deleted. */
  item: ItemWithPast | null;
}

/** With what the catalogue of goods adds. */
export interface TripLine extends WaitingLine {
  keeping: Keeping;
  usualPlaceId: string | null;
}

/** What the user changed on a line. The rest follows the line, so lines may come and go under the form. */
export interface LineEdit {
  leftOut?: boolean;
  price?: string;
  priceQuantity?: Quantity;
  /** Null refuses the usual date too. */
  expiryDate?: Day | null;
}

/** What the end of a trip tells about one line. Its price is what was paid, if that is known. */
export interface SettledLine extends Priced {
  id: string;
  expiryDate: Day | null;
  estimated?: boolean;
  /** For an item that has none. */
  usualPlaceId?: string | null;
}

export interface Trip {
  date: Day;
  shop?: string | null;
  lines: SettledLine[];
  /** What became of the stock that was there before. */
  earlier?: Answer[];
  /** Of its expense. As usual unless given. */
  sharing?: Sharing;
  /** Null finishes with no expense. The receipt's total replaces the sum of the lines. */
  expense: (Pick<Expense, 'categoryId' | 'note' | 'photos'> & { receipt: Money | null }) | null;
}

/** The day of the last tick. */
export const tripDayOf = (lines: readonly Line[]): Day | null =>
  lines
    .flatMap(({ boughtOn }) => boughtOn ?? [])
    .sort()
    .at(-1) ?? null;

/** The shop that most of the lines name, if there is one. */
export const tripShopOf = (lines: readonly Line[]): string | null =>
  [...groupBy(lines, ({ shop }) => shop)].find(([, same]) => same.length * 2 > lines.length)?.[0] ?? null;

/** A line of a finished trip. Its price is what was paid, if that is known. */
export type Purchase = Priced & Pick<Line, 'id' | 'name' | 'unit' | 'quantity' | 'picture' | 'categoryId'>;
