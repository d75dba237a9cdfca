import { sql } from 'drizzle-orm';

import { type Price, USUAL_PRICE_PURCHASES, usualPrice } from '@/domain/stock/prices';
import { groupBy } from '@/utils/collections';

import type { Reader } from '../database';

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
