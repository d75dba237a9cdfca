import { eq } from 'drizzle-orm';

import type { ListText } from '@/domain/paste/read-list';
import { spanOf } from '@/domain/paste/stamp';
import type { Resolved } from '@/domain/shopping/resolved';
import { itemKey } from '@/domain/stock/item';
import { groupBy, sumOf } from '@/utils/collections';

import { among } from '../conditions';
import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { soundLines } from './paste';
import { arrivals, lines } from '../schema/shopping';
import { stockChanges } from '../schema/stock';
import { type ListChange, undoListChange } from '../shopping/add-lines';
import { isAmong } from '../shopping/lines';
import { addPurchases, takeBackPurchases } from '../stock/purchases';

/** Someone else's shopping, kept for Undo. */
interface Delivery {
  purchaseIds: string[];
  lowered: ListChange;
}

/** Takes what was bought off its open lines, but leaves what the same message says is still to buy. */
async function lowerLines(
  writer: Writer,
  bought: readonly Resolved[],
  toBuy: readonly Resolved[],
): Promise<ListChange> {
  const boughtByLine = groupBy(bought, ({ listed }) => listed?.id);
  const stillWanted = new Map(toBuy.map((line) => [itemKey(line), line.quantity]));
  const open = await writer.db
    .delete(lines)
    .where(isAmong(bought.flatMap(({ listed }) => listed ?? [])))
    .returning();
  const change: ListChange = { made: [], replaced: [] };
  for (const line of open) {
    const rest = line.quantity - sumOf(boughtByLine.get(line.id) ?? [], ({ quantity }) => quantity);
    const quantity = Math.max(rest, Math.min(line.quantity, stillWanted.get(itemKey(line)) ?? 0));
    const successorId = quantity > 0 ? writer.newId() : undefined;
    if (successorId) change.made.push({ ...line, id: successorId, quantity });
    change.replaced.push({ ...line, successorId });
  }
  await insertMany(writer, lines, change.made);
  return change;
}

/**
 * Adds the ticked lines to stock and lowers their open lines, outside any trip. What has arrived before is
 * left out, unless it was bought `again`. Null if nothing is new, or for an id that came before.
 */
export async function receiveBought(
  writer: Writer,
  id: string,
  pasted: ListText,
  again = false,
): Promise<Delivery | null> {
  if ((await writer.db.$count(stockChanges, eq(stockChanges.id, id))) > 0) return null;
  const [ticked, toBuy] = await soundLines(writer, pasted, 'stock', true);
  const bought = ticked
    .map((line) => ({ ...line, quantity: again ? line.quantity : line.quantity - line.arrived }))
    .filter(({ quantity }) => quantity > 0)
    .map((line, index) => ({ ...line, id: index === 0 ? id : writer.newId() }));
  if (bought.length === 0) return null;

  await addPurchases(
    writer,
    bought.map(({ id, name, unit, quantity }) => ({ id, name, unit, quantity })),
  );
  await insertMany(
    writer,
    arrivals,
    bought.map((line) => ({ id: line.id, ...spanOf(line.stamp, writer.today) })),
  );
  return { purchaseIds: bought.map((line) => line.id), lowered: await lowerLines(writer, bought, toBuy) };
}

export async function undoDelivery(writer: Writer, { purchaseIds, lowered }: Delivery): Promise<void> {
  await takeBackPurchases(writer, purchaseIds);
  await writer.db.delete(arrivals).where(among(arrivals.id, purchaseIds));
  await undoListChange(writer, lowered);
}
