import { eq, sql } from 'drizzle-orm';

import { FEWEST_PURCHASES, HISTORY_DAYS, type Offer, offersFor } from '@/domain/shopping/buy-again';
import { addDays } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { itemIsUnlisted } from './lines';
import { dismissedOffers } from '../schema/shopping';

type HabitRow = [string, string, string, number, number | null, string, number];

/** What is due to be bought again, leaving out what is on the list or was dismissed. */
export async function listOffers({ db, today }: Reader): Promise<Offer[]> {
  const rows = await db.values<HabitRow>(sql`
    WITH days AS (
      SELECT item_id, day, sum(amount) AS amount, max(created_at) AS created_at
      FROM stock_changes INDEXED BY stock_changes_by_reason
      WHERE reason = 'bought' AND day >= ${addDays(today, -HISTORY_DAYS)}
      GROUP BY item_id, day
    ), habits AS (
      SELECT item_id, max(day) AS last_day, max(created_at) AS last_at, json_group_array(
        json_array(CAST(julianday(${today}) - julianday(day) AS INTEGER), amount) ORDER BY day DESC
      ) AS purchases
      FROM days GROUP BY item_id HAVING count(*) >= ${FEWEST_PURCHASES}
    )
    SELECT items.id, name, unit, quantity, min_stock, purchases, EXISTS (
      SELECT 1 FROM stock_changes
      WHERE item_id = items.id AND day >= last_day AND stock_changes.created_at >= last_at AND amount < 0
    )
    FROM habits CROSS JOIN items ON items.id = habits.item_id
    WHERE ${itemIsUnlisted} AND NOT EXISTS (
      SELECT 1 FROM dismissed_offers WHERE item_id = items.id AND last_bought_on >= last_day
    )
    ORDER BY name_key`);
  const habits = rows.map(([id, name, unit, quantity, minStock, purchases, lowered]) => ({
    id,
    name,
    unit,
    quantity,
    minStock,
    purchases: JSON.parse(purchases),
    loweredSinceBought: lowered === 1,
  }));
  return offersFor(habits);
}

export async function dismissOffer({ db, today }: Writer, offer: Offer): Promise<Offer> {
  const lastBoughtOn = addDays(today, -offer.daysSince);
  await db
    .insert(dismissedOffers)
    .values({ itemId: offer.itemId, lastBoughtOn })
    .onConflictDoUpdate({ target: dismissedOffers.itemId, set: { lastBoughtOn } });
  return offer;
}

export async function restoreOffer({ db }: Writer, { itemId }: Offer): Promise<void> {
  await db.delete(dismissedOffers).where(eq(dismissedOffers.itemId, itemId));
}
