import { eq } from 'drizzle-orm';

import { holdingAfterEdit, type ItemDraft, mergedItem } from '@/domain/stock/draft';
import { combine, type Holding, undated } from '@/domain/stock/holding';
import { blankItem, type Item, itemKey, keyColumnsOf, type StockItem } from '@/domain/stock/item';

import { among } from '../conditions';
import type { Writer } from '../database';
import { adjustQuantity } from './adjust';
import { converterFor, convertUnit } from './convert';
import { recordChanges, rowsOfItems, storeHoldings } from './holdings';
import { findItem, findNamesake, insertItems, requireItem, updateItem } from './items';
import { learnShelfLife } from './packs';
import { isRecorded } from './quantities';
import { repairs } from '../schema/repairs';
import { dismissedOffers, lines } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';
import { searchTextFor } from '../schema/traits';
import { renameOpenLine } from '../shopping/add-lines';
import { rememberFiling } from '../shopping/choices';
import { findSameThing, likelyCategories } from '../shopping/filing';
import { isOpenFor } from '../shopping/lines';
import { type Snapshot, takeSnapshot } from '../snapshot';

const writeFields = (writer: Writer, { id, quantity, ...fields }: Item & Partial<StockItem>): Promise<void> =>
  updateItem(writer, id, { ...fields, ...keyColumnsOf(fields), searchText: searchTextFor(items, fields) });

/** Stores the form's quantity and date for an item that is there already. */
async function editHolding(writer: Writer, saved: StockItem, draft: ItemDraft): Promise<Holding> {
  const before = await convertUnit(writer, saved, draft.unit);
  const left = await adjustQuantity(writer, before, draft.quantity, 'corrected');
  const [resized, holding] = [{ ...before, ...left }, holdingAfterEdit(before, left, draft)];
  await storeHoldings(writer, [[resized, holding]]);
  await learnShelfLife(writer, resized, holding);
  return holding;
}

/** Records the form's quantity as it arrives in an item. That row has the form's id. */
async function arrive(writer: Writer, itemId: string, draft: ItemDraft): Promise<Holding> {
  const { id, quantity } = draft;
  await recordChanges(writer, [{ id, itemId, amount: quantity, reason: 'corrected', evenIfNone: true }]);
  return holdingAfterEdit(undated(0), undated(quantity), draft);
}

/** Adds or changes an item. If a new name and unit mean another one, it changes nothing and returns that. */
export async function saveItem(writer: Writer, draft: ItemDraft): Promise<StockItem | null> {
  const namesake = await findNamesake(writer, draft);
  if (namesake) return namesake;

  const saved = await findItem(writer, draft.id);
  const sameThingId = saved && itemKey(saved) === itemKey(draft) ? null : await findSameThing(writer, draft);
  if (sameThingId) return requireItem(writer, sameThingId);

  const before = saved ?? blankItem(draft.id, draft);
  // A guess that the form filled in is no choice of the user's.
  const [usualCategoryId] =
    saved || !draft.categoryId ? [before.categoryId] : await likelyCategories(writer, [draft]);
  if (saved) {
    await editHolding(writer, saved, draft);
  } else {
    await insertItems(writer, [before]);
    await storeHoldings(writer, [[before, await arrive(writer, draft.id, draft)]]);
  }
  const unfiles = (!!before.categoryId && !draft.categoryId) || (!!before.placeId && !draft.placeId);
  await writeFields(writer, { ...draft, leftUnfiled: before.leftUnfiled || unfiles });
  if (draft.categoryId !== usualCategoryId) await rememberFiling(writer, draft.name, draft.categoryId);
  if (saved) await renameOpenLine(writer, saved, draft, converterFor(saved.unit, draft.unit));
  return null;
}

/**
 * Gives an item's stock, packs, history and lines to its namesake, which survives. `isNew` says that the
 * form was adding it. Null if there is nothing to merge, as when it is sent twice.
 */
export async function mergeItem(writer: Writer, draft: ItemDraft, isNew = false): Promise<Snapshot | null> {
  const { db } = writer;
  const [survivor, saved] = [await findNamesake(writer, draft), await findItem(writer, draft.id)];
  if (!survivor || (isNew ? await isRecorded(writer, draft.id) : !saved)) return null;

  const both = [survivor.id, draft.id];
  const snapshot = await takeSnapshot(
    writer,
    ...rowsOfItems(both),
    [stockChanges, among(stockChanges.itemId, both)],
    [lines, among(lines.itemId, both)],
    [lines, isOpenFor([survivor, saved ?? draft])],
    [repairs, among(repairs.itemId, both)],
    [dismissedOffers, eq(dismissedOffers.itemId, draft.id)],
  );

  const added = saved ? await editHolding(writer, saved, draft) : await arrive(writer, survivor.id, draft);
  await db
    .update(stockChanges)
    .set({ itemId: survivor.id, takenPacks: null })
    .where(among(stockChanges.itemId, both));
  await db.update(lines).set({ itemId: survivor.id }).where(eq(lines.itemId, draft.id));
  await db.update(repairs).set({ itemId: survivor.id }).where(eq(repairs.itemId, draft.id));
  await db.delete(items).where(eq(items.id, draft.id));
  await storeHoldings(writer, [[survivor, combine(survivor, added)]]);
  await writeFields(writer, mergedItem(survivor, draft));
  if (saved) await renameOpenLine(writer, saved, survivor, converterFor(saved.unit, draft.unit));
  return snapshot;
}
