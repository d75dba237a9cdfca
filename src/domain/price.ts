import { divideRounded, type Money } from './money';
import { isSmallUnit, ONE, type Quantity } from './quantity';

/** A price for a stated quantity: "1.29 per 500 g". Both parts are set, or neither. */
export interface Priced {
  price: Money | null;
  priceQuantity: Quantity | null;
}

/** What a typed price is for when nothing says: one unit, or the whole amount of grams or millilitres. */
export const defaultPriceQuantity = (unit: string, quantity: Quantity): Quantity =>
  isSmallUnit(unit) && quantity > 0 ? quantity : ONE;

const greatestDivisor = (a: bigint, b: bigint): bigint => (b === 0n ? a : greatestDivisor(b, a % b));

/** The cost of the priced goods, summed as an exact fraction and rounded once. */
export function costOf(goods: readonly (Priced & { quantity: Quantity })[]): Money {
  let [top, bottom] = [0n, 1n];
  for (const { quantity, price, priceQuantity } of goods) {
    if (price === null || priceQuantity === null) continue;
    const per = BigInt(priceQuantity);
    const shared = greatestDivisor(bottom, per);
    top = top * (per / shared) + BigInt(quantity) * BigInt(price) * (bottom / shared);
    bottom *= per / shared;
  }
  return divideRounded(top, bottom);
}
