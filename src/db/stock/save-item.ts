import { eq } from 'drizzle-orm';

import { holdingAfterEdit, type ItemDraft, mergedItem } from '@/domain/stock/draft';
import { combine } from '@/domain/stock/holding';
import { blankItem, type Item, keyColumnsOf, type StockItem } from '@/domain/stock/item';

import type { Writer } from '../database';
import { recordChanges, storeHoldings } from './holdings';
import { findItem, findNamesake, insertItems, updateItem } from './items';
import { lines } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';
import { searchTextFor } from '../schema/traits';
import { renameOpenLine } from '../shopping/add-lines';

const writeFields = (writer: Writer, { id, quantity, ...fields }: Item): Promise<void> =>
  updateItem(writer, id, { ...fields, ...keyColumnsOf(fields), searchText: searchTextFor(items, fields) });

/** An item's first row in the history has the item's own id. */
const recordEdit = (writer: Writer, saved: Item | undefined, draft: ItemDraft): Promise<void> =>
  recordChanges(writer, [
    {
      id: saved ? writer.newId() : draft.id,
      itemId: draft.id,
      amount: draft.quantity - (saved?.quantity ?? 0),
      reason: 'corrected',
    },
  ]);

/** Adds or changes an item. If another has its name and unit, it changes nothing and returns that one. */
export async function saveItem(writer: Writer, draft: ItemDraft): Promise<StockItem | null> {
  const namesake = await findNamesake(writer, draft);
  if (namesake) return namesake;

  const saved = await findItem(writer, draft.id);
  const before = saved ?? blankItem(draft.id, draft);
  if (!saved) await insertItems(writer, [before]);
  await writeFields(writer, draft);
  await storeHoldings(writer, [[before, holdingAfterEdit(before, draft)]]);
  await recordEdit(writer, saved, draft);
  if (saved) await renameOpenLine(writer, saved, draft);
  return null;
}

/** Saves an item that takes over its namesake's stock, packs and history. */
export async function mergeItem(writer: Writer, draft: ItemDraft): Promise<void> {
  const { db } = writer;
  const other = await findNamesake(writer, draft);
  if (!other) return;

  const saved = await findItem(writer, draft.id);
  // A new item goes by its id until the name is free.
  const before = saved ?? blankItem(draft.id, { name: draft.id, unit: '' });
  if (!saved) await insertItems(writer, [before]);
  await db.update(stockChanges).set({ itemId: draft.id }).where(eq(stockChanges.itemId, other.id));
  await db.update(lines).set({ itemId: draft.id }).where(eq(lines.itemId, other.id));
  await db.delete(items).where(eq(items.id, other.id));

  await writeFields(writer, mergedItem(draft, other));
  await storeHoldings(writer, [[before, combine(holdingAfterEdit(before, draft), other)]]);
  await recordEdit(writer, saved, draft);
  if (saved) await renameOpenLine(writer, saved, other);
}
