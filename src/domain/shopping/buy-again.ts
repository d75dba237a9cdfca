import { median } from '@/utils/collections';

import type { Quantity } from '../quantity';
import { type Goods, isLow, type Item } from '../stock/item';

export const FEWEST_PURCHASES = 3;
/** Older purchases say nothing about how the household lives now. */
export const HISTORY_DAYS = 365;
const LATEST_PURCHASES = 8;
/** A habit has ended once it is this overdue and has also missed three turns. */
const LAPSE_DAYS = 90;

interface Habit extends Pick<Item, 'id' | 'name' | 'unit' | 'quantity' | 'minStock'> {
  /** One for each day on which it was bought, the latest first. */
  purchases: [daysAgo: number, amount: Quantity][];
  loweredSinceBought: boolean;
}

/** Something that is due, at its usual amount. */
export interface Offer extends Goods {
  itemId: string;
  everyDays: number;
  daysSince: number;
}

/** The usual gap between purchases, if most gaps are near it. The median shrugs off a holiday. */
function rhythmOf(daysAgo: readonly number[]): number | null {
  const gaps = daysAgo.slice(1).map((earlier, index) => earlier - (daysAgo[index] ?? 0));
  const usual = median(gaps) ?? 0;
  const near = gaps.filter((gap) => gap * 2 >= usual && gap <= usual * 2).length;
  return near >= FEWEST_PURCHASES - 1 && near * 2 > gaps.length ? usual : null;
}

function offerFor(habit: Habit): Offer | null {
  const latest = habit.purchases.slice(0, LATEST_PURCHASES);
  const everyDays = rhythmOf(latest.map(([daysAgo]) => daysAgo));
  const quantity = median(latest.map(([, amount]) => amount));
  const daysSince = latest[0]?.[0];
  if (!everyDays || !quantity || !daysSince) return null;

  // A day early for each week of the rhythm, since a list is written before the trip.
  const due = daysSince >= everyDays - Math.floor(everyDays / 7);
  const lapsed = daysSince > Math.max(LAPSE_DAYS, 3 * everyDays);
  // Many people never record use, so a quantity that has not gone down proves nothing.
  const inStock = habit.loweredSinceBought && habit.quantity * 2 >= quantity && !isLow(habit);
  if (!due || lapsed || inStock) return null;
  return { itemId: habit.id, name: habit.name, unit: habit.unit, quantity, everyDays, daysSince };
}

/** What is due by the household's own rhythm, the most frequent first. */
export const offersFor = (habits: readonly Habit[]): Offer[] =>
  habits
    .flatMap((habit) => offerFor(habit) ?? [])
    .sort((a, b) => a.everyDays - b.everyDays || a.daysSince - b.daysSince);
