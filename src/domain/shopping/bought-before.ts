import { median, sumOf } from '@/utils/collections';

import type { Quantity } from '../quantity';
import { found } from '../rule-error';
import { type Goods, isLow, type Item } from '../stock/item';

export const FEWEST_PURCHASES = 3;
/** Older purchases say nothing about how the household lives now. */
export const HISTORY_DAYS = 365;
const LATEST_PURCHASES = 8;
/** A habit has ended once it is this overdue and has also missed three turns. */
const LAPSE_DAYS = 90;

interface Habit extends Pick<
  Item,
  'id' | 'name' | 'unit' | 'quantity' | 'minStock' | 'categoryId' | 'picture'
> {
  /** One for each day on which it was bought, the latest first. */
  purchases: [daysAgo: number, amount: Quantity][];
  loweredSinceBought: boolean;
  /** The user has said since the last purchase that it is not due. */
  dismissed: boolean;
}

/** Something that was bought before, at its last quantity. */
export interface Offer extends Goods, Pick<Item, 'categoryId' | 'picture'> {
  itemId: string;
  daysSince: number;
  /** The days between its purchases, if by that it is due again. */
  dueEvery: number | null;
}

/** The usual gap between purchases, if most gaps are near it. The median shrugs off a holiday. */
export function rhythmOf(daysAgo: readonly number[]): number | null {
  const gaps = daysAgo.slice(1).map((earlier, index) => earlier - (daysAgo[index] ?? 0));
  const usual = median(gaps) ?? 0;
  const near = gaps.filter((gap) => gap * 2 >= usual && gap <= usual * 2).length;
  return near >= FEWEST_PURCHASES - 1 && near * 2 > gaps.length ? usual : null;
}

function dueEvery(habit: Habit): number | null {
  const latest = habit.purchases.slice(0, LATEST_PURCHASES);
  const everyDays = rhythmOf(latest.map(([daysAgo]) => daysAgo));
  const usual = median(latest.map(([, amount]) => amount));
  const daysSince = latest[0]?.[0];
  if (!everyDays || !usual || !daysSince) return null;

  // A day early for each week of the rhythm, since a list is written before the trip.
  const due = daysSince >= everyDays - Math.floor(everyDays / 7);
  const lapsed = daysSince > Math.max(LAPSE_DAYS, 3 * everyDays);
  // Many people never record use, so a quantity that has not gone down proves nothing.
  const inStock = habit.loweredSinceBought && habit.quantity * 2 >= usual && !isLow(habit);
  return due && !lapsed && !inStock && !habit.dismissed ? everyDays : null;
}

function offerFor(habit: Habit): Offer {
  const { id, name, unit, categoryId, picture } = habit;
  const [daysSince, quantity] = found(habit.purchases[0]);
  return { itemId: id, name, unit, quantity, categoryId, picture, daysSince, dueEvery: dueEvery(habit) };
}

/** A purchase a month ago counts half as much as today's. */
const weightOf = ({ purchases }: Habit): number =>
  sumOf(purchases, ([daysAgo]) => 30 / (30 + Math.abs(daysAgo)));

/** What is due by the household's own rhythm first, and then what it buys most. */
export const offersFor = (habits: readonly Habit[]): Offer[] =>
  habits
    .map((habit) => ({ offer: offerFor(habit), weight: weightOf(habit) }))
    .sort((a, b) => Number(!a.offer.dueEvery) - Number(!b.offer.dueEvery) || b.weight - a.weight)
    .map(({ offer }) => offer);
