import { and, between, count, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import type { Line, ListFigures, ListFilter } from '@/domain/shopping/line';
import { sumOf } from '@/utils/collections';
import { addDays } from '@/utils/days';

import type { Page, Reader } from '../database';
import { isOpen } from './lines';
import { categories } from '../schema/categories';
import { lines, trips } from '../schema/shopping';
import { items } from '../schema/stock';

/** A bought line keeps the item that it went to. An open one finds its item by name and unit. */
const isItsItem = sql`items.rowid = iif(
  ${lines.itemId} IS NULL,
  (SELECT rowid FROM items AS named WHERE named.name_key = ${lines.nameKey} AND named.unit_key = ${lines.unitKey}),
  (SELECT rowid FROM items AS kept WHERE kept.id = ${lines.itemId})
)`;

const lineColumns = {
  id: lines.id,
  name: lines.name,
  unit: lines.unit,
  quantity: lines.quantity,
  status: lines.status,
  note: lines.note,
  boughtAt: lines.boughtAt,
  boughtOn: lines.boughtOn,
  itemId: items.id,
  picture: items.picture,
  categoryId: sql<string | null>`coalesce(${items.categoryId}, ${lines.categoryId})`,
  shop: sql<string | null>`coalesce(${items.shop}, ${lines.shop})`,
  price: sql<Money | null>`coalesce(${lines.price}, ${items.price})`,
  priceQuantity: sql<Quantity | null>`coalesce(${lines.priceQuantity}, ${items.priceQuantity})`,
  ownPrice: sql`${lines.price} IS NOT NULL`.mapWith(Boolean),
};

/** Open lines by category in the user's order, then the bought ones, the last tick first. */
const selectLines = ({ db }: Reader, condition: SQL | undefined) =>
  db
    .select(lineColumns)
    .from(lines)
    .leftJoin(items, isItsItem)
    .leftJoin(categories, eq(categories.id, lineColumns.categoryId))
    .where(condition)
    .orderBy(
      desc(isOpen),
      desc(lines.boughtAt),
      sql`${categories.sortOrder} NULLS LAST`,
      lines.createdAt,
      lines.nameKey,
    );

export function pageOfLines(
  reader: Reader,
  { limit, offset }: Page,
  { shop }: ListFilter = {},
): Promise<Line[]> {
  const isSoldThere = shop === undefined ? undefined : sql`${lineColumns.shop} IS ${shop}`;
  return selectLines(reader, and(isNull(lines.tripId), isSoldThere))
    .limit(limit)
    .offset(offset);
}

/** Every line that no trip has closed. */
export const listLines = (reader: Reader, status?: Line['status']): Promise<Line[]> =>
  selectLines(reader, and(isNull(lines.tripId), status && eq(lines.status, status))).all();

/** The list, and until the next tick what a trip of today or yesterday bought, so that it can still be sent. */
export async function listLinesToShare(reader: Reader): Promise<Line[]> {
  const listed = await listLines(reader);
  if (listed.some(({ status }) => status === 'bought')) return listed;
  const recentTrip = reader.db
    .select({ id: trips.id })
    .from(trips)
    .where(between(trips.date, addDays(reader.today, -1), reader.today))
    .orderBy(sql`rowid DESC`)
    .limit(1);
  return [...listed, ...(await selectLines(reader, eq(lines.tripId, recentTrip)))];
}

/** The figures above the list: its counts, its estimate, and the counts of each shop. */
export async function summariseList({ db }: Reader): Promise<ListFigures> {
  const rows = await db
    .select({
      shop: lineColumns.shop,
      all: count(),
      bought: count(lines.boughtOn),
      priced: count(lineColumns.price),
      cost: sql<number>`total(1.0 * ${lines.quantity} * ${lineColumns.price} / ${lineColumns.priceQuantity})`,
    })
    .from(lines)
    .leftJoin(items, isItsItem)
    .where(isNull(lines.tripId))
    .groupBy(lineColumns.shop)
    .orderBy(sql`${lineColumns.shop} COLLATE NOCASE NULLS LAST`);
  const shops = rows.map(({ shop, all, bought }) => ({ shop, open: all - bought, bought }));
  return {
    open: sumOf(shops, ({ open }) => open),
    bought: sumOf(shops, ({ bought }) => bought),
    priced: sumOf(rows, ({ priced }) => priced),
    estimate: Math.round(sumOf(rows, ({ cost }) => cost)),
    shops,
  };
}
