import { type Day, daysBetween } from '@/utils/days';

import type { Expense } from '../ledger/expense';
import type { Money } from '../money';
import type { Priced } from '../price';
import type { Line } from './line';
import type { Price } from '../stock/prices';

/** A bought line that waits for its trip to be finished. */
export interface TripLine extends Line {
  usualPrice: Price | null;
  /** Days that it kept last time. */
  shelfLife: number | null;
}

export interface Trip {
  date: Day;
  lines: (Priced & { id: string; expiryDate: Day | null })[];
  /** Null finishes with no expense. The receipt's total replaces the sum of the lines. */
  expense: (Pick<Expense, 'categoryId' | 'note'> & { receipt: Money | null }) | null;
}

/** The day of the last tick. */
export const tripDayOf = (lines: readonly Line[]): Day | null =>
  lines
    .flatMap(({ boughtOn }) => boughtOn ?? [])
    .sort()
    .at(-1) ?? null;

/** Anything longer is a slip in the year. */
const LONGEST_DAYS = 6 * 365;

/** How many days an item kept when it was last bought with a believable date. Give the latest first. */
export const lastShelfLife = (purchases: readonly { day: Day; expiryDate: Day }[]): number | null =>
  purchases
    .map(({ day, expiryDate }) => daysBetween(day, expiryDate))
    .find((days) => days > 0 && days <= LONGEST_DAYS) ?? null;
