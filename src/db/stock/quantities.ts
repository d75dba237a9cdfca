import { eq } from 'drizzle-orm';

import { ONE, type Quantity, stepFor } from '@/domain/quantity';
import { RuleError } from '@/domain/rule-error';
import {
  combine,
  holdingOf,
  type Portion,
  quantityDated,
  resize,
  takeEarliest,
  takePortion,
  type Taking,
} from '@/domain/stock/holding';
import type { Named, StockItem } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { changeHolding } from './holdings';
import { requireItem, updateItem } from './items';
import { putBack, type Taken } from './put-back';
import { stockChanges } from '../schema/stock';

export type TakenGoods = Taken & Named;

export const undoTaking = (writer: Writer, taken: Taken): Promise<void> => putBack(writer, [taken]);

const isRecorded = async ({ db }: Reader, changeId: string): Promise<boolean> =>
  (await db.$count(stockChanges, eq(stockChanges.id, changeId))) > 0;

/** Less counts as used. It returns what was taken if that emptied a pack, as stepping back would not restore its date. */
async function moveTo(writer: Writer, item: StockItem, quantity: Quantity): Promise<TakenGoods | null> {
  const changeId = writer.newId();
  const holding = resize(item, quantity);
  await changeHolding(writer, item, holding, {
    id: changeId,
    reason: quantity < item.quantity ? 'used' : 'corrected',
  });
  if (holding.packs.length === item.packs.length) return null;
  return {
    ...takeEarliest(item, item.quantity - quantity).taken,
    changeId,
    name: item.name,
    unit: item.unit,
  };
}

export async function stepItem(writer: Writer, id: string, direction: 1 | -1): Promise<TakenGoods | null> {
  const item = await requireItem(writer, id);
  return moveTo(writer, item, Math.max(0, item.quantity + direction * stepFor(item.unit)));
}

export const setItemQuantity = async (
  writer: Writer,
  id: string,
  quantity: Quantity,
): Promise<TakenGoods | null> => moveTo(writer, await requireItem(writer, id), quantity);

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

export const throwOutPack = (writer: Writer, itemId: string, expiryDate: Day): Promise<TakenGoods | null> =>
  discard(writer, itemId, (item) => takePortion(item, { quantity: item.quantity, expiryDate }));

/** Adds stock that was bought without the list. `changeId` names its row in the history, so twice is once. */
export async function addPack(
  writer: Writer,
  itemId: string,
  pack: Portion,
  changeId: string,
): Promise<void> {
  if (await isRecorded(writer, changeId)) return;
  const item = await requireItem(writer, itemId);
  await changeHolding(writer, item, combine(item, holdingOf(pack)), { id: changeId, reason: 'bought' });
}

/** Corrects a pack, and the item's quantity with it. On the undated rest, it gives a date to that much. */
export async function editPortion(
  writer: Writer,
  itemId: string,
  before: Portion,
  after: Portion,
): Promise<void> {
  const item = await requireItem(writer, itemId);
  if (quantityDated(item, before.expiryDate) !== before.quantity) return;
  const replaced = before.expiryDate === null ? { ...before, quantity: after.quantity } : before;
  if (replaced.quantity > before.quantity) {
    throw new RuleError('errors.tooLarge', { field: 'quantity', values: { limit: before.quantity / ONE } });
  }
  const holding = combine(takePortion(item, replaced).left, holdingOf(after));
  await changeHolding(writer, item, holding, { id: writer.newId(), reason: 'corrected' });
  await updateItem(writer, itemId, {});
}
