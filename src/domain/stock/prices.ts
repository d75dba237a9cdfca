import { median } from '@/utils/collections';
import type { Day } from '@/utils/days';

import { divideRounded, type Money } from '../money';
import { costOf, defaultPriceQuantity, type Priced } from '../price';
import type { Quantity } from '../quantity';
import type { Item } from './item';

/** A price that is known. */
export interface Price {
  price: Money;
  priceQuantity: Quantity;
}

export interface PriceHistory {
  /** The latest purchases that have a price, newest first. */
  latest: (Price & { id: string; day: Day; shop: string | null })[];
  /** How much was ever bought at each price. */
  bought: (Price & { quantity: Quantity })[];
}

/** The usual price rests on this many of the latest purchases, so it follows inflation. */
export const USUAL_PRICE_PURCHASES = 7;
const FEWEST_PURCHASES = 3;
const WELL_ABOVE_PERCENT = 125n;
const FEWEST_USES = 2;

/** A typed price with the quantity that it is for, which is the default when none was typed. */
export const pricedFor = (typed: Priced & { unit: string; quantity: Quantity }): Priced => ({
  price: typed.price,
  priceQuantity:
    typed.price === null ? null : (typed.priceQuantity ?? defaultPriceQuantity(typed.unit, typed.quantity)),
});

/** For ordering and drawing only: it is not exact. */
export const rateOf = ({ price, priceQuantity }: Price): number => price / priceQuantity;

/** The middle of the latest prices, so one odd one does not move it. Null when too few. */
export function usualPrice(latest: readonly Price[]): Price | null {
  if (latest.length < FEWEST_PURCHASES) return null;
  const rate = median(latest.map(rateOf));
  const usual = latest.find((price) => rateOf(price) === rate);
  return usual ? { price: usual.price, priceQuantity: usual.priceQuantity } : null;
}

/** Whether a price is at least a quarter above the usual one, for the same quantity. */
export function isWellAbove({ price, priceQuantity }: Priced, usual: Price | null | undefined): boolean {
  if (price === null || priceQuantity === null || !usual) return false;
  return (
    BigInt(price) * BigInt(usual.priceQuantity) * 100n >=
    BigInt(usual.price) * BigInt(priceQuantity) * WELL_ABOVE_PERCENT
  );
}

/**
 * All that was paid for an item, over the times that it was used. With no price in its history, its
 * own price stands for what is in stock. Null with no price, or before the second use.
 */
export function costPerUse(
  item: Priced & Pick<Item, 'quantity' | 'usageCount'>,
  bought: PriceHistory['bought'],
): { total: Money; each: Money } | null {
  const total = costOf(bought.length > 0 ? bought : [item]);
  if (total === 0 || item.usageCount < FEWEST_USES) return null;
  return { total, each: divideRounded(total, item.usageCount) };
}
