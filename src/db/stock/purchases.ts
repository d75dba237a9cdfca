import { and, eq, notExists, sql } from 'drizzle-orm';

import type { Priced } from '@/domain/price';
import type { Quantity } from '@/domain/quantity';
import { found } from '@/domain/rule-error';
import { combine, dateUndated, type Holding, undated, withoutNewest } from '@/domain/stock/holding';
import { type Goods, itemKey, type StockItem } from '@/domain/stock/item';
import { groupBy, sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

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
  expiryDate: Day | null;
}

/** The history rows with these ids, by item. */
async function additionsByItem({ db }: Reader, ids: readonly string[]): Promise<[StockItem, Addition[]][]> {
  const rows = await db
    .select({
      item: itemColumns,
      id: stockChanges.id,
      amount: stockChanges.amount,
      expiryDate: stockChanges.expiryDate,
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
    .where(eq(stockChanges.itemId, items.id));
  const itemIds = added.map(({ item }) => item.id);
  await db
    .delete(items)
    .where(and(among(items.id, itemIds), eq(items.provisional, true), notExists(history)));
}

/** What the end of a trip tells about a purchase. */
interface Settlement extends Priced {
  id: string;
  expiryDate: Day | null;
  /** For an item that has none. */
  categoryId: string | null;
}

function settled(
  item: StockItem,
  addition: Addition,
  { expiryDate, categoryId, ...paid }: Settlement,
): StockItem {
  const { price, priceQuantity } = paid.price ? paid : item;
  const holding =
    expiryDate && !addition.expiryDate ? dateUndated(item, { quantity: addition.amount, expiryDate }) : item;
  return { ...item, ...holding, price, priceQuantity, categoryId: item.categoryId ?? categoryId };
}

/** Prices and dates purchases that are already in stock. Each price becomes its item's. */
export async function settlePurchases(writer: Writer, settlements: readonly Settlement[]): Promise<void> {
  const byId = new Map(settlements.map((settlement) => [settlement.id, settlement]));
  const settle = (item: StockItem, addition: Addition): StockItem =>
    settled(item, addition, found(byId.get(addition.id)));
  const changed = (await additionsByItem(writer, [...byId.keys()])).map(
    ([item, additions]): [StockItem, StockItem] => [item, additions.reduce(settle, item)],
  );
  await storeHoldings(writer, changed);
  await writer.db.run(sql`
    UPDATE ${items} SET
      price = value ->> 'price',
      price_quantity = value ->> 'priceQuantity',
      category_id = value ->> 'categoryId',
      provisional = 0
    FROM json_each(${JSON.stringify(changed.map(([, item]) => item))}) WHERE ${items.id} = value ->> 'id'`);
  await writer.db.run(sql`
    UPDATE ${stockChanges} SET
      price = value ->> 'price',
      price_quantity = value ->> 'priceQuantity',
      expiry_date = coalesce(expiry_date, value ->> 'expiryDate')
    FROM json_each(${JSON.stringify(settlements)}) WHERE ${stockChanges.id} = value ->> 'id'`);
}
