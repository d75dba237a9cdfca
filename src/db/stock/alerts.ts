import { and, between, eq, lte, type SQL, sql } from 'drizzle-orm';

import { found } from '@/domain/rule-error';
import type { Goods } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import type { Reader } from '../database';
import { lines } from '../schema/shopping';
import { items, packs } from '../schema/stock';
import { isOpen } from '../shopping/lines';

/** The condition of the `items_low` index. */
export const itemIsLow: SQL = sql`${items.quantity} <= ${items.minStock}`;

/** A pack that gives its item's expiry date. */
const packIsEarliest: SQL = sql`NOT EXISTS (
  SELECT 1 FROM packs AS other WHERE other.item_id = packs.item_id AND other.expiry_date < packs.expiry_date
)`;

export const expiredIds = (today: Day): SQL =>
  sql`SELECT DISTINCT item_id FROM packs INDEXED BY packs_by_expiry WHERE expiry_date < ${today} AND ${packIsEarliest}`;

export const expiringIds = (today: Day): SQL => sql`
  SELECT DISTINCT item_id FROM packs INDEXED BY packs_by_expiry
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

/** How much of an item expires on a day. */
interface Expiry extends Goods {
  id: string;
  expiryDate: Day;
  low: boolean;
}

const selectExpiries = ({ db }: Reader, where: SQL | undefined): Promise<Expiry[]> =>
  db
    .select({
      id: items.id,
      name: items.name,
      unit: items.unit,
      quantity: sql<number>`sum(${packs.quantity})`,
      expiryDate: packs.expiryDate,
      low: sql`(${itemIsLow}) IS TRUE`.mapWith(Boolean),
    })
    .from(packs)
    .innerJoin(items, eq(items.id, packs.itemId))
    .where(where)
    .groupBy(packs.expiryDate, packs.itemId)
    .orderBy(packs.expiryDate, items.searchText);

/** The items that expire on or before a day, each by its earliest date, soonest first. */
export const listExpiries = (reader: Reader, until: Day): Promise<Expiry[]> =>
  selectExpiries(reader, and(lte(packs.expiryDate, until), packIsEarliest));

/** Every date from today until a day, also those that follow an item's first. */
export const listComingExpiries = (reader: Reader, until: Day): Promise<Expiry[]> =>
  selectExpiries(reader, between(packs.expiryDate, reader.today, until));
