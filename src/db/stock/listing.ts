import { and, eq, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Quantity } from '@/domain/quantity';
import type { ListedItem, StockFilter, StockSearch } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import { among, matching } from '../conditions';
import { type Page, type Reader, withSummary } from '../database';
import { expiredIds, expiringIds, itemIsLow } from './alerts';
import { itemColumns } from './items';
import { items } from '../schema/stock';

const listedColumns = {
  ...itemColumns,
  onList: sql<Quantity | null>`(
    SELECT line.quantity FROM list_lines AS line
    WHERE line.status = 'open' AND line.name_key = items.name_key AND line.unit_key = items.unit_key
  )`,
  lastBought: sql<Quantity | null>`(
    SELECT amount FROM stock_changes INDEXED BY stock_changes_by_item
    WHERE item_id = items.id AND reason = 'bought' ORDER BY day DESC, created_at DESC LIMIT 1
  )`,
};

/** The condition of the `items_finished` index. */
const isFinished = sql`(${items.quantity} = 0 AND ${items.minStock} IS NULL)`;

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

/** An item is wherever one of its packs is, and in its own place unless all of it has been moved. */
export const isKeptIn = (placeId: string | null): SQL => sql`(
  ${items.id} IN (SELECT item_id FROM packs WHERE place_id = ${placeId}) OR
  ${filedUnder(items.placeId, placeId)} AND ${items.quantity} IS NOT (
    SELECT sum(packs.quantity) FROM packs WHERE item_id = items.id AND packs.place_id IS NOT NULL
  )
)`;

/** The items that a filter chip and a search leave. */
export const shownBy = (
  filter: StockFilter,
  { text, categoryId, placeId, finished }: StockSearch,
  today: Day,
): SQL | undefined =>
  and(
    FILTERS[filter](today),
    filedUnder(items.categoryId, categoryId),
    placeId === undefined ? undefined : isKeptIn(placeId),
    finished === undefined ? undefined : finished ? isFinished : not(isFinished),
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

/** The items that are folded away at the end of the list, with their count. */
export const listFinished = withSummary(
  async (reader: Reader, page: Page, search: StockSearch, unfolded: boolean) =>
    unfolded ? listStock(reader, page, 'all', { ...search, finished: true }) : [],
  async ({ db, today }: Reader, ...[search]: [StockSearch, boolean]) =>
    db.$count(items, shownBy('all', { ...search, finished: true }, today)),
);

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
