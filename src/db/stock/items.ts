import { eq, getTableColumns, sql } from 'drizzle-orm';

import { found } from '@/domain/rule-error';
import { tidyPacks } from '@/domain/stock/holding';
import { blankItem, type Item, itemKey, keyColumnsOf, type Named, type StockItem } from '@/domain/stock/item';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { insertMany } from '../insert-many';
import { items } from '../schema/stock';
import { searchTextFor } from '../schema/traits';

const { nameKey, unitKey, provisional, searchText, createdAt, ...ownColumns } = getTableColumns(items);

/** The tables are named in full, as Drizzle leaves them out of a select list. */
const packs = sql`(
  SELECT json_group_array(json_object(
    'expiryDate', expiry_date, 'quantity', packs.quantity, 'placeId', packs.place_id, 'openedOn', opened_on,
    'estimated', json(iif(estimated, 'true', 'false'))
  )) FROM packs WHERE packs.item_id = items.id
)`.mapWith((json: string) => (json === '[]' ? [] : tidyPacks(JSON.parse(json))));

/** Selects a `StockItem`. */
export const itemColumns = { ...ownColumns, packs };

export const findItems = ({ db }: Reader, ids: readonly string[]): Promise<StockItem[]> =>
  db.select(itemColumns).from(items).where(among(items.id, ids));

export const findItem = async ({ db }: Reader, id: string): Promise<StockItem | undefined> =>
  db.select(itemColumns).from(items).where(eq(items.id, id)).get();

export const requireItem = async (reader: Reader, id: string): Promise<StockItem> =>
  found(await findItem(reader, id));

/** The items with these names and units, by `itemKey`. */
export async function findItemsByKey(
  { db }: Reader,
  named: readonly Named[],
): Promise<Map<string, StockItem>> {
  const keys = JSON.stringify(named.map(keyColumnsOf));
  const rows = await db
    .select(itemColumns)
    .from(items)
    .where(
      sql`(${nameKey}, ${unitKey}) IN (SELECT value ->> 'nameKey', value ->> 'unitKey' FROM json_each(${keys}))`,
    );
  return new Map(rows.map((item) => [itemKey(item), item]));
}

/** The other item that has this one's name and unit. */
export async function findNamesake(reader: Reader, item: Item): Promise<StockItem | null> {
  const holder = (await findItemsByKey(reader, [item])).get(itemKey(item));
  return holder && holder.id !== item.id ? holder : null;
}

/** Changes an item's own fields. The user has then touched it, so no Undo of a tick removes it. */
export async function updateItem(
  { db }: Writer,
  id: string,
  changes: Partial<typeof items.$inferInsert>,
): Promise<void> {
  await db
    .update(items)
    .set({ ...changes, provisional: false })
    .where(eq(items.id, id));
}

/** They are provisional until `updateItem` touches them. */
export const insertItems = (writer: Writer, added: readonly Item[]): Promise<void> =>
  insertMany(
    writer,
    items,
    added.map((item) => ({
      ...item,
      ...keyColumnsOf(item),
      searchText: searchTextFor(items, item),
      provisional: true,
      createdAt: writer.now,
    })),
  );

/** Like `findItemsByKey`, and creates the missing ones, empty. */
export async function findOrCreateItems(
  writer: Writer,
  named: readonly Named[],
): Promise<Map<string, StockItem>> {
  const byKey = await findItemsByKey(writer, named);
  const created: StockItem[] = [];
  for (const one of named) {
    if (byKey.has(itemKey(one))) continue;
    const item = blankItem(writer.newId(), one);
    byKey.set(itemKey(one), item);
    created.push(item);
  }
  await insertItems(writer, created);
  return byKey;
}
