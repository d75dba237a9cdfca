import { groupBy, sumOf } from '@/utils/collections';
import { compareDays, type Day } from '@/utils/days';

import { LIMITS } from '../limits';
import { ONE, type Quantity } from '../quantity';
import { found, RuleError } from '../rule-error';

/** In days. Anything longer is a slip in the year. */
export const LONGEST_KEEPING = 6 * 365;

/** One pack, or with no date the undated rest. */
export interface Portion {
  quantity: Quantity;
  expiryDate: Day | null;
  /** Where it is, if not in its item's place. */
  placeId?: string | null;
  openedOn?: Day | null;
  /** The date is how long such a thing usually keeps, and not the label's. */
  estimated?: boolean;
}

/** A dated part of an item's quantity. */
export interface Pack extends Portion {
  expiryDate: Day;
}

/** A quantity with its dated packs, earliest first. The rest of the quantity is undated. */
export interface Holding {
  quantity: Quantity;
  packs: Pack[];
}

export const totalOf = (portions: readonly Portion[]): Quantity => sumOf(portions, (one) => one.quantity);

/** Equal for portions that differ in nothing but quantity. It starts with the date, and so sorts by it. */
export const portionKey = ({ expiryDate, openedOn, placeId, estimated }: Portion): string =>
  expiryDate === null ? '' : [expiryDate, openedOn ?? 'sealed', !!estimated, placeId ?? ''].join(' ');

/** Like packs as one, earliest first, and none empty. */
export const tidyPacks = (packs: readonly Pack[]): Pack[] =>
  [...groupBy(packs, portionKey)]
    .sort(([a], [b]) => compareDays(a, b))
    .map(([, same]) => ({ ...found(same[0]), quantity: totalOf(same) }))
    .filter((pack) => pack.quantity > 0);

/** Cuts the packs in two, after the earliest `amount`. */
function cut(packs: readonly Pack[], amount: Quantity): [earlier: Pack[], later: Pack[]] {
  const [earlier, later]: [Pack[], Pack[]] = [[], []];
  for (const pack of packs) {
    const part = Math.min(pack.quantity, amount - totalOf(earlier));
    earlier.push({ ...pack, quantity: part });
    later.push({ ...pack, quantity: pack.quantity - part });
  }
  return [tidyPacks(earlier), tidyPacks(later)];
}

export const holdingOf = (...portions: Portion[]): Holding => ({
  quantity: totalOf(portions),
  packs: tidyPacks(portions.filter((portion): portion is Pack => portion.expiryDate !== null)),
});

export const undated = (quantity: Quantity): Holding => ({ quantity, packs: [] });

/** How much there is of a pack, or of the undated rest. */
export const quantityLike = ({ quantity, packs }: Holding, portion: Portion): Quantity =>
  portion.expiryDate === null
    ? quantity - totalOf(packs)
    : totalOf(packs.filter((pack) => portionKey(pack) === portionKey(portion)));

/** Both together. Each part keeps its own date, so fresh stock never inherits an old one. */
export function combine(first: Holding, second: Holding): Holding {
  const quantity = first.quantity + second.quantity;
  if (quantity > LIMITS.quantity) {
    throw new RuleError('stock.errors.tooMuch', {
      field: 'quantity',
      values: { limit: LIMITS.quantity / ONE },
    });
  }
  return { quantity, packs: tidyPacks([...first.packs, ...second.packs]) };
}

export interface Taking {
  taken: Holding;
  left: Holding;
}

/** Use takes from the earliest pack and from the undated rest last. It stops at nothing left. */
export function takeEarliest(holding: Holding, wanted: Quantity): Taking {
  const amount = Math.min(wanted, holding.quantity);
  const [earlier, later] = cut(holding.packs, amount);
  return {
    taken: { quantity: amount, packs: earlier },
    left: { quantity: holding.quantity - amount, packs: later },
  };
}

/** Takes from these portions only, and no more than each holds. */
export function takePortions(holding: Holding, ...wanted: Portion[]): Taking {
  const taken = holdingOf(
    ...wanted.map((one) => ({ ...one, quantity: Math.min(one.quantity, quantityLike(holding, one)) })),
  );
  const less = taken.packs.map((pack) => ({ ...pack, quantity: -pack.quantity }));
  return {
    taken,
    left: { quantity: holding.quantity - taken.quantity, packs: tidyPacks([...holding.packs, ...less]) },
  };
}

/** What is left when an addition is taken back: the undated rest goes first, then the latest packs. */
export function withoutNewest(holding: Holding, amount: Quantity): Holding {
  const quantity = Math.max(0, holding.quantity - amount);
  return { quantity, packs: cut(holding.packs, quantity)[0] };
}

/** The holding at another quantity. More is undated, and less comes off the earliest. */
export const resize = (holding: Holding, quantity: Quantity): Holding =>
  quantity > holding.quantity
    ? combine(holding, undated(quantity - holding.quantity))
    : takeEarliest(holding, holding.quantity - quantity).left;

/** Makes a new portion out of an old one, as far as that goes. */
export function repack(holding: Holding, from: Omit<Portion, 'quantity'>, to: Portion): Holding {
  const { taken, left } = takePortions(holding, { ...from, quantity: to.quantity });
  return combine(left, holdingOf({ ...to, quantity: taken.quantity }));
}

export const samePacks = (a: Holding, b: Holding): boolean =>
  a.packs.length === b.packs.length && a.packs.every((pack) => pack.quantity === quantityLike(b, pack));

export const expiredQuantity = ({ packs }: Holding, today: Day): Quantity =>
  totalOf(packs.filter((pack) => pack.expiryDate < today));

/** The packs, then the undated rest if there is any. */
export const portionsOf = (holding: Holding): Portion[] =>
  [...holding.packs, { quantity: holding.quantity - totalOf(holding.packs), expiryDate: null }].filter(
    ({ quantity }) => quantity > 0,
  );
