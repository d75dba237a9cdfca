import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { type Price, type PriceHistory, USUAL_PRICE_PURCHASES, usualPrice } from '@/domain/stock/prices';
import { groupBy } from '@/utils/collections';

import type { Reader } from '../database';
import { stockChanges } from '../schema/stock';

/** For a query on `stock_changes`: the shop of its trip. A purchase has the id of its line. */
export const shopOfChange = sql<string | null>`(
  SELECT trips.shop FROM list_lines JOIN trips ON trips.id = trip_id WHERE list_lines.id = stock_changes.id
)`;

/** The usual price of each item that has one, by item id. The purchases named do not count toward it. */
export async function listUsualPrices(
  { db }: Reader,
  itemIds: readonly string[],
  exceptPurchaseIds: readonly string[] = [],
): Promise<Record<string, Price>> {
  const rows = await db.values<[string, number, number]>(sql`
    SELECT paid.item_id, paid.price, paid.price_quantity
    FROM json_each(${JSON.stringify([...new Set(itemIds)])}) AS wanted CROSS JOIN stock_changes AS paid
    WHERE paid.rowid IN (
      SELECT rowid FROM stock_changes
      WHERE item_id = wanted.value AND amount > 0 AND price IS NOT NULL
        AND id NOT IN (SELECT value FROM json_each(${JSON.stringify(exceptPurchaseIds)}))
      ORDER BY day DESC, created_at DESC LIMIT ${sql.raw(String(USUAL_PRICE_PURCHASES))}
    )`);
  const usual = [...groupBy(rows, ([itemId]) => itemId)].flatMap(([itemId, paid]) => {
    const price = usualPrice(paid.map(([, price, priceQuantity]) => ({ price, priceQuantity })));
    return price ? [[itemId, price] as const] : [];
  });
  return Object.fromEntries(usual);
}

export async function getPriceHistory({ db }: Reader, itemId: string): Promise<PriceHistory> {
  const { price, priceQuantity, amount, day, createdAt } = stockChanges;
  const paid = and(eq(stockChanges.itemId, itemId), gt(amount, 0), isNotNull(price));
  const priceColumns = { price: sql<number>`${price}`, priceQuantity: sql<number>`${priceQuantity}` };
  return {
    latest: await db
      .select({ ...priceColumns, id: stockChanges.id, day, shop: shopOfChange })
      .from(stockChanges)
      .where(paid)
      .orderBy(desc(day), desc(createdAt))
      .limit(USUAL_PRICE_PURCHASES),
    bought: await db
      .select({ ...priceColumns, quantity: sql<number>`sum(${amount})` })
      .from(stockChanges)
      .where(paid)
      .groupBy(price, priceQuantity),
  };
}
