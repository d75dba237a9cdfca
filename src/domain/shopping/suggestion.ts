import type { Priced } from '../price';
import { isSmallUnit, ONE, type Quantity } from '../quantity';
import type { Holding } from '../stock/holding';
import type { Named } from '../stock/item';

export interface KnownItem extends Named {
  lastBought: Quantity | null;
}

/** Something from stock or from an earlier list, offered while a name is typed. */
export interface Suggestion extends KnownItem, Priced {
  categoryId: string | null;
  atHome: Holding;
}

/** What "one" of an item is. Nobody buys a gram, so there it is the amount last bought. */
export const oneOf = ({ unit, lastBought }: KnownItem): Quantity => (isSmallUnit(unit) && lastBought) || ONE;
