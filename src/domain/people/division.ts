import { sumOf } from '@/utils/collections';

import type { Money } from '../money';

export const MOST_SHARES = 999;

/** Who a cost is for. Shares are never stored: they are worked out from this, so they sum whatever the amount becomes. */
export interface Division {
  weights: [personId: string, weight: number][];
  /** The weights were typed as amounts. */
  exact?: boolean;
  /** The place in `weights` from which odd cents are handed out. An entry gets it when it is first saved. */
  first?: number;
}

export type Shares = Map<string, Money>;

export const totalWeightOf = ({ weights }: Division): number => sumOf(weights, ([, weight]) => weight);

export function addTo(shares: Shares, id: string, amount: Money): void {
  shares.set(id, (shares.get(id) ?? 0) + amount);
}

/** Each share is rounded down, and the cents left over go to those who lost most by that. */
export function sharesOf(amount: Money, division: Division): Shares {
  const { weights, first = 0 } = division;
  const total = totalWeightOf(division);
  if (amount === total) return new Map(weights);

  const parts = weights.map(([id, weight], place) => {
    const product = BigInt(amount) * BigInt(weight);
    const turn = place < first ? place + weights.length : place;
    return { id, turn, share: Number(product / BigInt(total)), lost: Number(product % BigInt(total)) };
  });
  const shares: Shares = new Map(parts.map(({ id, share }) => [id, share]));
  const odd = amount - sumOf(parts, ({ share }) => share);
  parts.sort((a, b) => b.lost - a.lost || a.turn - b.turn);
  for (const { id } of parts.slice(0, odd)) addTo(shares, id, 1);
  return shares;
}

/** The sum of `sharesOf` for many amounts. Those with the same remainder round alike, so each is divided once. */
export function sumShares(amounts: readonly Money[], division: Division): Shares {
  const total = totalWeightOf(division);
  const remainders = new Map<number, number>();
  let rounds = 0;
  for (const amount of amounts) {
    const remainder = amount % total;
    rounds += (amount - remainder) / total;
    if (remainder > 0) remainders.set(remainder, (remainders.get(remainder) ?? 0) + 1);
  }
  const shares: Shares = new Map(division.weights.map(([id, weight]) => [id, rounds * weight]));
  remainders.forEach((count, remainder) =>
    sharesOf(remainder, division).forEach((share, id) => addTo(shares, id, share * count)),
  );
  return shares;
}

/** The odd cent starts at a place that depends on the amount, and moves on each time that amount comes again. */
export function withOddCent(division: Division, amount: Money, timesBefore: number): Division {
  const { length } = division.weights;
  return { ...division, first: division.first ?? (Math.floor(amount / length) + timesBefore) % length };
}
