import { type SQL, sql } from 'drizzle-orm';

import { lastShelfLife } from '@/domain/stock/keeping';
import type { ItemWithPast, Past } from '@/domain/stock/probably-gone';

import type { Reader } from '../database';
import { itemColumns } from './items';
import { items } from '../schema/stock';

const ITS_CHANGES = sql`stock_changes INDEXED BY stock_changes_by_item WHERE item_id = items.id`;

const LAST_BY_HAND = sql`(SELECT max(created_at) FROM ${ITS_CHANGES} AND reason <> 'bought' AND NOT guessed)`;

const shelfLife = sql`(
  SELECT json_group_array(json_object('day', day, 'expiryDate', expiry_date) ORDER BY day DESC, created_at DESC)
  FROM (
    SELECT * FROM stock_changes INDEXED BY stock_changes_dated
    WHERE item_id = items.id AND reason = 'bought' AND expiry_date IS NOT NULL
    ORDER BY day DESC, created_at DESC LIMIT 3
  )
)`.mapWith((json: string) => lastShelfLife(JSON.parse(json)));

/** Items with what their history says of them, by name. The purchases named are left out of it. */
export function listWithPast(
  { db }: Reader,
  where: SQL,
  exceptPurchaseIds: readonly string[] = [],
): Promise<ItemWithPast[]> {
  const itsPurchases = sql`${ITS_CHANGES} AND reason = 'bought'
    AND stock_changes.id NOT IN (SELECT value FROM json_each(${JSON.stringify(exceptPurchaseIds)}))`;
  return db
    .select({
      ...itemColumns,
      shelfLife,
      purchases: sql`(
        SELECT json_group_array(json_object('day', day, 'amount', amount) ORDER BY day DESC)
        FROM (SELECT day, amount FROM ${itsPurchases} ORDER BY day DESC LIMIT 8)
      )`.mapWith((json: string): Past['purchases'] => JSON.parse(json)),
      countedSinceBought: sql`(
        ${LAST_BY_HAND} > (SELECT max(created_at) FROM ${itsPurchases})
      ) IS TRUE`.mapWith(Boolean),
      counted: sql<number>`(
        SELECT coalesce(sum(amount), 0) FROM (SELECT ${LAST_BY_HAND} AS counted_at LIMIT 1)
        CROSS JOIN ${ITS_CHANGES} AND created_at <= counted_at
      )`,
    })
    .from(items)
    .where(where)
    .orderBy(items.searchText);
}
