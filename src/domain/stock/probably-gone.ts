import { sumOf } from '@/utils/collections';
import { type Day, daysBetween } from '@/utils/days';

import type { Quantity } from '../quantity';
import type { Doubted } from './check';
import { type Holding, type Portion, portionsOf, totalOf } from './holding';
import type { StockItem } from './item';
import { isFresh, type Keeping } from './keeping';
import { rhythmOf } from '../shopping/bought-before';

/** What an item's history says of how it is bought and used. */
export interface Past {
  /** The latest first. */
  purchases: [day: Day, amount: Quantity][];
  /** The user has lowered or counted it since it was last bought. */
  countedSinceBought: boolean;
  /** How much there was when the user last changed or counted it. */
  counted: Quantity;
  /** The days that it kept last time, by a date that the user typed. */
  shelfLife: number | null;
}

export type ItemWithPast = Doubted & Holding & Past & Pick<StockItem, 'placeId' | 'checkedOn'>;

type Evidence = Holding & Omit<Past, 'shelfLife'> & Pick<StockItem, 'checkedOn'>;

/** What is confirmed is left in peace for as long as it usually lasts, within these limits. */
const QUIET_DAYS = { fewest: 14, most: 90 };
/** Buying something that keeps more often than this is stocking up. */
const STOCKING_UP_DAYS = 5;
/** A shop may come this much earlier than usual, and still replace the last one. */
const EARLY_SHARE = 0.7;
/** While nothing replaces it, it is given this many usual gaps. */
const IDLE_GAPS = 2;

/** The days in which the household gets through a purchase, going by its rhythm of buying. */
function daysToUseUp(ages: number[], fresh: boolean, replaced: boolean): number {
  const rhythm = rhythmOf([...new Set(replaced ? [0, ...ages] : ages)].filter((age) => age >= 0));
  if (!rhythm || (!fresh && rhythm < STOCKING_UP_DAYS)) return Infinity;
  return rhythm * (replaced ? EARLY_SHARE : IDLE_GAPS);
}

/**
 * The part of an item's stock that is probably gone on a day: what is past its date, and what was bought
 * longer ago than it keeps or than the household takes to use it. `replaced` says that more was bought
 * on that day, which the evidence leaves out.
 */
export function probablyGone(stock: Evidence, keeping: Keeping, day: Day, replaced: boolean): Portion[] {
  const { checkedOn } = stock;
  const purchases = stock.purchases.map(([boughtOn, amount]) => ({
    age: daysBetween(boughtOn, day),
    amount,
  }));
  const [last] = purchases;
  if (!last || keeping.durable || stock.countedSinceBought) return [];

  const fresh = isFresh(keeping.days);
  const ages = purchases.map(({ age }) => age);
  // On its last day it is still good, unless its successor has come.
  const spoilsIn = (keeping.days ?? Infinity) + (replaced ? 0 : 1);
  const lasts = Math.min(spoilsIn, daysToUseUp(ages, fresh, replaced));

  const quiet = Math.max(QUIET_DAYS.fewest, Math.min(lasts, QUIET_DAYS.most));
  const sinceCheck = checkedOn === null ? Infinity : daysBetween(checkedOn, day);
  if (sinceCheck < quiet && (!replaced || sinceCheck < last.age)) return [];

  const portions = portionsOf(stock);
  const passed = stock.packs.filter(({ expiryDate }) => expiryDate < day);
  const unsure = [
    ...portions.filter(({ expiryDate }) => expiryDate === null),
    ...stock.packs.filter(({ expiryDate, estimated }) => estimated && expiryDate >= day),
  ];
  const recent = purchases.filter(({ age }) => age < lasts);
  // Someone who counted five bags of rice and buys one a week still has five.
  const reserve = fresh || last.age >= spoilsIn ? 0 : stock.counted;
  let surplus = totalOf(unsure) - sumOf(recent, ({ amount }) => amount) - reserve;

  const gone: Portion[] = passed;
  for (const portion of unsure) {
    if (surplus > 0) gone.push({ ...portion, quantity: Math.min(portion.quantity, surplus) });
    surplus -= portion.quantity;
  }
  return gone;
}
