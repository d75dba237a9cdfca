import { eq } from 'drizzle-orm';

import { RuleError } from '@/domain/rule-error';
import type { Item } from '@/domain/stock/item';

import { among } from '../conditions';
import type { Writer } from '../database';
import { type Removed, removeRows, restoreRows } from '../removal';
import { findItem, findNamesake } from './items';
import { dismissedOffers, lines } from '../schema/shopping';
import { items, packs, stockChanges } from '../schema/stock';

interface DeletedItem {
  item: Item;
  lineIds: string[];
  removed: Removed;
}

/** Deletes an item with its packs and history. Its lines stay on the list. */
export async function deleteItem(writer: Writer, id: string): Promise<DeletedItem | null> {
  const item = await findItem(writer, id);
  if (!item) return null;
  const linked = await writer.db.select({ id: lines.id }).from(lines).where(eq(lines.itemId, id));
  const removed = await removeRows(
    writer,
    [items, eq(items.id, id)],
    [packs, eq(packs.itemId, id)],
    [stockChanges, eq(stockChanges.itemId, id)],
    [dismissedOffers, eq(dismissedOffers.itemId, id)],
  );
  return removed && { item, lineIds: linked.map((line) => line.id), removed };
}

export async function restoreItem(writer: Writer, { item, lineIds, removed }: DeletedItem): Promise<void> {
  if (await findNamesake(writer, item))
    throw new RuleError('stock.errors.addedAgain', { values: { name: item.name } });
  await restoreRows(writer, removed);
  await writer.db.update(lines).set({ itemId: item.id }).where(among(lines.id, lineIds));
}
