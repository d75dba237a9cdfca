import { type SQL, sql } from 'drizzle-orm';

import { LONGEST_KEEPING } from '@/domain/stock/holding';
import type { ItemWithPast, Past } from '@/domain/stock/probably-gone';

import type { Reader } from '../database';
import { itemColumns } from './items';
import { items } from '../schema/stock';

const ITS_CHANGES = sql`stock_changes INDEXED BY stock_changes_by_item WHERE item_id = items.id`;

const LAST_BY_HAND = sql`(
  SELECT created_at AS counted_at FROM stock_changes INDEXED BY stock_changes_by_hand
  WHERE item_id = items.id AND reason <> 'bought' AND NOT guessed ORDER BY created_at DESC LIMIT 1
)`;

/** By the last of its three latest dates that is believable. */
const shelfLife = sql<number | null>`(
  SELECT days FROM (
    SELECT CAST(julianday(expiry_date) - julianday(day) AS INTEGER) AS days
    FROM stock_changes INDEXED BY stock_changes_dated
    WHERE item_id = items.id AND reason = 'bought' AND expiry_date IS NOT NULL
    ORDER BY day DESC, created_at DESC LIMIT 3
  ) WHERE days BETWEEN 1 AND ${LONGEST_KEEPING}
)`;

/** For a query on `stock_changes`: it is no purchase whose trip has yet to be finished. */
export const isSettled = sql`stock_changes.id NOT IN (SELECT id FROM list_lines WHERE trip_id IS NULL)`;

/** Items with what their history says of them, by name. Only the purchases that `counts` admits are part of it. */
export function listWithPast({ db }: Reader, where: SQL, counts: SQL = sql`TRUE`): Promise<ItemWithPast[]> {
  const itsPurchases = sql`${ITS_CHANGES} AND reason = 'bought' AND ${counts}`;
  const { id, name, unit, quantity, packs, categoryId, placeId, picture, checkedOn } = itemColumns;
  return db
    .select({
      ...{ id, name, unit, quantity, packs, categoryId, placeId, picture, checkedOn },
      shelfLife,
      purchases: sql`(
        SELECT json_group_array(json_array(day, amount))
        FROM (SELECT day, amount FROM ${itsPurchases} ORDER BY day DESC LIMIT 8)
      )`.mapWith((json: string): Past['purchases'] => JSON.parse(json)),
      countedSinceBought: sql`(
        SELECT counted_at > (SELECT max(created_at) FROM ${itsPurchases}) FROM ${LAST_BY_HAND}
      ) IS TRUE`.mapWith(Boolean),
      counted: sql<number>`(
        SELECT coalesce(sum(amount), 0) FROM ${LAST_BY_HAND} CROSS JOIN ${ITS_CHANGES} AND created_at <= counted_at
      )`,
    })
    .from(items)
    .where(where)
    .orderBy(items.searchText);
}
