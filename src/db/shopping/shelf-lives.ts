import { sql } from 'drizzle-orm';

import { lastShelfLife } from '@/domain/shopping/trip';

import { among } from '../conditions';
import type { Reader } from '../database';
import { items } from '../schema/stock';

const days = sql`(
  SELECT json_group_array(json_object('day', day, 'expiryDate', expiry_date) ORDER BY day DESC, created_at DESC)
  FROM (
    SELECT * FROM stock_changes INDEXED BY stock_changes_by_item
    WHERE item_id = items.id AND reason = 'bought' AND expiry_date IS NOT NULL
    ORDER BY day DESC, created_at DESC LIMIT 3
  )
)`.mapWith((json: string) => lastShelfLife(JSON.parse(json)));

/** How many days each item kept last time, by its id. */
export async function listShelfLives({ db }: Reader, itemIds: string[]): Promise<Map<string, number | null>> {
  const rows = await db.select({ id: items.id, days }).from(items).where(among(items.id, itemIds));
  return new Map(rows.map((row) => [row.id, row.days]));
}
