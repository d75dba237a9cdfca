import { groupBy, sumOf } from '@/utils/collections';
import { addDays, type Day } from '@/utils/days';

import { found } from '../rule-error';
import type { TripLine } from './trip';
import type { Doubt } from '../stock/check';
import { portionsOf, withoutNewest } from '../stock/holding';
import { isFresh } from '../stock/keeping';
import { probablyGone } from '../stock/probably-gone';

/** The stock that a bought item had before the trip. */
export interface EarlierStock extends Doubt {
  likelyGone: boolean;
}

/** One for each bought item that already had stock. */
export const earlierStockOf = (lines: readonly TripLine[], day: Day): EarlierStock[] =>
  [...groupBy(lines, ({ itemId }) => itemId).values()].flatMap((same) => {
    const { item, keeping } = found(same[0]);
    const bought = sumOf(same, ({ quantity }) => quantity);
    if (!item || item.quantity <= bought) return [];

    const before = withoutNewest(item, bought);
    const guess = probablyGone({ ...item, ...before }, keeping, day, true);
    const all = portionsOf(before);
    // Fresh chicken replaces what was in the fridge, and not what was put in the freezer.
    const atHand = all.filter(({ placeId }) => !placeId);
    const portions = [guess, atHand].find((some) => some.length > 0) ?? all;
    return { item, portions, whole: before.quantity, likelyGone: guess.length > 0 };
  });

/** The date that a line's goods usually have. The catalogue speaks only for fresh ones. */
export function usualDateOf({ keeping: { days }, item }: TripLine, day: Day): Day | null {
  return days !== null && (isFresh(days) || item?.shelfLife) ? addDays(day, days) : null;
}
