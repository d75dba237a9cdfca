import { sql } from 'drizzle-orm';

import { ONE, type Quantity } from '@/domain/quantity';
import { RuleError } from '@/domain/rule-error';
import {
  combine,
  type Holding,
  holdingOf,
  type Pack,
  type Portion,
  portionKey,
  portionsOf,
  quantityLike,
  repack,
  takePortions,
} from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';
import { opened } from '@/domain/stock/keeping';
import { addDays } from '@/utils/days';

import type { Writer } from '../database';
import { changeHolding, rowsOfItems, storeHoldings } from './holdings';
import { requireItem, updateItem } from './items';
import { isRecorded } from './quantities';
import { type Snapshot, takeSnapshot } from '../snapshot';

/** A pack in its item's own place names none, and so moves with the item. */
const placed = <Part extends Portion>(item: StockItem, part: Part): Part =>
  part.placeId === item.placeId ? { ...part, placeId: null } : part;

const isAsBought = ({ placeId, openedOn }: Portion): boolean => !placeId && !openedOn;

function requireWithin(portion: Portion, quantity: Quantity): void {
  if (quantity <= portion.quantity) return;
  throw new RuleError('errors.tooLarge', { field: 'quantity', values: { limit: portion.quantity / ONE } });
}

const LABEL_DAYS = 7;

/** A date typed for the newest stock in the week after it was bought is its label's, and so tells how long the item keeps. */
export async function learnShelfLife({ db, today }: Writer, item: StockItem, now: Holding): Promise<void> {
  const newest = portionsOf(now).findLast(isAsBought);
  if (!newest?.expiryDate || newest.estimated || quantityLike(item, newest) > 0) return;
  await db.run(sql`
    UPDATE stock_changes SET expiry_date = ${newest.expiryDate} WHERE rowid = (
      SELECT rowid FROM stock_changes INDEXED BY stock_changes_by_item
      WHERE item_id = ${item.id} AND reason = 'bought' ORDER BY day DESC, created_at DESC LIMIT 1
    ) AND day >= ${addDays(today, -LABEL_DAYS)}`);
}

/** Adds stock that was bought without the list. `changeId` names its row in the history, so twice is once. */
export async function addPack(
  writer: Writer,
  itemId: string,
  added: Portion,
  changeId: string,
): Promise<void> {
  if (await isRecorded(writer, changeId)) return;
  const item = await requireItem(writer, itemId);
  const pack = placed(item, added);
  await changeHolding(writer, item, combine(item, holdingOf(pack)), {
    id: changeId,
    reason: 'bought',
    expiryDate: isAsBought(pack) ? pack.expiryDate : null,
  });
}

/** Corrects a pack, and the item's quantity with it. On the undated rest, it gives a date to that much. */
export async function editPortion(
  writer: Writer,
  itemId: string,
  before: Portion,
  after: Portion,
): Promise<void> {
  const item = await requireItem(writer, itemId);
  if (quantityLike(item, before) !== before.quantity) return;
  const replaced = before.expiryDate === null ? { ...before, quantity: after.quantity } : before;
  requireWithin(before, replaced.quantity);
  const edited = placed(item, { ...before, ...after });
  const estimated = before.estimated && portionKey(edited) === portionKey(placed(item, before));
  const holding = combine(takePortions(item, replaced).left, holdingOf({ ...edited, estimated }));
  await changeHolding(writer, item, holding, { id: writer.newId(), reason: 'corrected' });
  await learnShelfLife(writer, item, holding);
  await updateItem(writer, itemId, {});
}

/**
 * Gives all or part of a portion another place and date, as freezing and thawing do. Null if the
 * portion is no longer as it was shown, as when this is sent twice.
 */
export async function movePortion(
  writer: Writer,
  itemId: string,
  from: Portion,
  to: Pack,
): Promise<Snapshot | null> {
  const item = await requireItem(writer, itemId);
  if (quantityLike(item, from) !== from.quantity) return null;
  requireWithin(from, to.quantity);
  const snapshot = await takeSnapshot(writer, ...rowsOfItems([itemId]));
  await storeHoldings(writer, [[item, repack(item, from, placed(item, to))]]);
  await updateItem(writer, itemId, {});
  return snapshot;
}

/** Opens all or part of a portion today. The item remembers for how many days it then keeps. */
export async function openPortion(
  writer: Writer,
  itemId: string,
  from: Portion,
  { quantity, days }: { quantity: Quantity; days: number },
): Promise<Snapshot | null> {
  const snapshot = await movePortion(writer, itemId, from, opened({ ...from, quantity }, writer.today, days));
  if (snapshot) await updateItem(writer, itemId, { keepsOpened: days });
  return snapshot;
}
