import { isSmallUnit, ONE, type Quantity, stepFor } from '../quantity';
import type { NewLine } from './line';
import type { Goods, Item, Named } from '../stock/item';

type Filed = Pick<Item, 'categoryId' | 'shop'>;

export interface Packed {
  unit: string;
  lastQuantity: Quantity | null;
  /** The amount last bought, or else the one that its price is for, or else what is at home. */
  packSize: Quantity | null;
}

export interface KnownItem
  extends Named, Packed, Filed, Pick<Item, 'id' | 'picture' | 'price' | 'priceQuantity'> {
  /** Sorts by the time of the last purchase. */
  lastBought: string | null;
  /** The shop of a ticked line, which the item takes only at the end of the trip. */
  comingShop: string | null;
}

export interface OpenLine extends Goods, Filed {
  id: string;
}

/** What something that is wanted turns out to be, under the name and unit that it will have. */
export interface Resolution {
  item: KnownItem | null;
  /** The open line that it joins. */
  listed: OpenLine | null;
  /** Its category and shop if the user chooses none. */
  usual: Filed;
}

/** `parts` are the things asked for that turned out to be this one. */
export type Resolved<Wanted extends NewLine = NewLine> = Wanted & Resolution & { parts: Wanted[] };

const MOST_PACKS = 5 * ONE;

/** What a line with no unit means. No amount is the last one. Nobody buys 2 g of flour, so that is two packs. */
export function quantityMeant(
  { quantity, omits }: Pick<NewLine, 'quantity' | 'omits'>,
  { unit, lastQuantity, packSize }: Packed,
): Quantity {
  if (omits === 'amount' && lastQuantity) return lastQuantity;
  const isPacked = isSmallUnit(unit) && packSize !== null && packSize >= stepFor(unit);
  if (isPacked && quantity <= MOST_PACKS) return Math.round((quantity * packSize) / ONE);
  return omits === 'amount' ? stepFor(unit) : quantity;
}

/** What adding does to a line that is listed already: it sums the two, sets the quantity, or skips it. */
export type Joining = 'sum' | 'set' | 'skip';

/** The quantity that the list will have. */
export function quantityListed({ quantity, unit, omits, listed }: Resolved, joining: Joining): Quantity {
  // A plain "flour" on the list is not one more gram.
  if (!listed || (listed.unit === '' && isSmallUnit(unit))) return quantity;
  if (joining === 'sum') return listed.quantity + quantity;
  return joining === 'skip' || omits === 'amount' ? listed.quantity : quantity;
}

/** The category and shop that it will show. */
export const filingOf = ({ usual, categoryId = usual.categoryId, shop = usual.shop }: Resolved): Filed => ({
  categoryId,
  shop,
});

/** What its line must store of them. It never copies what its item holds. */
export function ownFiling(line: Resolved): Filed {
  const { item } = line;
  const { categoryId, shop } = filingOf(line);
  return {
    categoryId: item?.categoryId ? null : categoryId,
    shop: item && shop !== item.comingShop ? null : shop,
  };
}
