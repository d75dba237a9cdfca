import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Quantity } from '@/domain/quantity';
import type { ListedItem, StockFilter, StockSearch } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import { among, matching } from '../conditions';
import type { Page, Reader } from '../database';
import { expiredIds, expiringIds, itemIsLow } from './alerts';
import { itemColumns } from './items';
import { items } from '../schema/stock';

const listedColumns = {
  ...itemColumns,
  onList: sql<Quantity | null>`(
    SELECT line.quantity FROM list_lines AS line
    WHERE line.status = 'open' AND line.name_key = items.name_key AND line.unit_key = items.unit_key
  )`,
};

const FILTERS: Record<StockFilter, (today: Day) => SQL | undefined> = {
  all: () => undefined,
  low: () => itemIsLow,
  expiring: (today) => sql`${items.id} IN (${expiringIds(today)})`,
  expired: (today) => sql`${items.id} IN (${expiredIds(today)})`,
  favourites: () => sql`${items.favourite}`,
};

function filedUnder(column: SQLiteColumn, id: string | null | undefined): SQL | undefined {
  if (id === undefined) return undefined;
  return id === null ? isNull(column) : eq(column, id);
}

/** The items that a filter chip and a search leave. */
export const shownBy = (
  filter: StockFilter,
  { text, categoryId, placeId }: StockSearch,
  today: Day,
): SQL | undefined =>
  and(
    FILTERS[filter](today),
    filedUnder(items.categoryId, categoryId),
    filedUnder(items.placeId, placeId),
    matching(items.searchText, text),
  );

/** By name. */
export const listStock = (
  { db, today }: Reader,
  { limit, offset }: Page,
  filter: StockFilter,
  search: StockSearch,
): Promise<ListedItem[]> =>
  db
    .select(listedColumns)
    .from(items)
    .where(shownBy(filter, search, today))
    .orderBy(items.searchText)
    .limit(limit)
    .offset(offset);

export const getListedItem = async ({ db }: Reader, id: string): Promise<ListedItem | null> =>
  (await db.select(listedColumns).from(items).where(eq(items.id, id)).get()) ?? null;

/** By id, with null for one that was deleted. */
export async function getListedItems(
  { db }: Reader,
  ids: readonly string[],
): Promise<Record<string, ListedItem | null>> {
  if (ids.length === 0) return {};
  const rows = await db.select(listedColumns).from(items).where(among(items.id, ids));
  return Object.fromEntries(ids.map((id) => [id, rows.find((item) => item.id === id) ?? null]));
}
