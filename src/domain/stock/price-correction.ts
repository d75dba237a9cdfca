import type { Priced } from '../price';
import { found } from '../rule-error';
import type { StockChange } from './item';

type Row = Pick<StockChange, 'id' | 'amount' | 'price' | 'priceQuantity'>;

const samePrice = (a: Priced, b: Priced): boolean =>
  a.price === b.price && a.priceQuantity === b.priceQuantity;

const isPurchase = ({ amount }: Row): boolean => amount > 0;

/**
 * How far the correction of a price reaches. A purchase's price was copied to its item, and from there to
 * what was thrown out until the next purchase, so all of those that still have it follow. Give the rows
 * that have a price and the corrected one, newest first.
 */
export function spreadOfCorrection(
  history: readonly Row[],
  item: Priced,
  corrected: Omit<Row, 'amount'>,
): { changeIds: string[]; itemPrice: Priced | null } {
  const at = history.findIndex(({ id }) => id === corrected.id);
  const wrong = found(history[at]);
  if (samePrice(wrong, corrected) || (corrected.price === null && !isPurchase(wrong))) {
    return { changeIds: [wrong.id], itemPrice: null };
  }

  const next = history.findLastIndex((row, index) => index < at && isPurchase(row));
  const source = history.findIndex((row, index) => index >= at && isPurchase(row));
  const copies = history.slice(next + 1, source < 0 ? undefined : source + 1);
  const itemFollows = next < 0 && (samePrice(item, wrong) || (wrong.price === null && isPurchase(wrong)));
  const { price, priceQuantity } =
    corrected.price === null ? (history.slice(at + 1).find(isPurchase) ?? corrected) : corrected;
  return {
    changeIds: copies.filter((row) => samePrice(row, wrong)).map(({ id }) => id),
    itemPrice: itemFollows ? { price, priceQuantity } : null,
  };
}
