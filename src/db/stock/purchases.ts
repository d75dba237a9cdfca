import { and, eq, ne, notExists, or } from 'drizzle-orm';

import type { Priced } from '@/domain/price';
import type { Quantity } from '@/domain/quantity';
import { found } from '@/domain/rule-error';
import { combine, type Holding, undated, withoutNewest } from '@/domain/stock/holding';
import { type Goods, itemKey, type StockItem } from '@/domain/stock/item';
import { groupBy, sumOf } from '@/utils/collections';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { recordChanges, storeHoldings } from './holdings';
import { findOrCreateItems, itemColumns } from './items';
import { items, stockChanges } from '../schema/stock';

/** Its id becomes that of its row in the history. */
interface Purchase extends Goods, Partial<Priced> {
  id: string;
}

/** Adds undated stock, creating the items that are missing. Returns each purchase's item id. */
export async function addPurchases(
  writer: Writer,
  purchases: readonly Purchase[],
): Promise<Map<string, string>> {
  const known = await writer.db
    .select({ id: stockChanges.id, itemId: stockChanges.itemId })
    .from(stockChanges)
    .where(
      among(
        stockChanges.id,
        purchases.map(({ id }) => id),
      ),
    );
  const itemIds = new Map(known.map(({ id, itemId }) => [id, itemId]));
  const fresh = purchases.filter(({ id }) => !itemIds.has(id));

  const byKey = await findOrCreateItems(writer, fresh);
  const holdings = new Map<StockItem, Holding>();
  const changes = fresh.map(({ id, quantity, price, priceQuantity, ...named }) => {
    const item = found(byKey.get(itemKey(named)));
    holdings.set(item, combine(holdings.get(item) ?? item, undated(quantity)));
    itemIds.set(id, item.id);
    return { id, itemId: item.id, amount: quantity, reason: 'bought' as const, price, priceQuantity };
  });
  await storeHoldings(writer, holdings);
  await recordChanges(writer, changes);
  return itemIds;
}

interface Addition {
  id: string;
  amount: Quantity;
}

/** The history rows with these ids, by item. */
export async function additionsByItem(
  { db }: Reader,
  ids: readonly string[],
): Promise<[StockItem, Addition[]][]> {
  const rows = await db
    .select({
      item: itemColumns,
      id: stockChanges.id,
      amount: stockChanges.amount,
    })
    .from(stockChanges)
    .innerJoin(items, eq(items.id, stockChanges.itemId))
    .where(among(stockChanges.id, ids))
    .orderBy(stockChanges.createdAt);
  return [...groupBy(rows, ({ item }) => item.id).values()].map((group) => [found(group[0]).item, group]);
}

/**
 * Subtracts what each purchase added, down to 0 at most, and drops it from the history. An item goes
 * with it only if a purchase made it and nothing else has touched it.
 */
export async function takeBackPurchases(writer: Writer, ids: readonly string[]): Promise<void> {
  const { db } = writer;
  const added = (await additionsByItem(writer, ids)).map(([item, additions]) => ({
    item,
    amount: sumOf(additions, ({ amount }) => amount),
  }));
  await storeHoldings(
    writer,
    added.map(({ item, amount }) => [item, withoutNewest(item, amount)]),
  );
  await db.delete(stockChanges).where(among(stockChanges.id, ids));
  // What was used in the meantime must have been there, and the history still has to add up.
  await recordChanges(
    writer,
    added
      .filter(({ item, amount }) => amount > item.quantity)
      .map(({ item, amount }) => ({
        id: writer.newId(),
        itemId: item.id,
        amount: amount - item.quantity,
        reason: 'corrected',
      })),
  );
  const history = db
    .select({ id: stockChanges.id })
    .from(stockChanges)
    .where(
      and(eq(stockChanges.itemId, items.id), or(ne(stockChanges.amount, 0), eq(stockChanges.id, items.id))),
    );
  const itemIds = added.map(({ item }) => item.id);
  await db
    .delete(items)
    .where(and(among(items.id, itemIds), eq(items.provisional, true), notExists(history)));
}
