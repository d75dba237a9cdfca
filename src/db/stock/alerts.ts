import { and, eq, lte, type SQL, sql } from 'drizzle-orm';

import { found } from '@/domain/rule-error';
import type { Goods } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import type { Reader } from '../database';
import { lines } from '../schema/shopping';
import { items, packs } from '../schema/stock';
import { isOpen } from '../shopping/lines';

/** The condition of the `items_low` index. */
export const itemIsLow: SQL = sql`${items.quantity} <= ${items.minStock}`;

/** The pack that gives its item's expiry date. */
const packIsEarliest: SQL = sql`NOT EXISTS (
  SELECT 1 FROM packs AS other WHERE other.item_id = packs.item_id AND other.expiry_date < packs.expiry_date
)`;

export const expiredIds = (today: Day): SQL =>
  sql`SELECT item_id FROM packs WHERE expiry_date < ${today} AND ${packIsEarliest}`;

export const expiringIds = (today: Day): SQL => sql`
  SELECT item_id FROM packs
  WHERE expiry_date BETWEEN ${today} AND (SELECT date(${today}, expiry_window || ' days') FROM settings WHERE id = 1)
    AND ${packIsEarliest}`;

export interface StockCounts {
  toBuy: number;
  low: number;
  expiring: number;
  expired: number;
  hasStock: boolean;
}

/** Home's figures, in one statement. */
export async function getStockCounts({ db, today }: Reader): Promise<StockCounts> {
  const [row] = await db.values<[number, number, number, number, number]>(sql`
    SELECT
      (SELECT count(*) FROM ${lines} WHERE ${isOpen}),
      (SELECT count(*) FROM ${items} WHERE ${itemIsLow}),
      (SELECT count(*) FROM (${expiringIds(today)})),
      (SELECT count(*) FROM (${expiredIds(today)})),
      EXISTS (SELECT 1 FROM ${items})`);
  const [toBuy, low, expiring, expired, hasStock] = found(row);
  return { toBuy, low, expiring, expired, hasStock: hasStock === 1 };
}

export const countLowItems = async ({ db }: Reader): Promise<number> => db.$count(items, itemIsLow);

/** An item's earliest pack. The quantity is the pack's. */
interface Expiry extends Goods {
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
