import { and, eq, lte, type SQL, sql } from 'drizzle-orm';

import type { Goods } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import type { Reader } from '../database';
import { items, packs } from '../schema/stock';

/** The condition of the `items_low` index. */
export const itemIsLow: SQL = sql`${items.quantity} <= ${items.minStock}`;

/** The pack that gives its item's expiry date. */
export const packIsEarliest: SQL = sql`NOT EXISTS (
  SELECT 1 FROM packs AS other WHERE other.item_id = packs.item_id AND other.expiry_date < packs.expiry_date
)`;

export const countLowItems = async ({ db }: Reader): Promise<number> => db.$count(items, itemIsLow);

/** An item's earliest pack. The quantity is the pack's. */
export interface Expiry extends Goods {
  id: string;
  expiryDate: Day;
  low: boolean;
}

/** The items that expire on or before a day, soonest first. */
export const listExpiries = ({ db }: Reader, until: Day): Promise<Expiry[]> =>
  db
    .select({
      id: items.id,
      name: items.name,
      unit: items.unit,
      quantity: packs.quantity,
      expiryDate: packs.expiryDate,
      low: sql`(${itemIsLow}) IS TRUE`.mapWith(Boolean),
    })
    .from(packs)
    .innerJoin(items, eq(items.id, packs.itemId))
    .where(and(lte(packs.expiryDate, until), packIsEarliest))
    .orderBy(packs.expiryDate, items.searchText);
