import { eq, sql } from 'drizzle-orm';

import { type Quantity, stepFor } from '@/domain/quantity';
import { type Pack, takeEarliest, takePortions, type Taking } from '@/domain/stock/holding';
import type { Named, StockItem } from '@/domain/stock/item';

import type { Reader, Writer } from '../database';
import { adjustQuantity, findUncounted } from './adjust';
import { changeHolding, recordChanges, rowsOfItems } from './holdings';
import { requireItem } from './items';
import { putBack, type Taken } from './put-back';
import { stockChanges } from '../schema/stock';
import { type Snapshot, takeSnapshot } from '../snapshot';

export type TakenGoods = Taken & Named;

export const undoTaking = (writer: Writer, taken: Taken): Promise<void> => putBack(writer, [taken]);

export const isRecorded = async ({ db }: Reader, changeId: string): Promise<boolean> =>
  (await db.$count(stockChanges, eq(stockChanges.id, changeId))) > 0;

export type EmptiedPack = Snapshot & Pick<Named, 'name'>;

/** Less counts as used up. Only the end of a dated pack deserves a word and an Undo, so anything else gives null. */
async function moveTo(writer: Writer, item: StockItem, quantity: Quantity): Promise<EmptiedPack | null> {
  const todays = sql`${stockChanges.itemId} = ${item.id} AND ${stockChanges.day} = ${writer.today}`;
  const mayEmpty = quantity < item.quantity && item.packs.length > 0;
  const snapshot =
    mayEmpty && (await takeSnapshot(writer, ...rowsOfItems([item.id]), [stockChanges, todays]));
  const left = await adjustQuantity(writer, item, quantity, 'used');
  return snapshot && left.packs.length < item.packs.length ? { ...snapshot, name: item.name } : null;
}

export async function stepItem(writer: Writer, id: string, direction: 1 | -1): Promise<EmptiedPack | null> {
  const item = await requireItem(writer, id);
  return moveTo(writer, item, Math.max(0, item.quantity + direction * stepFor(item.unit)));
}

/** Typing the quantity that it has already is a count too. */
export async function setItemQuantity(
  writer: Writer,
  id: string,
  quantity: Quantity,
): Promise<EmptiedPack | null> {
  const item = await requireItem(writer, id);
  if (quantity !== item.quantity) return moveTo(writer, item, quantity);
  const evenIfNone = (await findUncounted(writer, [id])).has(id);
  await recordChanges(writer, [
    { id: writer.newId(), itemId: id, amount: 0, reason: 'corrected', evenIfNone },
  ]);
  return null;
}

/** Records all of an item as used up. */
export async function finishItem(writer: Writer, { id }: { id: string }): Promise<TakenGoods | null> {
  const item = await requireItem(writer, id);
  const { taken, left } = takeEarliest(item, item.quantity);
  const changeId = writer.newId();
  await changeHolding(writer, item, left, { id: changeId, reason: 'used' });
  return taken.quantity > 0 ? { ...taken, changeId, name: item.name, unit: item.unit } : null;
}

async function discard(
  writer: Writer,
  itemId: string,
  take: (item: StockItem) => Taking,
  changeId = writer.newId(),
): Promise<TakenGoods | null> {
  const item = await requireItem(writer, itemId);
  const { name, unit, price, priceQuantity } = item;
  const { taken, left } = take(item);
  await changeHolding(writer, item, left, { id: changeId, reason: 'thrown_out', price, priceQuantity });
  return taken.quantity > 0 ? { ...taken, changeId, name, unit } : null;
}

/** Throws out an amount, the earliest first. `changeId` names its row in the history, so twice is once. */
export async function throwOut(
  writer: Writer,
  itemId: string,
  amount: Quantity,
  changeId: string,
): Promise<TakenGoods | null> {
  if (await isRecorded(writer, changeId)) return null;
  return discard(writer, itemId, (item) => takeEarliest(item, amount), changeId);
}

export const throwOutPack = (writer: Writer, itemId: string, pack: Pack): Promise<TakenGoods | null> =>
  discard(writer, itemId, (item) => takePortions(item, { ...pack, quantity: item.quantity }));
