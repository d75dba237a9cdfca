import { and, desc, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { Item } from '@/domain/stock/item';
import type { Papers } from '@/domain/warranty';
import type { Day } from '@/utils/days';

import { matching } from '../conditions';
import type { Reader } from '../database';
import { isLive } from '../ledger/sums';
import { expenses } from '../schema/expenses';
import { lines, trips } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';

export async function getPapers({ db }: Reader, itemId: string): Promise<Papers | null> {
  const item = await db
    .select({ name: items.name, note: items.note, warrantyUntil: items.warrantyUntil, photos: items.photos })
    .from(items)
    .where(eq(items.id, itemId))
    .get();
  if (!item) return null;

  const [trip] = await db
    .select({ photos: expenses.photos })
    .from(lines)
    .innerJoin(trips, eq(trips.id, lines.tripId))
    .leftJoin(expenses, and(eq(expenses.id, trips.expenseId), isLive))
    .where(eq(lines.itemId, itemId))
    .orderBy(desc(trips.date), desc(trips.id))
    .limit(1);
  return { ...item, photos: [...item.photos, ...(trip?.photos ?? [])] };
}

export async function getLastBoughtOn({ db }: Reader, itemId: string): Promise<Day | null> {
  const last = await db
    .select({ day: max(stockChanges.day) })
    .from(stockChanges)
    // The plus keeps SQLite to the item's own rows, rather than those of every purchase.
    .where(and(eq(stockChanges.itemId, itemId), sql`+${stockChanges.reason} = 'bought'`))
    .get();
  return last?.day ?? null;
}

export type Repairable = Pick<Item, 'id' | 'name' | 'unit' | 'picture' | 'categoryId'>;

/** Items to name in a repair. Those with a warranty, a note or a photo come before the groceries. */
export function listRepairable({ db }: Reader, typed: string, limit: number): Promise<Repairable[]> {
  const { id, name, unit, note, picture, categoryId } = items;
  return db
    .select({ id, name, unit, picture, categoryId })
    .from(items)
    .where(matching(items.searchText, typed))
    .orderBy(
      desc(isNotNull(items.warrantyUntil)),
      desc(sql`(${note} IS NOT NULL OR ${items.photos} <> '[]')`),
      items.searchText,
    )
    .limit(limit);
}
