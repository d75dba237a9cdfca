import type { Priced } from '../price';
import { isSmallUnit, ONE, type Quantity, stepFor } from '../quantity';
import type { Holding } from '../stock/holding';
import type { Named } from '../stock/item';

export interface KnownItem extends Named {
  /** The amount last bought, or else the one that its price is for. */
  packSize: Quantity | null;
}

/** Something from stock or from an earlier list, offered while a name is typed. */
export interface Suggestion extends KnownItem, Priced {
  categoryId: string | null;
  atHome: Holding;
}

const MOST_PACKS = 5 * ONE;

/** What a number with no unit means for an item. Nobody buys 2 g of flour, so that is two packs. */
export function quantityMeant(count: Quantity, { unit, packSize }: KnownItem): Quantity {
  const isPacked = isSmallUnit(unit) && packSize !== null && packSize >= stepFor(unit);
  return isPacked && count <= MOST_PACKS ? Math.round((count * packSize) / ONE) : count;
}
