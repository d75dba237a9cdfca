import { and, eq, isNull, or } from 'drizzle-orm';

import { RuleError } from '@/domain/rule-error';
import type { Item } from '@/domain/stock/item';

import { listCategories } from '../categories';
import { among } from '../conditions';
import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { type Removed, removeRows, restoreRows } from '../removal';
import { findItem, findNamesake } from './items';
import { listThrownOut } from './waste';
import { repairs } from '../schema/repairs';
import { dismissedOffers, lines } from '../schema/shopping';
import { items, packs, pastWaste, stockChanges } from '../schema/stock';
import { isAmong, isOpenFor, type LineRow } from '../shopping/lines';
import { updateMany } from '../update-many';

/** What a line takes from its item. */
type Borrowed = Pick<LineRow, 'id' | 'categoryId' | 'shop' | 'price' | 'priceQuantity'>;

const { id, categoryId, shop, price, priceQuantity } = lines;
const borrowedColumns = { id, categoryId, shop, price, priceQuantity };

function inherited(line: Borrowed, item: Item): Borrowed {
  const priced = line.price === null ? item : line;
  return {
    id: line.id,
    categoryId: item.categoryId ?? line.categoryId,
    shop: item.shop ?? line.shop,
    price: priced.price,
    priceQuantity: priced.priceQuantity,
  };
}

interface DeletedItem {
  item: Item;
  lineIds: string[];
  /** Its lines on the list, as they were. */
  listed: Borrowed[];
  wasteIds: string[];
  repairIds: string[];
  removed: Removed;
}

/** Deletes an item with its packs and history. Its lines stay as they showed, and so do its repairs and past waste. */
export async function deleteItem(writer: Writer, itemId: string): Promise<DeletedItem | null> {
  const { db } = writer;
  const item = await findItem(writer, itemId);
  if (!item) return null;

  const linked = await db.select({ id }).from(lines).where(eq(lines.itemId, itemId));
  const listed = await db
    .select(borrowedColumns)
    .from(lines)
    .where(and(isNull(lines.tripId), or(eq(lines.itemId, itemId), isOpenFor([item]))));
  await updateMany(
    writer,
    lines,
    listed.map((line) => inherited(line, item)),
  );
  const waste = await listThrownOut(writer, eq(stockChanges.itemId, itemId));
  await insertMany(writer, pastWaste, waste);
  const mended = await db.select({ id: repairs.id }).from(repairs).where(eq(repairs.itemId, itemId));

  const removed = await removeRows(
    writer,
    [items, eq(items.id, itemId)],
    [packs, eq(packs.itemId, itemId)],
    [stockChanges, eq(stockChanges.itemId, itemId)],
    [dismissedOffers, eq(dismissedOffers.itemId, itemId)],
  );
  const [lineIds, wasteIds] = [linked.map((line) => line.id), waste.map((row) => row.id)];
  return (
    removed && { item, lineIds, listed, wasteIds, repairIds: mended.map((repair) => repair.id), removed }
  );
}

export async function restoreItem(writer: Writer, deleted: DeletedItem): Promise<void> {
  const { db } = writer;
  const { item, lineIds, listed, wasteIds, repairIds, removed } = deleted;
  if (await findNamesake(writer, item))
    throw new RuleError('stock.errors.addedAgain', { values: { name: item.name } });
  await restoreRows(writer, removed);
  await db.delete(pastWaste).where(among(pastWaste.id, wasteIds));
  await db.update(lines).set({ itemId: item.id }).where(among(id, lineIds));
  await db
    .update(repairs)
    .set({ itemId: item.id })
    .where(and(among(repairs.id, repairIds), isNull(repairs.itemId)));

  // A line that was edited since keeps what it has now.
  const present = await db.select(borrowedColumns).from(lines).where(isAmong(listed));
  const asLeft = new Set(present.map((line) => JSON.stringify(line)));
  const categoryIds = (await listCategories(writer, 'item')).map((category) => category.id);
  await updateMany(
    writer,
    lines,
    listed
      .filter((line) => asLeft.has(JSON.stringify(inherited(line, item))))
      .map((line) => ({ ...line, categoryId: categoryIds.find((one) => one === line.categoryId) ?? null })),
  );
}
