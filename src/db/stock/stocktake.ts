import { found } from '@/domain/rule-error';
import { resize, takeEarliest } from '@/domain/stock/holding';
import { type Goods, itemKey } from '@/domain/stock/item';

import type { Writer } from '../database';
import { findUncounted } from './adjust';
import { recordChanges, storeHoldings } from './holdings';
import { findItemsByKey, findOrCreateItems } from './items';
import { takeBackPurchases } from './purchases';
import { putBack, type Taken } from './put-back';

/** What a stocktake changed, kept for Undo. */
export interface Stocktake {
  /** Ids in the history. */
  raised: string[];
  lowered: Taken[];
}

/** Sets each item's quantity to what was counted, creating those that are missing. */
export async function takeStock(writer: Writer, counted: readonly Goods[]): Promise<Stocktake> {
  const emptied = await findItemsByKey(
    writer,
    counted.filter(({ quantity }) => quantity === 0),
  );
  const byKey = await findOrCreateItems(writer, counted);
  const uncounted = await findUncounted(
    writer,
    [...byKey.values()].map(({ id }) => id),
  );
  const counts = [...new Map(counted.map((goods) => [itemKey(goods), goods.quantity]))].map(
    ([key, quantity]) => {
      const item = found(byKey.get(key));
      // An item that arrives empty needs a row too: this Undo removes it by that, and no other may.
      const id = quantity === 0 && !emptied.has(key) ? item.id : writer.newId();
      const evenIfNone = id === item.id || uncounted.has(item.id);
      return { id, item, quantity, evenIfNone, amount: quantity - item.quantity };
    },
  );
  await storeHoldings(
    writer,
    counts.map(({ item, quantity }) => [item, resize(item, quantity)]),
  );
  await recordChanges(
    writer,
    counts.map(({ id, item, amount, evenIfNone }) => ({
      id,
      amount,
      evenIfNone,
      itemId: item.id,
      reason: 'corrected',
    })),
  );
  return {
    raised: counts
      .filter(({ amount, evenIfNone }) => amount > 0 || (amount === 0 && evenIfNone))
      .map(({ id }) => id),
    lowered: counts
      .filter(({ amount }) => amount < 0)
      .map(({ id, item, amount }) => ({ ...takeEarliest(item, -amount).taken, changeId: id })),
  };
}

export async function undoStocktake(writer: Writer, { raised, lowered }: Stocktake): Promise<void> {
  await takeBackPurchases(writer, raised);
  await putBack(writer, lowered);
}
