import { groupBy, sumOf } from '@/utils/collections';
import { compareDays, type Day } from '@/utils/days';

import { LIMITS } from '../limits';
import { ONE, type Quantity } from '../quantity';
import { RuleError } from '../rule-error';

/** A dated part of an item's quantity. */
export interface Pack {
  quantity: Quantity;
  expiryDate: Day;
}

/** A quantity with its dated packs, earliest first. The rest of the quantity is undated. */
export interface Holding {
  quantity: Quantity;
  packs: Pack[];
}

/** One pack, or with no date the undated rest. */
export interface Portion {
  quantity: Quantity;
  expiryDate: Day | null;
}

const totalOf = (packs: readonly Pack[]): Quantity => sumOf(packs, (pack) => pack.quantity);

/** One pack a date, earliest first, and none empty. */
const tidyPacks = (packs: readonly Pack[]): Pack[] =>
  [...groupBy(packs, (pack) => pack.expiryDate)]
    .map(([expiryDate, same]) => ({ expiryDate, quantity: totalOf(same) }))
    .filter((pack) => pack.quantity > 0)
    .sort((a, b) => compareDays(a.expiryDate, b.expiryDate));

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

export const holdingOf = ({ quantity, expiryDate }: Portion): Holding => ({
  quantity,
  packs: expiryDate === null ? [] : tidyPacks([{ quantity, expiryDate }]),
});

export const undated = (quantity: Quantity): Holding => ({ quantity, packs: [] });

/** How much carries this date, or with null how much carries none. */
export const quantityDated = ({ quantity, packs }: Holding, expiryDate: Day | null): Quantity =>
  expiryDate === null
    ? quantity - totalOf(packs)
    : totalOf(packs.filter((pack) => pack.expiryDate === expiryDate));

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

/** Takes from one portion only, and no more than it holds. */
export function takePortion(holding: Holding, { quantity, expiryDate }: Portion): Taking {
  const taken = holdingOf({ quantity: Math.min(quantity, quantityDated(holding, expiryDate)), expiryDate });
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

/** Gives a date to undated stock, as far as there is any. */
export function dateUndated(holding: Holding, pack: Pack): Holding {
  const { taken, left } = takePortion(holding, { quantity: pack.quantity, expiryDate: null });
  return combine(left, holdingOf({ ...pack, quantity: taken.quantity }));
}

export const samePacks = (a: Holding, b: Holding): boolean =>
  a.packs.length === b.packs.length &&
  a.packs.every((pack) => pack.quantity === quantityDated(b, pack.expiryDate));

export const expiredQuantity = ({ packs }: Holding, today: Day): Quantity =>
  totalOf(packs.filter((pack) => pack.expiryDate < today));

/** The packs, then the undated rest if there is any. */
export const portionsOf = (holding: Holding): Portion[] =>
  [...holding.packs, { quantity: quantityDated(holding, null), expiryDate: null }].filter(
    ({ quantity }) => quantity > 0,
  );
