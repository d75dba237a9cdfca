import { eq, sql } from 'drizzle-orm';

import type { Purchase } from '@/domain/shopping/trip';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { listParts } from '../linked-expenses/parts';
import { lines, trips } from '../schema/shopping';
import { items } from '../schema/stock';

const LATEST_TRIPS = 200;

/** The shops of the latest trips and of the list, the most visited first. */
export async function listShops({ db }: Reader): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT shop FROM (
      SELECT shop FROM trips WHERE rowid > (SELECT max(rowid) FROM trips) - ${LATEST_TRIPS}
      UNION ALL
      SELECT DISTINCT coalesce(items.shop, list_lines.shop)
      FROM list_lines LEFT JOIN items ON items.id = item_id WHERE trip_id IS NULL
    ) WHERE shop IS NOT NULL GROUP BY shop ORDER BY count(*) DESC, shop`);
  return rows.flat();
}

/** What the trip behind an expense bought, or behind the one that it was split from. */
export async function listPurchases(reader: Reader, expenseId: string): Promise<Purchase[]> {
  const partIds = (await listParts(reader, [expenseId])).map((part) => part.id);
  const { id, name, unit, quantity, price, priceQuantity } = lines;
  return reader.db
    .select({
      id,
      name,
      unit,
      quantity,
      price,
      priceQuantity,
      picture: items.picture,
      categoryId: items.categoryId,
    })
    .from(trips)
    .innerJoin(lines, eq(lines.tripId, trips.id))
    .leftJoin(items, eq(items.id, lines.itemId))
    .where(among(trips.expenseId, partIds))
    .orderBy(lines.boughtAt);
}

/** A trip's date follows its expense's, and this makes its purchases follow too. */
export async function followTripDates({ db }: Writer, expenseIds: readonly string[]): Promise<void> {
  const ofTrips = sql`${trips.id} = ${lines.tripId} AND ${among(trips.expenseId, expenseIds)}`;
  await db.run(sql`UPDATE list_lines SET bought_on = trips.date FROM trips WHERE ${ofTrips}`);
  await db.run(sql`
    UPDATE stock_changes SET day = trips.date FROM trips, list_lines
    WHERE ${ofTrips} AND stock_changes.id = list_lines.id`);
}
