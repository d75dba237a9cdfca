import { and, between, desc, eq, sql } from 'drizzle-orm';

import type { StockChange } from '@/domain/stock/item';
import { type Waste, wasteOf } from '@/domain/stock/waste';
import { firstDayOf, lastDayOf, type Month } from '@/utils/days';

import type { Page, Reader, Writer } from '../database';
import { items, stockChanges } from '../schema/stock';

const { id, itemId, day, amount, reason, price, priceQuantity, createdAt } = stockChanges;

/** Newest first. */
export const listHistory = (
  { db }: Reader,
  { limit, offset }: Page,
  ofItem: string,
): Promise<StockChange[]> =>
  db
    .select({ id, day, amount, reason, price, priceQuantity })
    .from(stockChanges)
    .where(eq(itemId, ofItem))
    .orderBy(desc(day), desc(createdAt), sql`rowid DESC`)
    .limit(limit)
    .offset(offset);

/** Corrects why stock changed and what it cost. The amount stays, so the history still adds up. */
export async function amendChange(
  { db }: Writer,
  change: Omit<StockChange, 'day' | 'amount'>,
): Promise<void> {
  await db
    .update(stockChanges)
    .set({ reason: change.reason, price: change.price, priceQuantity: change.priceQuantity })
    .where(eq(id, change.id));
}

/** What had no price when it was thrown out is valued at its item's price of today. */
export async function getWaste({ db }: Reader, month: Month): Promise<Waste> {
  const thrownOut = await db
    .select({
      id: items.id,
      name: items.name,
      unit: items.unit,
      quantity: sql<number>`-sum(${amount})`,
      price: sql<number | null>`coalesce(${price}, ${items.price})`,
      priceQuantity: sql<number | null>`coalesce(${priceQuantity}, ${items.priceQuantity})`,
    })
    .from(stockChanges)
    .innerJoin(items, eq(items.id, itemId))
    .where(and(eq(reason, 'thrown_out'), between(day, firstDayOf(month), lastDayOf(month))))
    .groupBy(items.id, price, priceQuantity)
    .orderBy(items.searchText);
  return wasteOf(thrownOut);
}
