import type { FieldRules } from '../field-rules';
import { defaultPriceQuantity, type Priced } from '../price';
import { ONE, type Quantity } from '../quantity';
import type { LineEdit, TripLine } from './trip';

export const UNPRICED: Priced = { price: null, priceQuantity: null };

/** The quantity that a price typed on this line is for. */
export function priceQuantityOf(line: TripLine, edit: LineEdit | undefined, lineTotals: boolean): Quantity {
  const usual = line.priceQuantity ?? defaultPriceQuantity(line.unit, line.quantity);
  return edit?.priceQuantity ?? (lineTotals ? line.quantity : usual);
}

/** How typed prices are read. */
export interface PriceReading {
  rules: FieldRules;
  lineTotals: boolean;
}

/** A line's price as it stands. One that cannot be read counts as none, and says why. */
export function priceOf(
  line: TripLine,
  edit: LineEdit | undefined,
  { rules, lineTotals }: PriceReading,
): Priced & { problem?: string } {
  if (edit?.price === undefined) return { price: line.price, priceQuantity: line.priceQuantity };
  const { data: price, error } = rules.optionalAmount.safeParse(edit.price);
  if (!price) return { ...UNPRICED, problem: error?.issues[0]?.message };

  const priceQuantity = priceQuantityOf(line, edit, lineTotals);
  // A total of 2.38 for 2 L is kept as 1.19 per L.
  const each = (price * ONE) / priceQuantity;
  const isTotal = priceQuantity === line.quantity && defaultPriceQuantity(line.unit, line.quantity) === ONE;
  return isTotal && Number.isInteger(each) && each < price
    ? { price: each, priceQuantity: ONE }
    : { price, priceQuantity };
}

/** Whether a line's price is just what it cost last time. */
export const isOldPrice = (line: TripLine, edit: LineEdit | undefined): boolean =>
  line.price !== null && !line.ownPrice && edit?.price === undefined;
