import { and, eq, ne, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { combine, type Holding, resize, takeEarliest, withoutNewest } from '@/domain/stock/holding';
import type { ChangeReason, StockItem } from '@/domain/stock/item';
import { isSlip } from '@/domain/stock/slips';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { recordChanges, storeHoldings } from './holdings';
import { items, stockChanges } from '../schema/stock';

const lastChangeOf = ({ db }: Reader, itemId: string) =>
  db
    .select()
    .from(stockChanges)
    .where(and(eq(stockChanges.itemId, itemId), ne(stockChanges.amount, 0)))
    .orderBy(sql`rowid DESC`)
    .limit(1)
    .get();

/**
 * Sets a quantity by hand: by a step, a typed figure or the item's form. A move against the last one
 * first takes that back, with the dates that it took and its row in the history.
 */
export async function adjustQuantity(
  writer: Writer,
  item: StockItem,
  quantity: Quantity,
  reasonForLess: ChangeReason,
): Promise<Holding> {
  let holding: Holding = item;
  while (holding.quantity !== quantity) {
    const last = await lastChangeOf(writer, item.id);
    if (!last?.takenPacks || !isSlip(last, quantity - holding.quantity, item.unit, writer)) break;
    if (last.amount > holding.quantity) break;
    await writer.db.delete(stockChanges).where(eq(stockChanges.id, last.id));
    holding =
      last.amount > 0
        ? withoutNewest(holding, last.amount)
        : combine(holding, { quantity: -last.amount, packs: last.takenPacks });
  }

  const amount = quantity - holding.quantity;
  const { taken } = takeEarliest(holding, Math.max(0, -amount));
  const left = resize(holding, quantity);
  await storeHoldings(writer, [[item, left]]);
  const reason = amount < 0 ? reasonForLess : 'corrected';
  await recordChanges(writer, [
    { id: writer.newId(), itemId: item.id, amount, reason, takenPacks: taken.packs },
  ]);
  return left;
}

/** Those of the items whose last change was not the user's own, so that a count of them is news. */
export async function findUncounted({ db }: Reader, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.values<[string]>(sql`
    SELECT id FROM items WHERE ${among(items.id, ids)} AND (
      SELECT reason = 'bought' OR guessed FROM stock_changes WHERE item_id = items.id ORDER BY rowid DESC LIMIT 1
    )`);
  return new Set(rows.flat());
}
