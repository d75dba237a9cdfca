import { and, eq, isNull, or, sql } from 'drizzle-orm';

import { FEWEST_PURCHASES, HISTORY_DAYS, type Offer, offersFor } from '@/domain/shopping/bought-before';
import { addDays } from '@/utils/days';

import { type Reader, remembered, type Writer } from '../database';
import { isOpen } from './lines';
import { countToRepeat } from './repeat';
import { dismissedOffers, lines } from '../schema/shopping';

const MOST_OFFERS = 400;

type Text = string | null;
type HabitRow = [string, string, string, number, number | null, Text, Text, string, number, number];

/** What was bought within the last year. It knows nothing of the list, and so outlasts changes to it. */
const listHabits = remembered(async ({ db, today }): Promise<Offer[]> => {
  const rows = await db.values<HabitRow>(sql`
    WITH days AS (
      SELECT item_id, day, sum(amount) AS amount, max(created_at) AS created_at
      FROM stock_changes INDEXED BY stock_changes_by_reason
      WHERE reason = 'bought' AND day >= ${addDays(today, -HISTORY_DAYS)}
      GROUP BY item_id, day HAVING sum(amount) > 0
    ), habits AS (
      SELECT item_id, count(*) AS times, max(day) AS last_day, max(created_at) AS last_at, json_group_array(
        json_array(CAST(julianday(${today}) - julianday(day) AS INTEGER), amount) ORDER BY day DESC
      ) AS purchases
      FROM days GROUP BY item_id
    )
    SELECT items.id, name, unit, quantity, min_stock, category_id, picture, purchases, EXISTS (
      SELECT 1 FROM stock_changes
      WHERE item_id = items.id AND day >= last_day AND stock_changes.created_at >= last_at
        AND amount < 0 AND NOT guessed
    ), EXISTS (
      SELECT 1 FROM dismissed_offers WHERE item_id = items.id AND last_bought_on >= last_day
    )
    FROM habits CROSS JOIN items ON items.id = habits.item_id
    ORDER BY times < ${FEWEST_PURCHASES}, last_day DESC, last_at LIMIT ${MOST_OFFERS}`);
  const habits = rows.map(
    ([id, name, unit, quantity, minStock, categoryId, picture, purchases, lowered, dismissed]) => ({
      id,
      name,
      unit,
      quantity,
      minStock,
      categoryId,
      picture,
      purchases: JSON.parse(purchases),
      loweredSinceBought: lowered === 1,
      dismissed: dismissed === 1,
    }),
  );
  return offersFor(habits);
});

/** The items that have an open line, or were ticked today in a trip that is still going on. */
async function findListed({ db, today }: Reader): Promise<Set<string>> {
  const itemId = sql`coalesce(item_id, (
    SELECT id FROM items WHERE items.name_key = list_lines.name_key AND items.unit_key = list_lines.unit_key
  ))`;
  const listed = await db
    .select({ ids: sql<string>`json_group_array(${itemId})` })
    .from(lines)
    .where(and(isNull(lines.tripId), or(isOpen, eq(lines.boughtOn, today))))
    .get();
  return new Set(JSON.parse(listed?.ids ?? '[]'));
}

/** What was bought within the last year and is not on the list. */
export async function listOffers(reader: Reader): Promise<Offer[]> {
  const [habits, listed] = await Promise.all([listHabits(reader), findListed(reader)]);
  return habits.filter(({ itemId }) => !listed.has(itemId));
}

export interface BoughtBefore {
  offers: Offer[];
  /** How many of the last trip's lines the list lacks. */
  toRepeat: number;
}

export async function getBoughtBefore(reader: Reader): Promise<BoughtBefore> {
  const [offers, toRepeat] = await Promise.all([listOffers(reader), countToRepeat(reader)]);
  return { offers, toRepeat };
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
