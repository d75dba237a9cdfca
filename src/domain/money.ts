import { code as findCurrency } from 'currency-codes';

import { memoize } from '@/utils/memoize';

/** Money in integer minor units of the household's one currency: €12.50 is 1250. */
export type Money = number;

export const isCurrency = (code: string): boolean => findCurrency(code)?.code === code;

/** ISO 4217 decimals: 0 for yen, 2 for euros, 3 for dinars. */
export const decimalsOf = memoize((currency: string): number => findCurrency(currency)?.digits ?? 2);

/** A share in whole percent, rounded down, so that it reads 80% or 100% only once that is reached. */
export const shareReached = (part: Money, whole: Money): number =>
  Math.floor((Math.max(0, part) * 100) / whole) / 100;

/** An exact division, rounded half away from zero. */
export function divideRounded(dividend: number | bigint, divisor: number | bigint): number {
  const [top, bottom] = [BigInt(dividend), BigInt(divisor)];
  return Number((2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom));
}
