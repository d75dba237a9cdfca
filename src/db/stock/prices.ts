import { and, desc, eq, gt, isNotNull, type SQL, sql } from 'drizzle-orm';

import { type Price, type PriceHistory, USUAL_PRICE_PURCHASES, usualPrice } from '@/domain/stock/prices';

import type { Reader } from '../database';
import { isSettled } from './past';
import { stockChanges } from '../schema/stock';

/** For a query on `stock_changes`: the shop of its trip. A purchase has the id of its line. */
export const shopOfChange = sql<string | null>`(
  SELECT trips.shop FROM list_lines JOIN trips ON trips.id = trip_id WHERE list_lines.id = stock_changes.id
)`;

const paidFor = (itemId: string): SQL | undefined =>
  and(eq(stockChanges.itemId, itemId), gt(stockChanges.amount, 0), isNotNull(stockChanges.price));

const priceColumns = {
  price: sql<number>`${stockChanges.price}`,
  priceQuantity: sql<number>`${stockChanges.priceQuantity}`,
};

const listLatest = ({ db }: Reader, paid: SQL | undefined): Promise<PriceHistory['latest']> =>
  db
    .select({ ...priceColumns, id: stockChanges.id, day: stockChanges.day, shop: shopOfChange })
    .from(stockChanges)
    .where(paid)
    .orderBy(desc(stockChanges.day), desc(stockChanges.createdAt))
    .limit(USUAL_PRICE_PURCHASES);

/** Purchases that still wait for their trip do not count toward it. */
export const getUsualPrice = async (reader: Reader, itemId: string): Promise<Price | null> =>
  usualPrice(await listLatest(reader, and(paidFor(itemId), isSettled)));

export async function getPriceHistory(reader: Reader, itemId: string): Promise<PriceHistory> {
  return {
    latest: await listLatest(reader, paidFor(itemId)),
    bought: await reader.db
      .select({ ...priceColumns, quantity: sql<number>`sum(${stockChanges.amount})` })
      .from(stockChanges)
      .where(paidFor(itemId))
      .groupBy(stockChanges.price, stockChanges.priceQuantity),
  };
}
