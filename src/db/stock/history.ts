import { and, desc, eq, isNotNull, or, sql } from 'drizzle-orm';

import type { StockChange } from '@/domain/stock/item';
import { spreadOfCorrection } from '@/domain/stock/price-correction';

import { among } from '../conditions';
import type { Page, Reader, Writer } from '../database';
import { requireItem } from './items';
import { shopOfChange } from './prices';
import { lines } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';

const { id, itemId, day, amount, reason, price, priceQuantity, createdAt } = stockChanges;

const NEWEST_FIRST = [desc(day), desc(createdAt), sql`rowid DESC`];

export const listHistory = (
  { db }: Reader,
  { limit, offset }: Page,
  ofItem: string,
): Promise<StockChange[]> =>
  db
    .select({ id, day, amount, reason, price, priceQuantity, shop: shopOfChange })
    .from(stockChanges)
    .where(eq(itemId, ofItem))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);

/**
 * Corrects why stock changed and what it cost, and with that every copy of the wrong price. The amount
 * stays, so the history still adds up.
 */
export async function amendChange(
  writer: Writer,
  amended: Omit<StockChange, 'day' | 'amount' | 'shop'>,
): Promise<void> {
  const { db } = writer;
  const change = await db.select().from(stockChanges).where(eq(id, amended.id)).get();
  if (!change) return;
  const history = await db
    .select({ id, amount, price, priceQuantity })
    .from(stockChanges)
    .where(and(eq(itemId, change.itemId), or(isNotNull(price), eq(id, change.id))))
    .orderBy(...NEWEST_FIRST);
  const item = await requireItem(writer, change.itemId);
  const { changeIds, itemPrice } = spreadOfCorrection(history, item, amended);

  const priced = { price: amended.price, priceQuantity: amended.priceQuantity };
  await db.update(stockChanges).set(priced).where(among(id, changeIds));
  await db.update(lines).set(priced).where(among(lines.id, changeIds));
  if (itemPrice) await db.update(items).set(itemPrice).where(eq(items.id, item.id));
  // What the user has put a reason to was no slip.
  await db.update(stockChanges).set({ reason: amended.reason, takenPacks: null }).where(eq(id, change.id));
}
